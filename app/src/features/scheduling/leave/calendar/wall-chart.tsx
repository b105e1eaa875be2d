import type { Leave } from '@attendance/contract';
import {
  datesIn,
  daysBetween,
  rangeOfMonth,
  weekdayOf,
  type LocalDate,
  type Month,
} from '@attendance/domain/calendar';
import { sharedRange } from '@attendance/domain/leave';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '#i18n';
import { Column, Row, Text, TONES, TOUCH_SIZE, Touchable, useColors } from '#ui';
import { useLeaveTypes } from '../../../terms/leave-types';

const isWeekend = (date: LocalDate): boolean => weekdayOf(date) % 6 === 0;

export function ChartHeader({ month, today }: { month: Month; today: LocalDate }): ReactNode {
  const format = useFormat();
  return (
    <Row gap={0} style={styles.header} aria-hidden>
      <View style={styles.name} />
      {datesIn(rangeOfMonth(month)).map((date) => (
        <Column key={date} gap={0} align="center" style={styles.day}>
          <Text variant="tiny">{format.weekday(weekdayOf(date), 'short').slice(0, 1)}</Text>
          <Text
            variant={date === today ? 'label' : 'caption'}
            color={date === today ? 'primary' : 'muted'}
          >
            {Number(date.slice(8))}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

interface ChartRowProps {
  name: string;
  /** All that the bars say, for a screen reader. */
  label: string;
  leave: readonly Leave[];
  month: Month;
  onPress: () => void;
}

/** One person's month, with a bar for each spell of leave. */
export function ChartRow({ name, label, leave, month, onPress }: ChartRowProps): ReactNode {
  const colors = useColors();
  const { nameOf } = useLeaveTypes();
  const range = rangeOfMonth(month);
  const dates = datesIn(range);
  const share = (days: number): `${number}%` => `${(100 * days) / dates.length}%`;
  return (
    <View style={styles.row}>
      <Touchable onPress={onPress} style={[styles.name, styles.row]}>
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
      </Touchable>
      <View role="img" accessible aria-label={label} style={styles.track}>
        {dates.map((date) => (
          <View
            key={date}
            style={[styles.day, isWeekend(date) && { backgroundColor: colors.background }]}
          />
        ))}
        {leave.map((one) => {
          const { from, to } = sharedRange(one, range) ?? range;
          const isOpen = one.status === 'open';
          const { ink, ground } = TONES[isOpen ? 'attention' : 'primary'];
          const place = {
            left: share(daysBetween(range.from, from)),
            width: share(daysBetween(from, to) + 1),
          };
          return (
            <View
              key={one.id}
              style={[
                styles.bar,
                place,
                {
                  backgroundColor: colors[ground],
                  borderColor: colors[ink],
                  borderStyle: isOpen ? 'dashed' : 'solid',
                },
              ]}
            >
              <Text variant="tiny" color={ink} align="center" numberOfLines={1}>
                {from === to ? nameOf(one.typeId).slice(0, 1) : nameOf(one.typeId)}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { width: '100%', paddingHorizontal: 17 },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_SIZE },
  name: { width: 180, flexShrink: 0 },
  track: { flex: 1, flexDirection: 'row', alignSelf: 'stretch' },
  day: { flex: 1 },
  bar: {
    position: 'absolute',
    top: 10,
    bottom: 10,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 1,
    borderRadius: 8,
  },
});
