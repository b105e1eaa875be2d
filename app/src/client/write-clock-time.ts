import { WallClock, type Instant, type UtcOffset } from '@attendance/domain/calendar';
import { writeTime } from '@attendance/domain/typed';
import type { Parts } from './parts';
import { regionOf } from './region';

/** A time of day on the company's clock, for a notification. Screens have `useFormat`. */
export function writeClockTime(
  { device, language }: Parts,
  utcOffsets: readonly UtcOffset[],
  instant: Instant,
): string {
  const { hourCycle } = regionOf(language.get(), device.locale().languageTags);
  return writeTime(new WallClock(utcOffsets).timeAt(instant), hourCycle);
}
