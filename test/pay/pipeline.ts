import { weekdayOf } from '@attendance/domain/calendar';
import { PayCalendar, calculatePay } from '@attendance/domain/pay';
import { wallClockOf } from '@attendance/domain/time-zones';

/** One person's days, from terms given as plain data. `week` has the blocks of each weekday. */
export function payDays(month, range = month.range) {
  const { timeZone, policies = [], holidays = [], week = [], shifts, rates = [], locked } = month;
  const calendar = new PayCalendar({ wallClock: wallClockOf(timeZone), policies, holidays }, range);
  const blocksOn = (date) => week[weekdayOf(date)] ?? [];
  return calculatePay(calendar, { shifts, rates, locked, blocksOn });
}

export function toShifts(times) {
  return times.map(([startAt, endAt], index) => ({
    id: `shift-${index}`,
    startAt: new Date(startAt).getTime(),
    endAt: endAt && new Date(endAt).getTime(),
    needsReview: false,
  }));
}
