import type { RotaDay, RotaMember } from '@attendance/contract';
import { addDays, weekdayOf, type LocalDate } from '@attendance/domain/calendar';
import { scheduledMinutesOf } from '@attendance/domain/schedule';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat, useStrings } from '../../../i18n';
import { useGo } from '../../../runtime';
import { Column, GUTTER, Row, Text, TOUCH_SIZE, Touchable, useIsWide } from '../../../ui';
import { RotaCell } from './rota-cell';
import { strings } from './strings';

export interface MemberDay extends RotaDay {
  member: RotaMember;
  date: LocalDate;
}

interface RotaRowProps {
  member: RotaMember;
  from: LocalDate;
  distinctDays: RotaDay[];
  onOpen: (day: MemberDay) => void;
}

export const RotaRow = memo(function RotaRow({
  member,
  from,
  distinctDays,
  onOpen,
}: RotaRowProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const go = useGo();
  const isWide = useIsWide();
  const days = member.days.flatMap((place) => distinctDays[place] ?? []);
  const minutes = scheduledMinutesOf(
    days.flatMap(({ blocks, absence }) => (absence ? [] : blocks)),
  );

  return (
    <View style={isWide ? styles.wideRow : styles.narrowRow}>
      <Touchable
        onPress={() => go.to('MemberSchedule', { memberId: member.id })}
        style={[styles.name, isWide && styles.nameColumn]}
      >
        <Text variant="strong">{member.displayName}</Text>
        <Text variant="caption">{`${format.duration(minutes)} · ${member.patternName ?? t.follows[member.follows]}`}</Text>
      </Touchable>
      <WeekColumns isWide={isWide}>
        {days.map((day, index) => {
          const date = addDays(from, index);
          return (
            <RotaCell
              key={date}
              name={`${member.displayName}, ${format.day(date)}`}
              day={day}
              isWide={isWide}
              onPress={() => onOpen({ ...day, member, date })}
            />
          );
        })}
      </WeekColumns>
    </View>
  );
});

/** The days' names, over the columns of the rows. */
export function RotaHeader({ dates, today }: { dates: LocalDate[]; today: LocalDate }): ReactNode {
  const format = useFormat();
  const isWide = useIsWide();
  return (
    <View aria-hidden style={[styles.header, isWide && { flexDirection: 'row' }]}>
      {isWide && <View style={styles.nameColumn} />}
      <WeekColumns isWide={isWide}>
        {dates.map((date) => (
          <Column key={date} gap={0} grow align="center">
            <Text variant="caption" color={date === today ? 'primary' : 'muted'}>
              {format.weekday(weekdayOf(date), 'short')}
            </Text>
            <Text
              variant="strong"
              color={date === today ? 'primary' : 'text'}
              style={date === today && styles.today}
            >
              {Number(date.slice(8))}
            </Text>
          </Column>
        ))}
      </WeekColumns>
    </View>
  );
}

function WeekColumns({ isWide, children }: { isWide: boolean; children: ReactNode }): ReactNode {
  return (
    <Row align="stretch" grow={isWide} gap={isWide ? 6 : 2} style={!isWide && styles.edgeToEdge}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { width: '100%', paddingHorizontal: GUTTER + 1, marginBottom: -8 },
  wideRow: { flexDirection: 'row', paddingVertical: 8 },
  narrowRow: { paddingTop: 4, paddingBottom: 10 },
  name: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
  nameColumn: { width: '22%', paddingRight: 8 },
  edgeToEdge: { marginHorizontal: 6 - GUTTER },
  today: { textDecorationLine: 'underline' },
});
