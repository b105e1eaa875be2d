import { fromMinuteOfDay, MINUTES_PER_DAY, type LocalTime } from '../calendar';
import type { Reading } from './reading';

const TIME = /^(\d{1,2})(?:[:.,h ]?([0-5]\d))?\s*(?:([ap])\.?m?\.?)?$/;

/** Follows a time whose half of the day is yet to be chosen. */
export const UNKNOWN_HALF = 'AM/PM';

export function readTime(typed: string): Reading<LocalTime> {
  if (typed.endsWith(UNKNOWN_HALF)) return { reason: 'ambiguous_time' };
  const [, hourText, minutes = '0', half] = TIME.exec(typed.trim().toLowerCase()) ?? [];
  const typedHour = Number(hourText);
  const hour = half ? (typedHour % 12) + (half === 'p' ? 12 : 0) : typedHour;
  const minuteOfDay = hour * 60 + Number(minutes);
  if (!hourText || minuteOfDay > MINUTES_PER_DAY || (half && typedHour > 12))
    return { reason: 'not_a_time' };
  return { value: fromMinuteOfDay(minuteOfDay) };
}
