import type { OwnDay } from '@attendance/contract';
import { weekdayOf } from '@attendance/domain/calendar';
import { placeBlock, shiftsAmong } from '@attendance/domain/schedules';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useMinute, useToday } from '#runtime';
import { Column, IconButton, Pill, Row, Text, TOUCH_SIZE } from '#ui';
import { useLeaveWords } from '../leave';
import { DayHours, describeHours, usePlaceOf } from '../schedules';
import { SwapSheet } from '../swaps';
import { strings } from './strings';

export function OwnDayRow({ day }: { day: OwnDay }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const today = useToday();
  const now = useMinute();
  const words = useLeaveWords();
  const placeOf = usePlaceOf();
  const [isSwapping, setIsSwapping] = useState(false);
  const { date, blocks, absence, leave, isUnusual, isUnplanned, holiday, colleagues } = day;

  const shifts = absence ? [] : shiftsAmong(blocks, date, holiday ? [{ ...holiday, date }] : []);
  const coming = shifts.filter((block) => placeBlock(format.wallClock, date, block).startAt > now);
  const isFreed = holiday && !absence && !isUnplanned && shifts.length === 0;
  const about = leave && words.onDay(leave);
  const name = `${date === today ? t.today : format.weekday(weekdayOf(date), 'short')}, ${format.dayOfMonth(date)}`;

  function describeHoliday(): string | undefined {
    if (!holiday || absence || isUnplanned) return holiday?.name;
    if (holiday.comesIn) return t.comeIn(holiday.name);
    if (holiday.startsAt && !isFreed)
      return t.halfDay(holiday.name, format.timeOfDay(holiday.startsAt));
    return blocks.length > 0 ? t.freed(holiday.name) : t.stayHome(holiday.name);
  }
  const notes = [describeHoliday(), !absence && about].filter(Boolean);
  const details = shifts.flatMap((block) => {
    const line = [placeOf(block), block.note].filter(Boolean).join(' · ');
    if (!line) return [];
    return shifts.length > 1 ? `${describeHours(format, [block])}: ${line}` : line;
  });
  if (colleagues)
    details.push(
      t.withThem(colleagues.names.join(', '), colleagues.count - colleagues.names.length),
    );

  return (
    <Row gap={4} align="flex-start">
      <Column grow>
        <DayHours
          name={name}
          blocks={shifts}
          instead={
            absence ? (
              <Pill tone="attention" label={about ?? t.kinds[absence]} />
            ) : isUnplanned ? (
              <Text color="muted">{t.unplanned}</Text>
            ) : (
              isFreed && <Pill label={t.holiday} />
            )
          }
        >
          {details.map((line) => (
            <Text key={line} variant="caption">
              {line}
            </Text>
          ))}
          {isUnusual && !absence && (
            <Text variant="caption" color="attention">
              {t.changed}
            </Text>
          )}
          {notes.length > 0 && (
            <Text variant="caption" color="attention">
              {notes.join(' · ')}
            </Text>
          )}
        </DayHours>
      </Column>
      <Column style={{ width: TOUCH_SIZE, marginRight: -12, marginTop: 2 }}>
        {coming.length > 0 && !leave?.isApproved && (
          <IconButton
            label={t.swapOn(name)}
            icon={ArrowLeftRight}
            color="primary"
            onPress={() => setIsSwapping(true)}
          />
        )}
      </Column>
      {isSwapping && (
        <SwapSheet
          date={date}
          blocks={coming}
          isWholeDay={coming.length === shifts.length}
          onClose={() => setIsSwapping(false)}
        />
      )}
    </Row>
  );
}
