import type { LocalDate } from '@attendance/domain/calendar';
import { useFormat, useStrings } from '#i18n';
import { useQuery } from '#runtime';
import { strings } from './strings';

/** The name of a date's holiday, with its starting time if it is a half day. */
export function useHolidayNames(): (date: LocalDate) => string | undefined {
  const t = useStrings(strings);
  const { timeOfDay } = useFormat();
  const { data } = useQuery('listHolidays', { query: {} });
  return (date) => {
    const holiday = data?.items.find((other) => other.date === date);
    return holiday?.startsAt ? t.halfDay(holiday.name, timeOfDay(holiday.startsAt)) : holiday?.name;
  };
}
