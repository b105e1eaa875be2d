import {
  addDays,
  monthOf,
  rangeOfMonth,
  type LocalDate,
  type WallClock,
} from '@attendance/domain/calendar';
import { exists, isNotNull, min, sql } from 'drizzle-orm';
import { inList, leaveRecords, matching, members, rates, shifts, type Queryable } from '#db';

/** A hire date further back than this from being added is history, and starts no pay. */
const RECENT_HIRE_DAYS = 366;

/**
 * The month in which pay begins, for each salaried person who has no shift to say so. Their first
 * leave or a recent hire date stands in for one, or else no past month of theirs could be paid.
 */
export async function startsOfUnpunchedSalaries(
  db: Queryable,
  { companyId, memberIds }: { companyId: string; memberIds?: readonly string[] },
  wallClock: WallClock,
): Promise<Map<string, LocalDate>> {
  if (memberIds?.length === 0) return new Map();
  const { id, joinedAt, hiredOn } = members;
  const theirs = { companyId, memberId: id };
  const salaries = db
    .select({ from: rates.from })
    .from(rates)
    .where(matching(rates, theirs, isNotNull(rates.monthlySalary)));
  const worked = db
    .select({ id: shifts.id })
    .from(shifts, { forceIndex: 'PRIMARY' })
    .where(matching(shifts, { ...theirs, voided: false }))
    .limit(1);
  const firstLeave = db
    .select({ from: min(leaveRecords.from) })
    .from(leaveRecords, { forceIndex: 'by_member' })
    .where(matching(leaveRecords, { ...theirs, status: 'approved' }));
  const rows = await db
    .select({ id, joinedAt, hiredOn, leaveOn: sql<LocalDate | null>`${firstLeave}` })
    .from(members)
    .where(
      matching(
        members,
        { companyId },
        memberIds && inList(id, memberIds),
        exists(salaries),
        // As `not exists`, MySQL may read the company's whole history.
        sql`${worked} is null`,
      ),
    );
  return new Map(
    rows.map((row) => {
      let first = wallClock.dateAt(row.joinedAt);
      const recentHire = (row.hiredOn ?? '') >= addDays(first, -RECENT_HIRE_DAYS) && row.hiredOn;
      for (const date of [recentHire, row.leaveOn]) if (date && date < first) first = date;
      return [row.id, rangeOfMonth(monthOf(first)).from];
    }),
  );
}
