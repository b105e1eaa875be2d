import { isDuring, type Instant, type LocalDate, type OpenSpan } from '../calendar';
import type { ExpectedDay } from './expected-days';
import { minutesEarly, minutesLate, minutesOf } from './punctuality';
import { staysOf, type EndedSpan } from './stays';

const COUNT_NAMES = ['lateArrivals', 'earlyLeaves', 'absences', 'leaveDays', 'sickDays'] as const;

const COUNT_OF_KIND = { leave: 'leaveDays', sick: 'sickDays', absence: 'absences' } as const;

export type AttendanceCounts = Record<(typeof COUNT_NAMES)[number], number>;
type DayCounts = AttendanceCounts & { date: LocalDate };

const NO_WORK: readonly OpenSpan[] = [];

const noCounts = (): AttendanceCounts => ({
  lateArrivals: 0,
  earlyLeaves: 0,
  absences: 0,
  leaveDays: 0,
  sickDays: 0,
});

/**
 * The days that have anything to count.
 *
 * @param days The period, with one day on either side. Those two are not counted: they tell which
 *   shifts belong to a neighbouring night.
 * @param shifts Oldest first.
 */
export function countAttendance(
  days: readonly ExpectedDay[],
  shifts: readonly EndedSpan[],
  now: Instant,
): DayCounts[] {
  const stays = staysOf(shifts);
  const counted: DayCounts[] = [];
  let oldest = 0;

  for (let index = 1; index < days.length - 1; index++) {
    const before = days[index - 1];
    const day = days[index];
    const after = days[index + 1];
    const date = day?.blocks[0]?.date;
    if (!before || !after || !date) continue;

    while ((stays[oldest]?.endAt ?? Infinity) <= day.span.startAt) oldest++;
    let worked: readonly OpenSpan[] = NO_WORK;
    for (let next = oldest; next < stays.length; next++) {
      const stay = stays[next] as EndedSpan;
      if (stay.startAt >= after.span.endAt) break;
      if (belongsTo(day, before, after, stay))
        worked = worked === NO_WORK ? [stay] : [...worked, stay];
    }

    const counts = noCounts();
    if (day.leave) counts[COUNT_OF_KIND[day.leave.kind]] += day.leave.days;
    if (worked.length > 0) countPunctuality(counts, day, worked, now);
    else if (!day.leave && (day.due.at(-1)?.endAt ?? Infinity) <= now) counts.absences++;
    if (COUNT_NAMES.some((name) => counts[name] > 0)) counted.push(Object.assign(counts, { date }));
  }
  return counted;
}

export function sumAttendance(parts: readonly AttendanceCounts[]): AttendanceCounts {
  const sums = noCounts();
  for (const part of parts) for (const name of COUNT_NAMES) sums[name] += part[name];
  return sums;
}

function belongsTo(
  day: ExpectedDay,
  before: ExpectedDay,
  after: ExpectedDay,
  shift: OpenSpan,
): boolean {
  if (serves(shift, day)) return true;
  const startsThatDay = day.span.startAt <= shift.startAt && shift.startAt < day.span.endAt;
  return startsThatDay && !serves(shift, before) && !serves(shift, after);
}

function serves(shift: OpenSpan, { blocks }: ExpectedDay): boolean {
  for (const block of blocks) if (isDuring(block, shift)) return true;
  return false;
}

function countPunctuality(
  counts: AttendanceCounts,
  { due, graceMinutes, excusedMinutes }: ExpectedDay,
  shifts: readonly OpenSpan[],
  now: Instant,
): void {
  let excused = excusedMinutes;
  function count(name: 'lateArrivals' | 'earlyLeaves', missed: number): void {
    if (missed > (excused && excused + graceMinutes)) counts[name]++;
    excused = Math.max(0, excused - missed);
  }

  for (const block of due) {
    const hasEnded = block.endAt <= now;
    if (shifts.some((shift) => isDuring(block, shift))) {
      const late = minutesLate(block, shifts, graceMinutes);
      const early = hasEnded ? minutesEarly(block, shifts, graceMinutes) : 0;
      // The leave was for whichever end more of the block was missed at.
      if (early > late) count('earlyLeaves', early);
      count('lateArrivals', late);
      if (early <= late) count('earlyLeaves', early);
    } else if (hasEnded) {
      // A whole block missed on a day with other work is no absence.
      const cameLater = shifts.some(({ startAt }) => startAt >= block.endAt);
      count(cameLater ? 'lateArrivals' : 'earlyLeaves', minutesOf(block));
    }
  }
}
