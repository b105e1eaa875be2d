import { floorToMinute, MINUTE, type Instant, type Span, type WallClock } from '../../calendar';
import type { CalendarDay } from '../calendar-day';
import type { TimeAdjustment } from '../pay-day';
import type { PayShift } from '../person-records';
import type { DayBlock } from './day-plan';
import type { Timetable } from './timetable';

/** A shift with the times that pay counts. An open one has no length. */
export interface CountedShift<Shift = PayShift> extends Span {
  shift: Shift;
  /** As punched, less seconds. */
  punchedIn: Instant;
  punchedOut: Instant;
  // These two are as if no shift had come before it, so that its day never depends on another's.
  startDay: CalendarDay;
  /** That of the block that it overlaps most. */
  blockDay: CalendarDay | null;
  startAdjustment: TimeAdjustment | null;
  endAdjustment: TimeAdjustment | null;
  /** Before any paid break that it runs on through. */
  ownEndAt: Instant;
  /** The parts of it that are unpaid, for each cause. */
  scheduledBreaks: readonly Span[];
  minimumBreaks: readonly Span[];
}

const NONE: readonly never[] = [];

/** Floors each end to the minute, then applies the grace and rounding of the day the shift began. */
export function countShifts<Shift extends PayShift>(
  timetable: Timetable,
  shifts: readonly Shift[],
): CountedShift<Shift>[] {
  let countedUntil = -Infinity;
  return shifts.map((shift, index) => {
    const counted = countShift(
      timetable,
      shift,
      countedUntil,
      index > 0 ? shifts[index - 1] : undefined,
      shifts.at(index + 1),
    );
    if (hasLength(counted)) countedUntil = counted.endAt;
    return counted;
  });
}

export function hasLength({ startAt, endAt }: CountedShift): boolean {
  return endAt > startAt;
}

function countShift<Shift extends PayShift>(
  timetable: Timetable,
  shift: Shift,
  countedUntil: Instant,
  previous: Shift | undefined,
  next: Shift | undefined,
): CountedShift<Shift> {
  const punchedIn = floorToMinute(shift.startAt);
  const punchedOut = floorToMinute(shift.endAt ?? shift.startAt);
  const { calendar } = timetable;
  const { policy } = calendar.dayAt(punchedIn);
  const graceMinutes = shift.endAt === null ? 0 : policy.graceMinutes;
  const roundToMinutes = shift.endAt === null ? 0 : policy.roundToMinutes;

  const nearbyBlocks =
    graceMinutes > 0 ? timetable.blocksAround({ startAt: punchedIn, endAt: punchedOut }) : NONE;
  const scheduledStart = isChangeOfJob(previous, shift)
    ? null
    : nearestWithin(graceMinutes, punchedIn, nearbyBlocks, 'startAt');
  const scheduledEnd = isChangeOfJob(shift, next)
    ? null
    : nearestWithin(graceMinutes, punchedOut, nearbyBlocks, 'endAt');
  const roundedStart = roundOnClock(calendar.wallClock, punchedIn, roundToMinutes);
  const roundedEnd = roundOnClock(calendar.wallClock, punchedOut, roundToMinutes);
  const startAlone = scheduledStart ?? roundedStart;
  const endAlone = scheduledEnd ?? roundedEnd;
  // Grace can draw two shifts to one scheduled time, or a short shift's start past its end.
  const startAt = Math.max(startAlone, countedUntil);
  const endAt = Math.max(endAlone, startAt);

  const startCause = scheduledStart === null && startAt === roundedStart ? 'rounding' : 'grace';
  const endCause = scheduledEnd === null && endAt === roundedEnd ? 'rounding' : 'grace';
  return {
    startAt,
    endAt,
    shift,
    punchedIn,
    punchedOut,
    startDay: calendar.dayAt(startAlone),
    // An open shift has no length yet, and still belongs with the block that it started in.
    blockDay: dayOfMainBlock(timetable, startAlone, Math.max(endAlone, startAlone + MINUTE)),
    startAdjustment: adjustment(startCause, 'start', punchedIn, startAt),
    endAdjustment: adjustment(endCause, 'end', punchedOut, endAt),
    ownEndAt: endAt,
    scheduledBreaks: NONE,
    minimumBreaks: NONE,
  };
}

/** Nobody arrives or leaves at one, and grace on either side would cut minutes out of the work. */
function isChangeOfJob(before: PayShift | undefined, after: PayShift | undefined): boolean {
  if (!before?.endAt || !after || (before.jobId ?? null) === (after.jobId ?? null)) return false;
  return floorToMinute(before.endAt) === floorToMinute(after.startAt);
}

function dayOfMainBlock(
  timetable: Timetable,
  startAt: Instant,
  endAt: Instant,
): CalendarDay | null {
  let day: CalendarDay | null = null;
  let longest = 0;
  for (const block of timetable.blocksDuring(startAt, endAt)) {
    const overlap = Math.min(endAt, block.endAt) - Math.max(startAt, block.startAt);
    if (overlap <= longest) continue;
    day = block.day;
    longest = overlap;
  }
  return day;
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
): TimeAdjustment | null {
  if (countedAt === punchedAt) return null;
  const later = (countedAt - punchedAt) / MINUTE;
  return { kind, minutes: edge === 'end' ? later : -later, edge, punchedAt, countedAt };
}
