import {
  floorToMinute,
  HOUR,
  MINUTE,
  type Instant,
  type LocalDate,
  type Span,
  type WallClock,
} from '../calendar';
import type { AbsenceKind } from '../schedules';
import { joinJobSwitches, type EndMethod } from '../shifts';

export interface KnownShift {
  startAt: Instant;
  endAt: Instant | null;
  endMethod: EndMethod | null;
  zoneId: string | null;
  jobId?: string | null;
  /** The person or a manager has said how it really ended. */
  isSettled?: boolean;
}

export interface PlannedDay {
  date: LocalDate;
  blocks: Span[];
  holidayName: string | null;
  absence: AbsenceKind | null;
}

export interface Workday extends PlannedDay {
  /** Oldest first, and joined where only the job changed. */
  shifts: KnownShift[];
}

/** A shift this close to a block was worked for that block. */
const NEAR_BLOCK = 2 * HOUR;
/** Someone who is not back this long after a shift has gone home. */
export const LONGEST_BREAK = 4 * HOUR;

/** In whole minutes, as pay counts it. */
export function workedSpan({ startAt, endAt }: KnownShift, now: Instant): Span {
  return { startAt: floorToMinute(startAt), endAt: floorToMinute(endAt ?? Math.max(startAt, now)) };
}

export function minutesWorked(
  shifts: readonly KnownShift[],
  now: Instant,
  since = -Infinity,
): number {
  return shifts
    .map((shift) => sharedTime(workedSpan(shift, now), { startAt: since, endAt: Infinity }))
    .reduce((minutes, time) => minutes + Math.max(0, time) / MINUTE, 0);
}

/** Negative for spans that are apart, by the time between them. */
function sharedTime(a: Span, b: Span): number {
  return Math.min(a.endAt, b.endAt) - Math.max(a.startAt, b.startAt);
}

export function nearestBlock<Block extends Span>(
  blocks: readonly Block[],
  span: Span,
): Block | undefined {
  return [...blocks].sort((a, b) => sharedTime(b, span) - sharedTime(a, span))[0];
}

/** The block that a stretch of work was for, if it is near any. */
export function blockWorkedIn<Block extends Span>(
  blocks: readonly Block[],
  span: Span,
): Block | undefined {
  const block = nearestBlock(blocks, span);
  return block && sharedTime(block, span) > -NEAR_BLOCK ? block : undefined;
}

/** The latest shift, if it ended so lately that the person may not have gone home. */
export function justEnded(shifts: readonly KnownShift[], now: Instant): (KnownShift & Span) | null {
  const latest = shifts.at(-1);
  return latest?.endAt && now - latest.endAt < LONGEST_BREAK
    ? { ...latest, endAt: latest.endAt }
    : null;
}

/** The day that a person is living, which on a night shift is not the calendar's. */
export function workdayAt(
  days: readonly PlannedDay[],
  known: readonly KnownShift[],
  wallClock: WallClock,
  now: Instant,
): Workday {
  const shifts = joinJobSwitches(known);
  const blocks = days.flatMap((day) => day.blocks.map((block) => ({ ...block, date: day.date })));

  function dateOf(shift: KnownShift): LocalDate {
    return blockWorkedIn(blocks, workedSpan(shift, now))?.date ?? wallClock.dateAt(shift.startAt);
  }

  function currentDate(): LocalDate {
    const latest = shifts.at(-1);
    if (latest?.endAt === null) return dateOf(latest);
    const running = blocks.find(({ startAt, endAt }) => startAt <= now && now < endAt);
    if (running) return running.date;
    const ended = justEnded(shifts, now);
    return ended ? dateOf(ended) : wallClock.dateAt(now);
  }

  const date = currentDate();
  const planned = days.find((day) => day.date === date);
  return {
    ...(planned ?? { date, blocks: [], holidayName: null, absence: null }),
    shifts: shifts.filter((shift) => dateOf(shift) === date),
  };
}
