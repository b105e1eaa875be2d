import { LATEST_DATE, type Instant, type LocalDate } from '@attendance/domain/calendar';
import type { EmploymentSpell } from '@attendance/domain/pay';
import { wallClockOf } from '@attendance/domain/time-zones';
import { isNull, sql } from 'drizzle-orm';
import {
  inList,
  matching,
  members,
  prepared,
  shifts,
  type CompanyRow,
  type MemberRow,
  type Queryable,
  type Slots,
} from '#db';
import { lastDayOf, spellColumns, spellsOf } from '../../company/memberships';

export interface AccountHolder
  extends EmploymentSpell, Pick<MemberRow, 'id' | 'displayName' | 'payrollId'> {
  /** The day that they were added, or of their first shift if that is earlier. */
  recordedFrom: LocalDate;
}

const readRows = prepared((db, { companyId, memberIds }: Slots<'companyId', 'memberIds'>) => {
  const { id, displayName, payrollId, inactiveSince, joinedAt } = members;
  const firstStart = db
    .select({ startAt: shifts.startAt })
    .from(shifts, { forceIndex: 'PRIMARY' })
    .where(matching(shifts, { companyId, memberId: id, voided: false }))
    .orderBy(shifts.companyId, shifts.memberId, shifts.startAt)
    .limit(1);
  return db
    .select({
      id,
      displayName,
      payrollId,
      ...spellColumns,
      inactiveSince,
      joinedAt,
      firstStart: sql<Instant | null>`${firstStart}`,
    })
    .from(members, { forceIndex: 'PRIMARY' })
    .where(
      matching(
        members,
        { companyId },
        memberIds ? inList(id, memberIds) : isNull(members.linkedTo),
      ),
    );
});

/** Each with the spell of employment that they last began by a date, since a balance starts over with each. */
export async function readHolders(
  db: Queryable,
  company: CompanyRow,
  memberIds: readonly string[] | undefined,
  by: LocalDate = LATEST_DATE,
): Promise<AccountHolder[]> {
  const wallClock = wallClockOf(company.timeZone);
  const rows = await readRows(db, { companyId: company.id, memberIds });
  return rows.map((row) => {
    const { id, displayName, payrollId, joinedAt, firstStart } = row;
    const spells = spellsOf({ ...row, leftOn: lastDayOf(row, wallClock) });
    const { hiredOn, leftOn } = spells.findLast((spell) => (spell.hiredOn ?? by) <= by) ?? row;
    const recordedFrom = wallClock.dateAt(Math.min(joinedAt, firstStart ?? Infinity));
    return { id, displayName, payrollId, hiredOn, leftOn, recordedFrom };
  });
}
