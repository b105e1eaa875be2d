import type { TimesheetDay } from '@attendance/contract';
import { weekdayOf, type LocalDate } from '@attendance/domain/calendar';
import { useFormat, useStrings } from '../../i18n';
import { dayStrings } from './day-strings';

/** "09:00–18:30 · Depo". A time that is not on `date` has its weekday. */
export function useShiftLine(date: LocalDate): (shift: TimesheetDay['shifts'][number]) => string {
  const t = useStrings(dayStrings);
  const format = useFormat();

  function time(instant: string): string {
    const itsDate = format.wallClock.dateAt(Date.parse(instant));
    const weekday = itsDate === date ? '' : `${format.weekday(weekdayOf(itsDate), 'short')} `;
    return weekday + format.time(instant);
  }

  return ({ startAt, endAt, zoneName }) => {
    const times = endAt ? `${time(startAt)}–${time(endAt)}` : t.since(time(startAt));
    return zoneName ? `${times} · ${zoneName}` : times;
  };
}
