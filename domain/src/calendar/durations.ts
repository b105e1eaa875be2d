/** Milliseconds since 1970-01-01T00:00Z. */
export type Instant = number;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const MINUTES_PER_DAY = 24 * 60;

export function floorToMinute(instant: Instant): Instant {
  return Math.floor(instant / MINUTE) * MINUTE;
}
