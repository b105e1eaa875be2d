import { monthOf, type DateRange, type LocalDate } from '@attendance/domain/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Column, Icon, Pill, Row, Text, Touchable } from '#ui';
import { useWarningText } from '../../scheduling/limits';
import { dayStrings } from './day-strings';
import type { ListedDay } from './listed-days';
import { MissedMealPill } from './missed-meal';
import { useShiftLine } from './use-shift-line';

interface DayRowProps {
  day: ListedDay;
  range: DateRange;
  showsPay: boolean;
  isOpen: boolean;
  onUnfold: (date: LocalDate, isOpen: boolean) => void;
}

export const DayRow = memo(function DayRow({
  day,
  range,
  showsPay,
  isOpen,
  onUnfold,
}: DayRowProps): ReactNode {
  const t = useStrings(dayStrings);
  const format = useFormat();
  const textOf = useWarningText();
  const lineOf = useShiftLine(day.date);
  const nameDay = monthOf(range.from) === monthOf(range.to) ? format.day : format.longDay;
  const shifts = day.shifts.length > 0 ? day.shifts : day.voidedShifts;
  const pay = day.pay === null ? t.noRate : format.money(day.pay);
  const overtime = `+${format.hours(day.overtimeMinutes)}`;
  const lines = [day.holiday?.name, ...shifts.map(lineOf)].filter(Boolean);

  return (
    <Touchable aria-expanded={isOpen} onPress={() => onUnfold(day.date, !isOpen)}>
      <Row gap={8} style={{ minHeight: 56, paddingVertical: 12 }}>
        <Column gap={0} grow>
          <Row wrap gap={6}>
            <Text variant="strong">{nameDay(day.date)}</Text>
            {day.locked && <Icon glyph={Lock} color="muted" size={13} />}
            {day.shifts.some((shift) => shift.needsReview) && (
              <Pill tone="attention" label={t.toReview} />
            )}
            <MissedMealPill day={day} />
            {day.breaches?.map((breach) => (
              <Pill key={breach.kind} tone="attention" label={textOf(breach)} />
            ))}
            {day.absence && (
              <Pill tone="neutral" label={day.leave?.name ?? t.absences[day.absence]} />
            )}
          </Row>
          <Text variant="caption">{lines.join('\n') || t.noShift}</Text>
        </Column>
        {day.lines.length > 0 ? (
          <Column gap={0} align="flex-end">
            <Text variant="strong" color="attention">
              {showsPay ? pay : overtime}
            </Text>
            <Text variant="caption">{showsPay ? overtime : format.hours(day.workedMinutes)}</Text>
          </Column>
        ) : (
          day.workedMinutes > 0 && <Text variant="caption">{format.hours(day.workedMinutes)}</Text>
        )}
        <Icon glyph={isOpen ? ChevronUp : ChevronDown} color="muted" size={16} />
      </Row>
    </Touchable>
  );
});
