import type { Holiday } from '@attendance/domain/pay';
import { useFormat, useStrings } from '#i18n';
import { strings } from './strings';

/** "Thursday 19 March · from 13:00" */
export function useHolidayDate(): (holiday: Holiday) => string {
  const t = useStrings(strings);
  const format = useFormat();
  return ({ date, startsAt }) =>
    format.longDay(date) + (startsAt ? ` · ${t.halfDayFrom(format.timeOfDay(startsAt))}` : '');
}
