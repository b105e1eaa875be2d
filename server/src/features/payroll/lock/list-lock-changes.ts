import { FORMER_EMPLOYEE, type LockChange } from '@attendance/contract';
import { toIso } from '@attendance/domain/calendar';
import { and, desc, eq, lt } from 'drizzle-orm';
import { lockChanges, lockDifferences, matching, members } from '#db';
import type { UseCase } from '../../../feature';
import { ROWS_FOR_A_PAGE, toPage } from '../../../lib/page';

export const listLockChanges: UseCase<'listLockChanges'> = async (
  { db },
  { caller: { companyId }, query: { cursor } },
) => {
  const rows = await db
    .select({
      change: lockChanges,
      by: members.displayName,
      differences: db.$count(
        lockDifferences,
        matching(lockDifferences, { companyId, lockId: lockChanges.id }),
      ),
    })
    .from(lockChanges)
    .leftJoin(members, matching(members, { companyId, id: lockChanges.managerId }))
    .where(
      and(eq(lockChanges.companyId, companyId), cursor ? lt(lockChanges.id, cursor) : undefined),
    )
    .orderBy(desc(lockChanges.id))
    .limit(ROWS_FOR_A_PAGE);

  const items = rows.map(({ change, by, differences }): LockChange => ({
    ...change,
    differences,
    at: toIso(change.at),
    by: by ?? FORMER_EMPLOYEE,
    action: (change.through ?? '') > (change.previousThrough ?? '') ? 'locked' : 'unlocked',
  }));
  return toPage(items);
};
