import { weekdayOf, weekOf, type LocalDate } from '../calendar';
import type { AssumedDays } from './leave-record';

export interface UsualWork {
  minutes: number;
  weekdays: number[];
}

const FULL_TIME: UsualWork = { minutes: 480, weekdays: [1, 2, 3, 4, 5] };
const QUARTER_HOUR = 15;

/** From someone's recent days: the middle length, and as many weekdays as they work in a week. */
export function usualWorkOf(
  days: readonly { date: LocalDate; dueMinutes: number; workedMinutes: number }[],
): UsualWork {
  const planned = days.filter(({ dueMinutes }) => dueMinutes > 0);
  const working =
    planned.length > 0 ? planned : days.filter((day) => day.workedMinutes >= QUARTER_HOUR);
  const lengths = working
    .map((day) => day.dueMinutes || Math.round(day.workedMinutes / QUARTER_HOUR) * QUARTER_HOUR)
    .sort((a, b) => a - b);
  const minutes = lengths[Math.floor(lengths.length / 2)];
  if (!minutes) return FULL_TIME;

  const weeks = new Set(working.map(({ date }) => weekOf(date, 1).from)).size;
  const timesOn = (weekday: number): number =>
    working.filter(({ date }) => weekdayOf(date) === weekday).length;
  const commonest = [1, 2, 3, 4, 5, 6, 0].sort((a, b) => timesOn(b) - timesOn(a));
  return { minutes, weekdays: commonest.slice(0, Math.round(working.length / weeks)) };
}

/** What to propose for dates with no rota. Nobody asks only for days that they would have had off. */
export function assumeDays(
  unwritten: readonly LocalDate[],
  { minutes, weekdays }: UsualWork,
): AssumedDays {
  const usual = unwritten.filter((date) => weekdays.includes(weekdayOf(date)));
  return { dates: usual.length > 0 ? usual : [...unwritten], minutes };
}
