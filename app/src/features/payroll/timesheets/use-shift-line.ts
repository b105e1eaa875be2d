import type { Shift } from '@attendance/contract';
import { weekdayOf, type LocalDate } from '@attendance/domain/calendar';
import { useFormat, useStrings } from '#i18n';
import { dayStrings } from './day-strings';

/** "09:00–18:30 · Depo". A time that is not on `date` has its weekday. */
export function useShiftLine(
  date: LocalDate,
): (shift: Shift & { zoneName?: string | null }) => string {
  const t = useStrings(dayStrings);
  const format = useFormat();

  function time(instant: string): string {
    const itsDate = format.wallClock.dateAt(Date.parse(instant));
    const weekday = itsDate === date ? '' : `${format.weekday(weekdayOf(itsDate), 'short')} `;
    return weekday + format.time(instant);
  }

  return ({ startAt, endAt, state, zoneName }) => {
    const times = endAt ? `${time(startAt)}–${time(endAt)}` : t.since(time(startAt));
    const note = state === 'voided' ? t.voided : zoneName;
    return note ? `${times} · ${note}` : times;
  };
}
