import type { Shift, TimesheetDay } from '@attendance/contract';
import { floorToMinute, MINUTE } from '@attendance/domain/calendar';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Column, Text } from '#ui';
import { ExplainedLine } from '../pay-lines';
import { dayStrings } from './day-strings';

function lengthOf({ startAt, endAt }: Shift): number {
  return (
    (floorToMinute(Date.parse(endAt ?? startAt)) - floorToMinute(Date.parse(startAt))) / MINUTE
  );
}

/** From the punches to the money. Every amount is the server's own line, never worked out again. */
export function DayArithmetic({
  day,
  showsPay,
}: {
  day: TimesheetDay;
  showsPay: boolean;
}): ReactNode {
  const t = useStrings(dayStrings);
  const { duration, timeOfDay } = useFormat();
  const { adjustments, shifts, workedMinutes, scheduledMinutes, holiday } = day;
  const onTheClock = adjustments.reduce((sum, { minutes }) => sum - minutes, workedMinutes);
  const isShared = shifts.reduce((sum, shift) => sum + lengthOf(shift), 0) !== onTheClock;

  const steps = [
    ...(adjustments.length > 0 ? [t.onTheClock(duration(onTheClock))] : []),
    ...adjustments.map((step) => {
      const cause =
        step.kind === 'break'
          ? t.breaks[step.cause ?? 'scheduled']
          : t[step.kind](t[step.edge], timeOfDay(step.punched), timeOfDay(step.counted));
      return `${step.minutes < 0 ? '−' : '+'}${duration(Math.abs(step.minutes))} ${cause}`;
    }),
    scheduledMinutes > 0
      ? t.workedOfScheduled(duration(workedMinutes), duration(scheduledMinutes))
      : t.workedUnscheduled(duration(workedMinutes)),
  ];
  const notes = [
    workedMinutes > 0 && day.lines.length === 0 && t.noOvertime,
    holiday?.startsAt && t.holidayFrom(timeOfDay(holiday.startsAt)),
    isShared && t.splitAtMidnight,
    shifts.some((shift) => !shift.endAt) && t.countsOnceEnded,
    day.locked && t.locked,
  ].filter(Boolean);

  return (
    <Column gap={8} style={{ paddingVertical: 10 }}>
      <Column gap={0}>
        {steps.map((step, index) => (
          <Text key={index} variant="caption" color="text">
            {step}
          </Text>
        ))}
      </Column>
      {day.payLines
        // A salary is one line for the period.
        .filter((line) => (showsPay ? !line.salary : line.isOvertime))
        .map((line, index) => (
          <ExplainedLine key={index} line={line} showsPay={showsPay} />
        ))}
      {notes.length > 0 && <Text variant="caption">{notes.join(' ')}</Text>}
    </Column>
  );
}
