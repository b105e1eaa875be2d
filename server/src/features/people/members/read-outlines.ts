import type { MemberOutline } from '@attendance/contract';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import {
  matching,
  members,
  ofMembers,
  prepared,
  rates,
  users,
  type Queryable,
  type Slots,
} from '#db';
import type { Reach } from '../../../callers';
import { accountOf, payrollStandingOf } from './read-members';

/** Their rows are read in a few milliseconds, which a punch may have to wait. */
const OUTLINES_AT_ONCE = 2000;

const readRows = prepared((db, which: Slots<'companyId', 'memberIds' | 'after'>) => {
  const { companyId, id, displayName, email, payrollId, status, worksShifts } = members;
  const { payrollChanges, claimedAt, isErased } = members;
  const theirRates = matching(rates, { companyId, memberId: id });
  return db
    .select({
      id,
      displayName,
      email,
      payrollId,
      status,
      worksShifts,
      payrollChanges,
      claimedAt,
      isErased,
      accountEmail: users.email,
      aRate: sql<1 | null>`(select 1 from ${rates} where ${theirRates} limit 1)`,
    })
    .from(members, { forceIndex: 'PRIMARY' })
    .leftJoin(users, eq(users.id, members.userId))
    .where(
      and(
        ofMembers(which, { companyId, memberId: id }),
        isNull(members.linkedTo),
        which.after && gt(id, which.after),
      ),
    )
    .orderBy(companyId, id)
    .limit(OUTLINES_AT_ONCE);
});

/** Of everyone in reach, only what a list is searched, counted and sorted by. */
export async function readOutlines(
  db: Queryable,
  { companyId, memberIds }: Reach,
): Promise<MemberOutline[]> {
  const outlines: MemberOutline[] = [];
  for (;;) {
    const rows = await readRows(db, { companyId, memberIds, after: outlines.at(-1)?.id });
    for (const row of rows)
      outlines.push({
        id: row.id,
        displayName: row.displayName,
        email: row.accountEmail ?? row.email,
        payrollId: row.payrollId,
        status: row.status,
        worksShifts: row.worksShifts,
        onPayroll: payrollStandingOf(row).onPayroll,
        account: accountOf(row),
        hasRate: row.aRate !== null,
      });
    if (rows.length < OUTLINES_AT_ONCE) return outlines;
  }
}
