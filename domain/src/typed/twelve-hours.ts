import type { LocalTime } from '../calendar';
import { readTime, UNKNOWN_HALF } from './read-time';

export const HOUR_CYCLES = ['h12', 'h23'] as const;

/** A clock of 12 or of 24 hours, by Unicode's names. */
export type HourCycle = (typeof HOUR_CYCLES)[number];

export type HalfOfDay = 'AM' | 'PM';

export function inTwelveHours(time: LocalTime): { digits: string; half: HalfOfDay } {
  const hour = Number(time.slice(0, 2));
  return { digits: `${hour % 12 || 12}${time.slice(2)}`, half: hour < 12 ? 'AM' : 'PM' };
}

/** "17:00" or "5:00 PM", which no line break splits. */
export function writeTime(time: LocalTime, hourCycle: HourCycle): string {
  if (hourCycle === 'h23') return time;
  const { digits, half } = inTwelveHours(time);
  return `${digits}\u00a0${half}`;
}

/** What was typed beside an AM/PM switch, for `readTime`. "17:00", "05:00" and "5p" need no switch. */
export function withHalf(typed: string, half: HalfOfDay | undefined): string {
  const couldBeEither = /^\s*[1-9]/.test(typed) && 'value' in readTime(`${typed} PM`);
  return couldBeEither ? `${typed} ${half ?? UNKNOWN_HALF}` : typed;
}
