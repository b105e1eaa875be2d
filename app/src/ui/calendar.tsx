import {
  datesIn,
  monthOf,
  rangeOfMonth,
  weekdayOf,
  weekOf,
  type LocalDate,
  type Month,
} from '@attendance/domain/calendar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../i18n';
import { Column, Row } from './layout';
import { MonthPicker } from './stepper';
import { Text } from './text';
import { NARROW_TEXT_SCALE, RADIUS, TOUCH_SIZE, useColors } from './theme';
import { Touchable } from './touchable';

const MONDAY = 1;

interface CalendarProps {
  selected: LocalDate | null;
  /** The last day of a range that begins at `selected`. */
  through?: LocalDate;
  today: LocalDate;
  onPick: (date: LocalDate) => void;
  /** A sign or a figure under a date, and what it means. */
  markOf?: (date: LocalDate) => { sign: string; label: string } | undefined;
  /** For an owner that must know which month is shown. */
  paging?: [Month, (month: Month) => void];
}

export function Calendar({
  selected,
  through,
  today,
  onPick,
  markOf,
  paging,
}: CalendarProps): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const ownPaging = useState(monthOf(selected ?? today));
  const [month, setMonth] = paging ?? ownPaging;
  const { from, to } = rangeOfMonth(month);
  const dates = datesIn({ from: weekOf(from, MONDAY).from, to });

  return (
    <Column gap={4}>
      <MonthPicker month={month} onChange={setMonth} />
      <Row wrap gap={0} style={styles.grid}>
        {dates.slice(0, 7).map((date) => (
          <View key={weekdayOf(date)} style={styles.cell}>
            <Text variant="caption" maxFontSizeMultiplier={NARROW_TEXT_SCALE}>
              {format.weekday(weekdayOf(date), 'short')}
            </Text>
          </View>
        ))}
        {dates.map((date) => {
          if (date < from) return <View key={date} style={styles.cell} />;
          const isEnd = date === selected || date === through;
          const isBetween = selected !== null && date > selected && date < (through ?? '');
          const mark = markOf?.(date);
          return (
            <Touchable
              key={date}
              aria-label={[format.longDay(date), mark?.label].filter(Boolean).join(': ')}
              onPress={() => onPick(date)}
              style={[
                styles.cell,
                date === today && { borderWidth: 1, borderColor: colors.primary },
                isBetween && { backgroundColor: colors.primarySoft },
                isEnd && { backgroundColor: colors.primary },
              ]}
            >
              <Text color={isEnd ? 'onPrimary' : 'text'} maxFontSizeMultiplier={NARROW_TEXT_SCALE}>
                {Number(date.slice(8))}
              </Text>
              {mark && (
                <Text
                  variant="tiny"
                  color={isEnd ? 'onPrimary' : 'attention'}
                  maxFontSizeMultiplier={1}
                  style={styles.mark}
                >
                  {mark.sign}
                </Text>
              )}
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // As tall as the longest month, so that the arrows stay under the thumb.
  grid: { minHeight: 7 * TOUCH_SIZE, alignContent: 'flex-start' },
  mark: { position: 'absolute', bottom: 0 },
  cell: {
    width: '14.28%',
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
