import {
  floorToMinute,
  MINUTE,
  overlapOf,
  type Span,
  type WallClock,
} from '@attendance/domain/calendar';
import type { PayShift } from '@attendance/domain/pay';
import { placeBlock, scheduledMinutesOf } from '@attendance/domain/schedules';
import type { DayFigures } from '../figures';

/**
 * The scheduled time that leave or sickness took. What was spent on the clock comes off, so that
 * someone who goes home ill at noon is not paid twice for the morning.
 */
export function absentMinutesOf(day: DayFigures<PayShift>, wallClock: WallClock): number {
  if (!day.absence || day.holiday?.startsAt === null) return 0;

  const shifts = day.shifts.map(({ startAt, endAt }) => ({
    startAt: floorToMinute(startAt),
    endAt: floorToMinute(endAt ?? startAt),
  }));
  const onTheClock = (span: Span | null): number =>
    span ? shifts.reduce((sum, shift) => sum + overlapOf(span, shift), 0) / MINUTE : 0;

  let minutes = scheduledMinutesOf(day.blocks);
  for (const block of day.blocks) {
    const placed = placeBlock(wallClock, day.date, block);
    minutes -= onTheClock(placed) - onTheClock(placed.unpaidBreak);
  }
  return Math.max(0, minutes);
}
