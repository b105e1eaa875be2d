import { MAX_PAY_PERIOD_DAYS } from '@attendance/contract';
import { addDays, type DateRange } from '@attendance/domain/calendar';
import { between, gte, sql, type SQL } from 'drizzle-orm';
import { inList, matching, signOffs, type Queryable, type SignOffRow } from '#db';
import { groupByMember } from '../../../lib/group-by';

export type ReadSignOff = Pick<SignOffRow, 'kind' | 'from' | 'signerId' | 'at' | 'stamps'>;

export function signedDuring(
  companyId: string,
  { from, to }: DateRange,
  memberIds?: readonly string[],
): SQL | undefined {
  return matching(
    signOffs,
    { companyId },
    memberIds && inList(signOffs.memberId, memberIds),
    between(signOffs.from, addDays(from, 1 - MAX_PAY_PERIOD_DAYS), to),
    gte(signOffs.to, from),
  );
}

/** A member's, oldest first. They are parsed only when wanted, so that punches get through meanwhile. */
export async function readSignOffs(
  db: Queryable,
  ...which: Parameters<typeof signedDuring>
): Promise<(memberId: string) => ReadSignOff[]> {
  const { id, memberId, kind, from, signerId, at } = signOffs;
  const rowsOf = await db
    .select({ id, memberId, kind, from, signerId, at, json: sql<string>`${signOffs.stamps}` })
    .from(signOffs)
    .where(signedDuring(...which))
    .then(groupByMember);
  return (whose) =>
    (rowsOf.get(whose) ?? [])
      .sort((a, b) => (a.id < b.id ? -1 : 1))
      .map((row) => ({ ...row, stamps: JSON.parse(row.json) as SignOffRow['stamps'] }));
}
