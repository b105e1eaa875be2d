import { weekdayOf, type LocalDate } from '@attendance/domain/calendar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '#i18n';
import { Column, GUTTER, Text } from '#ui';
import { useHolidayNames } from './use-holiday-names';
import { WeekColumns } from './week-columns';

/** The week's holidays and the days' names, over the columns of the rows. */
export function RotaHeader({ dates, today }: { dates: LocalDate[]; today: LocalDate }): ReactNode {
  const format = useFormat();
  const holidayOn = useHolidayNames();
  const holidays = dates.filter(holidayOn).map((date) => `${format.day(date)}: ${holidayOn(date)}`);
  return (
    <View style={styles.header}>
      {holidays.length > 0 && (
        <Text variant="caption" color="attention" align="right">
          {holidays.join(' · ')}
        </Text>
      )}
      <WeekColumns>
        {dates.map((date) => {
          const accent = date === today ? 'primary' : undefined;
          const color = holidayOn(date) ? 'attention' : accent;
          return (
            <Column key={date} aria-hidden gap={0} grow align="center">
              <Text variant="caption" color={color}>
                {format.weekday(weekdayOf(date), 'short')}
              </Text>
              <Text variant="strong" color={color} style={date === today && styles.today}>
                {Number(date.slice(8))}
              </Text>
            </Column>
          );
        })}
      </WeekColumns>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { width: '100%', paddingHorizontal: GUTTER + 1, marginBottom: -GUTTER },
  today: { textDecorationLine: 'underline' },
});
