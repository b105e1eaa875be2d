import type { Instant } from '../calendar';
import type { ExpectedDay, OpenSpan } from './expected-days';
import { isDuring, minutesEarly, minutesLate } from './punctuality';

interface AttendanceCounts {
  lateArrivals: number;
  earlyLeaves: number;
  absences: number;
  leaveDays: number;
  sickDays: number;
}

/**
 * @param days The period, with one day on either side. Those two are not counted: they tell which
 *   shifts belong to a neighbouring night.
 * @param shifts Oldest first.
 */
export function countAttendance(
  days: readonly ExpectedDay[],
  shifts: readonly OpenSpan[],
  now: Instant,
): AttendanceCounts {
  const counts = { lateArrivals: 0, earlyLeaves: 0, absences: 0, leaveDays: 0, sickDays: 0 };
  let [oldest, newest] = [0, 0];

  for (const [index, day] of days.entries()) {
    const [before, after] = [days[index - 1], days[index + 1]];
    if (!before || !after || day.blocks.length === 0) continue;
    if (day.absence) counts[day.absence === 'leave' ? 'leaveDays' : 'sickDays']++;
    if (day.due.length === 0) continue;

    while ((shifts[oldest]?.endAt ?? Infinity) <= day.span.startAt) oldest++;
    while ((shifts[newest]?.startAt ?? Infinity) < after.span.endAt) newest++;
    const worked = shifts
      .slice(oldest, newest)
      .filter((shift) => belongsTo(day, [before, after], shift));

    if (worked.length > 0) countPunctuality(counts, day, worked, now);
    else if (day.due.every(({ endAt }) => endAt <= now)) counts.absences++;
  }
  return counts;
}

function belongsTo(day: ExpectedDay, neighbours: readonly ExpectedDay[], shift: OpenSpan): boolean {
  const serves = ({ blocks }: ExpectedDay): boolean =>
    blocks.some((block) => isDuring(block, shift));
  const startsThatDay = day.span.startAt <= shift.startAt && shift.startAt < day.span.endAt;
  return serves(day) || (startsThatDay && !neighbours.some(serves));
}

function countPunctuality(
  counts: AttendanceCounts,
  { due, graceMinutes }: ExpectedDay,
  shifts: readonly OpenSpan[],
  now: Instant,
): void {
  for (const block of due) {
    const hasEnded = block.endAt <= now;
    if (shifts.some((shift) => isDuring(block, shift))) {
      if (minutesLate(block, shifts, graceMinutes) > 0) counts.lateArrivals++;
      if (hasEnded && minutesEarly(block, shifts, graceMinutes) > 0) counts.earlyLeaves++;
    } else if (hasEnded) {
      // A whole block missed on a day with other work is no absence.
      const cameLater = shifts.some(({ startAt }) => startAt >= block.endAt);
      counts[cameLater ? 'lateArrivals' : 'earlyLeaves']++;
    }
  }
}
