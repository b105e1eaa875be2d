import type { AttendanceRow } from '@attendance/contract';
import { countAttendance, type EndedSpan } from '@attendance/domain/attendance';
import {
  addDays,
  isDuring,
  type DateRange,
  type Instant,
  type OpenSpan,
} from '@attendance/domain/calendar';
import type { Schedules } from '@attendance/domain/schedules';
import { wallClockOf } from '@attendance/domain/time-zones';
import { and, between, eq, sum } from 'drizzle-orm';
import { inList, lockedAttendance, type CompanyRow, type Queryable } from '#db';
import { onceEach } from '../../../lib/once-each';
import { loadCompanyExpectations } from './load-expectations';

const { companyId, memberId, date } = lockedAttendance;

/** The shifts and schedules cover the range, and a day on either side. */
interface Attendee {
  member: { id: string };
  employments: readonly OpenSpan[];
  shifts: readonly EndedSpan[];
  schedules: Schedules;
}

/** Makes each person's rows for days about to be locked, from what the lock has read for their pay. */
export async function loadAttendanceRowMaker(
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
  now: Instant,
): Promise<(person: Attendee) => (typeof lockedAttendance.$inferSelect)[]> {
  const span = wallClockOf(company.timeZone).spanOf(range);
  const reach = { from: addDays(range.from, -1), to: addDays(range.to, 1) };
  const daysUnder = onceEach((await loadCompanyExpectations(db, company, reach)).daysUnder);
  return ({ member, employments, shifts, schedules }) => {
    if (!employments.some((time) => isDuring(span, time))) return [];
    const days = daysUnder(schedules)(member.id, employments);
    const whose = { companyId: company.id, memberId: member.id };
    return countAttendance(days, shifts, now).map((counts) => Object.assign(counts, whose));
  };
}

/** Each person's sums over a range of locked days. */
export function readLockedAttendance(
  db: Queryable,
  id: string,
  { from, to }: DateRange,
  memberIds?: readonly string[],
): Promise<AttendanceRow[]> {
  return db
    .select({
      memberId,
      lateArrivals: sum(lockedAttendance.lateArrivals).mapWith(Number),
      earlyLeaves: sum(lockedAttendance.earlyLeaves).mapWith(Number),
      absences: sum(lockedAttendance.absences).mapWith(Number),
      leaveDays: sum(lockedAttendance.leaveDays).mapWith(Number),
      sickDays: sum(lockedAttendance.sickDays).mapWith(Number),
    })
    .from(lockedAttendance)
    .where(
      and(eq(companyId, id), between(date, from, to), memberIds && inList(memberId, memberIds)),
    )
    .groupBy(memberId);
}
