import { floorToMinute, MINUTE, type Instant, type Span, type WallClock } from '../calendar';
import type { DayBlock } from './day-plan';
import type { Adjustment, PayShift } from './pay-day';
import type { Timetable } from './timetable';

/** A shift with the times that pay counts. An open one has no length. */
export interface CountedShift<Shift = PayShift> extends Span {
  shift: Shift;
  /** Its span had no shift come before it, so that its day never depends on another's. */
  alone: Span;
  nearbyBlocks: DayBlock[];
  startAdjustment: Adjustment | null;
  endAdjustment: Adjustment | null;
}

/** Floors each end to the minute, then applies the grace and rounding of the day the shift began. */
export function countShifts<Shift extends PayShift>(
  timetable: Timetable,
  shifts: readonly Shift[],
): CountedShift<Shift>[] {
  let countedUntil = -Infinity;
  return shifts.map((shift) => {
    const counted = countShift(timetable, shift, countedUntil);
    if (counted.endAt > counted.startAt) countedUntil = counted.endAt;
    return counted;
  });
}

function countShift<Shift extends PayShift>(
  timetable: Timetable,
  shift: Shift,
  countedUntil: Instant,
): CountedShift<Shift> {
  const punchedIn = floorToMinute(shift.startAt);
  const punchedOut = floorToMinute(shift.endAt ?? shift.startAt);
  const nearbyBlocks = timetable.blocksAround({ startAt: punchedIn, endAt: punchedOut });
  const { calendar } = timetable;
  const { graceMinutes = 0, roundToMinutes = 0 } =
    shift.endAt === null ? {} : calendar.dayAt(punchedIn).policy;

  const scheduledStart = nearestWithin(graceMinutes, punchedIn, nearbyBlocks, 'startAt');
  const scheduledEnd = nearestWithin(graceMinutes, punchedOut, nearbyBlocks, 'endAt');
  const roundedStart = roundOnClock(calendar.wallClock, punchedIn, roundToMinutes);
  const roundedEnd = roundOnClock(calendar.wallClock, punchedOut, roundToMinutes);
  const alone = { startAt: scheduledStart ?? roundedStart, endAt: scheduledEnd ?? roundedEnd };
  // Grace can draw two shifts to one scheduled time, or a short shift's start past its end.
  const startAt = Math.max(alone.startAt, countedUntil);
  const endAt = Math.max(alone.endAt, startAt);

  const startCause = scheduledStart === null && startAt === roundedStart ? 'rounding' : 'grace';
  const endCause = scheduledEnd === null && endAt === roundedEnd ? 'rounding' : 'grace';
  return {
    startAt,
    endAt,
    shift,
    alone,
    nearbyBlocks,
    startAdjustment: adjustment(startCause, 'start', punchedIn, startAt),
    endAdjustment: adjustment(endCause, 'end', punchedOut, endAt),
  };
}

/** Of two scheduled times that are equally near, the earlier. */
function nearestWithin(
  graceMinutes: number,
  punchedAt: Instant,
  blocks: readonly DayBlock[],
  edge: keyof Span,
): Instant | null {
  if (graceMinutes === 0) return null;
  let nearest: Instant | null = null;
  let shortest = graceMinutes * MINUTE + 1;
  for (const block of blocks) {
    const distance = Math.abs(block[edge] - punchedAt);
    if (distance >= shortest) continue;
    nearest = block[edge];
    shortest = distance;
  }
  return nearest;
}

function roundOnClock(wallClock: WallClock, instant: Instant, stepMinutes: number): Instant {
  if (stepMinutes === 0) return instant;
  const offset = wallClock.offsetMinutesAt(instant) * MINUTE;
  const step = stepMinutes * MINUTE;
  return Math.round((instant + offset) / step) * step - offset;
}

function adjustment(
  kind: 'grace' | 'rounding',
  edge: 'start' | 'end',
  punchedAt: Instant,
  countedAt: Instant,
): Adjustment | null {
  if (countedAt === punchedAt) return null;
  const later = (countedAt - punchedAt) / MINUTE;
  return { kind, minutes: edge === 'end' ? later : -later, edge, punchedAt, countedAt };
}
