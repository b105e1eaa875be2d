import {
  datesIn,
  monthOf,
  rangeOfMonth,
  weekdayOf,
  weekOf,
  type LocalDate,
} from '@attendance/domain/calendar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../i18n';
import { Column, Row } from './layout';
import { MonthPicker } from './stepper';
import { Text } from './text';
import { RADIUS, TOUCH_SIZE, useColors } from './theme';
import { Touchable } from './touchable';

const MONDAY = 1;

interface CalendarProps {
  selected: LocalDate | null;
  today: LocalDate;
  onPick: (date: LocalDate) => void;
}

export function Calendar({ selected, today, onPick }: CalendarProps): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const [month, setMonth] = useState(monthOf(selected ?? today));
  const { from, to } = rangeOfMonth(month);
  const dates = datesIn({ from: weekOf(from, MONDAY).from, to });

  return (
    <Column gap={4}>
      <MonthPicker month={month} onChange={setMonth} />
      <Row wrap gap={0} style={styles.grid}>
        {dates.slice(0, 7).map((date) => (
          <View key={weekdayOf(date)} style={styles.cell}>
            <Text variant="caption">{format.weekday(weekdayOf(date), 'short')}</Text>
          </View>
        ))}
        {dates.map((date) =>
          date < from ? (
            <View key={date} style={styles.cell} />
          ) : (
            <Touchable
              key={date}
              aria-label={format.longDay(date)}
              onPress={() => onPick(date)}
              style={[
                styles.cell,
                date === today && { borderWidth: 1, borderColor: colors.primary },
                date === selected && { backgroundColor: colors.primary },
              ]}
            >
              <Text color={date === selected ? 'onPrimary' : 'text'}>{Number(date.slice(8))}</Text>
            </Touchable>
          ),
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // As tall as the longest month, so that the arrows stay under the thumb.
  grid: { minHeight: 7 * TOUCH_SIZE, alignContent: 'flex-start' },
  cell: {
    width: '14.28%',
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
