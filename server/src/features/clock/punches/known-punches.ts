import { and } from 'drizzle-orm';
import type { MemberKey } from '../../../callers';
import {
  inList,
  prepared,
  punches,
  type PunchOutcome,
  type Queryable,
  type Slots,
} from '../../../db';

export const readPunches = prepared((db, { companyIds, ids }: Slots<'companyIds' | 'ids'>) =>
  db
    .select()
    .from(punches)
    .where(and(inList(punches.companyId, companyIds), inList(punches.id, ids))),
);

export async function outcomeOfPunch(
  db: Queryable,
  { companyId, memberId }: MemberKey,
  id: string,
): Promise<PunchOutcome | undefined> {
  const known = await readPunches(db, { companyIds: [companyId], ids: [id] });
  return known.find((punch) => punch.memberId === memberId)?.outcome;
}
