import { presentLine } from '@attendance/contract';
import {
  addDays,
  fromMinuteOfDay,
  MINUTES_PER_DAY,
  weekdayOf,
  type LocalTime,
} from '@attendance/domain/calendar';
import type { PayPolicy, RuleKind } from '@attendance/domain/pay';
import {
  EXAMPLE_WAGES,
  workedExampleOf,
  type PaySetting,
  type WorkedExample,
} from '@attendance/domain/pay-examples';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat, useStrings, type Format } from '#i18n';
import { Column, RADIUS, Text, useGrounds } from '#ui';
import { ExplainedLine } from '../../../payroll/pay-lines';
import { sentenceStrings } from './sentence-strings';

/** A made-up day under these very rules, paid by the code that pays real ones. */
export function SettingExample({
  policy,
  setting,
}: {
  policy: PayPolicy;
  setting: PaySetting;
}): ReactNode {
  const t = useStrings(sentenceStrings);
  const format = useFormat();
  const { background } = useGrounds();
  const example = workedExampleOf(policy, setting);
  if (!example) return null;

  return (
    <Column gap={8} style={[styles.panel, background]}>
      <Column gap={0}>
        <Text variant="label" color="primary">
          {t.example}
        </Text>
        <Text variant="caption" color="text">
          {storyOf(format, example, setting)}
        </Text>
      </Column>
      {example.lines.map((line, index) => (
        <ExplainedLine key={index} line={{ ...presentLine(line), dates: undefined }} />
      ))}
      {example.lines.length === 0 && <Text variant="label">{t.nothingPaid}</Text>}
    </Column>
  );
}

function storyOf(
  format: Format,
  { scene, day, earlierMinutes, nextDayMinutes, lines }: WorkedExample,
  { key }: PaySetting,
): string {
  const t = format.strings(sentenceStrings);
  const { duration, money, timeSpan } = format;
  if (scene.startsOnSalary)
    return t.hired(money(EXAMPLE_WAGES.monthlySalary), format.dayOfMonth(day.date));

  const dayName = (later: number): string => format.weekday(weekdayOf(addDays(day.date, later)));
  const isUnder = (kind: RuleKind): boolean => lines.some(({ item }) => item.rule?.kind === kind);
  const block =
    scene.blocks?.[0] ??
    (isUnder('beyond_schedule') || key === 'paidHolidays' ? day.blocks[0] : undefined);
  const setting = [
    dayName(0),
    day.holiday && t.holiday,
    isUnder('day_off') && t.dayOff,
    (isUnder('rest_day') || key === 'restDayMinutes') && t.restDay,
    block && t.scheduled(timeSpan(block.start, block.end)),
    block?.breakStart && block.breakEnd && t.withBreak(timeSpan(block.breakStart, block.breakEnd)),
    earlierMinutes > 0 && t.afterEarlier(duration(earlierMinutes)),
  ];

  const clock = (minute: number): LocalTime => fromMinuteOfDay(minute % MINUTES_PER_DAY);
  const times = scene.punches.map(([start, end]) => timeSpan(clock(start), clock(end))).join(', ');
  const punched = scene.punches.reduce((sum, [start, end]) => sum + end - start, 0);
  const counted = day.workedMinutes + nextDayMinutes;
  const byDay = [day.workedMinutes, nextDayMinutes].filter(Boolean);
  return [
    `${setting.filter(Boolean).join(', ')}.`,
    times
      ? t.works(money(EXAMPLE_WAGES.hourlyRate), times)
      : t.staysHome(money(EXAMPLE_WAGES.hourlyRate)),
    scene.startsInOtherJob && t.otherJob(money(EXAMPLE_WAGES.otherJobRate)),
    key === 'overnight'
      ? t.countsOn(byDay.map((minutes, later) => [duration(minutes), dayName(later)]))
      : counted !== punched && t.counts(duration(counted)),
  ]
    .filter(Boolean)
    .join(' ');
}

const styles = StyleSheet.create({ panel: { borderRadius: RADIUS.control, padding: 12 } });
