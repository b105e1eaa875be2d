import { floorToMinute, MINUTE, type Instant } from '../calendar';
import type { AbsenceKind } from '../schedules';
import { justEnded, minutesWorked, type KnownShift, type Workday } from './workday';

/** The one big answer on Today: a length of time, or what kind of day it is. */
export type Headline =
  | { kind: 'remaining' | 'overtime' | 'worked' | 'on_break' | 'until_start'; minutes: number }
  | { kind: 'day_off' | 'holiday' | 'missed' | AbsenceKind };

const minutesBetween = (from: Instant, to: Instant): number =>
  Math.max(0, floorToMinute(to) - floorToMinute(from)) / MINUTE;

export function headlineOf(day: Workday, now: Instant): Headline {
  const { blocks, shifts, absence, holidayName } = day;
  const latest = shifts.at(-1);
  if (latest?.endAt === null) return onShift(day, latest, now);

  const ended = justEnded(shifts, now);
  if (ended?.endMethod === 'break')
    return { kind: 'on_break', minutes: minutesBetween(ended.endAt, now) };

  const leftAt = latest?.endAt ?? -Infinity;
  const next = absence
    ? undefined
    : blocks.find(({ startAt, endAt }) => now < endAt && leftAt < startAt);
  if (next && now < next.startAt)
    return { kind: 'until_start', minutes: minutesBetween(now, next.startAt) };
  if (next) return { kind: 'remaining', minutes: minutesBetween(now, next.endAt) };
  if (latest) return { kind: 'worked', minutes: minutesWorked(shifts, now) };
  if (absence) return { kind: absence };
  if (blocks.length > 0) return { kind: 'missed' };
  return { kind: holidayName ? 'holiday' : 'day_off' };
}

function onShift({ blocks, shifts }: Workday, open: KnownShift, now: Instant): Headline {
  const coming = blocks.find(({ endAt }) => floorToMinute(now) <= endAt);
  const past = blocks.findLast(({ endAt }) => endAt < floorToMinute(now));
  // Between two blocks, staying on is overtime, and arriving early is not.
  if (past && (!coming || (now < coming.startAt && open.startAt < past.endAt)))
    return { kind: 'overtime', minutes: minutesWorked(shifts, now, past.endAt) };
  if (coming) return { kind: 'remaining', minutes: minutesBetween(now, coming.endAt) };
  return { kind: 'worked', minutes: minutesWorked(shifts, now) };
}
