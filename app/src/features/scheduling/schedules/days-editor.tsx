import { faultsOfCycle, type Cycle } from '@attendance/domain/schedules';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Column, Heading, Icon, ListCard, Row, Text, Touchable } from '#ui';
import { DayHours } from './day-hours';
import { DaySheet } from './day-sheet';
import { describeWeeklyHours, inRowsOfSeven, isWholeWeeks, nameDay } from './describe-days';
import { dayStrings } from './strings';

interface DaysEditorProps {
  value: Cycle;
  /** Without it the days are only shown. */
  onChange?: (days: Cycle) => void;
}

/** The days of a week or a pattern, under their total. Each opens to be edited. */
export function DaysEditor({ value: days, onChange }: DaysEditorProps): ReactNode {
  const t = useStrings(dayStrings);
  const format = useFormat();
  const [opened, setOpened] = useState<number | null>(null);
  const faulty = new Set(faultsOfCycle(days).map(({ day }) => day));
  const groups = isWholeWeeks(days) ? inRowsOfSeven(days) : [[...days.keys()]];

  function dayRow(index: number): ReactNode {
    const hours = (
      <DayHours key={index} name={nameDay(format, days, index).long} blocks={days[index] ?? []}>
        {faulty.has(index) && (
          <Text variant="caption" color="error" role="alert">
            {t.runsOn}
          </Text>
        )}
      </DayHours>
    );
    if (!onChange) return hours;
    return (
      <Touchable key={index} onPress={() => setOpened(index)}>
        <Row gap={8}>
          <Column grow>{hours}</Column>
          <Icon glyph={ChevronRight} color="muted" size={18} />
        </Row>
      </Touchable>
    );
  }

  return (
    <>
      <Heading aria-live="polite">{describeWeeklyHours(format, days)}</Heading>
      {groups.map((places, week) => (
        <ListCard key={week}>
          {groups.length > 1 && (
            <Text variant="label" color="primary" style={{ paddingVertical: 12 }}>
              {t.week(week + 1)}
            </Text>
          )}
          {places.map(dayRow)}
        </ListCard>
      ))}
      {onChange && opened !== null && (
        <DaySheet days={days} index={opened} onChange={onChange} onClose={() => setOpened(null)} />
      )}
    </>
  );
}
