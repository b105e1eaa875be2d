import type { PersonOnShift } from '@attendance/contract';
import { isoOrNull, toIso, type Instant, type WallClock } from '@attendance/domain/calendar';
import { workdayAt } from '@attendance/domain/workday';
import type { CurrentAttendance } from '../../clock/attendance';

/** The blocks and shifts of the day that a person is living at a given time. */
export function timelineOf(
  { days, shifts }: CurrentAttendance,
  wallClock: WallClock,
  at: Instant,
): PersonOnShift['timeline'] {
  const planned = days.map(({ span, due, absence }) => ({
    date: wallClock.dateAt(span.startAt),
    blocks: [...due],
    absence,
    holidayName: null,
  }));
  const day = workdayAt(planned, shifts, wallClock, at);
  return {
    blocks: day.blocks.map(({ startAt, endAt }) => ({
      startAt: toIso(startAt),
      endAt: toIso(endAt),
    })),
    shifts: day.shifts.map(({ startAt, endAt }) => ({
      startAt: toIso(startAt),
      endAt: isoOrNull(endAt),
    })),
  };
}
