import type { AttendanceRow } from '@attendance/contract';
import { countAttendance } from '@attendance/domain/attendance';
import type { DateRange, Instant } from '@attendance/domain/calendar';
import { and, between, eq, sum } from 'drizzle-orm';
import {
  inList,
  insertAll,
  lockedAttendance,
  type CompanyRow,
  type Queryable,
  type Transaction,
} from '#db';
import { employeesDuring } from './read-employees';

const ROWS_AT_ONCE = 500;

const { companyId, memberId, date } = lockedAttendance;

/** Stores the counts of days about to be locked. */
export async function storeAttendance(
  tx: Transaction,
  company: CompanyRow,
  range: DateRange,
  now: Instant,
  memberIds?: readonly string[],
): Promise<void> {
  const rows: (typeof lockedAttendance.$inferInsert)[] = [];
  for await (const employee of employeesDuring(tx, company, range, memberIds)) {
    for (const day of countAttendance(employee.days, employee.shifts, now))
      rows.push({ ...day, companyId: company.id, memberId: employee.memberId });
    if (rows.length >= ROWS_AT_ONCE) await insertAll(tx, lockedAttendance, rows.splice(0));
  }
  await insertAll(tx, lockedAttendance, rows);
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
