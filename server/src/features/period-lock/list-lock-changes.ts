import { FORMER_EMPLOYEE, PAGE_SIZE, type LockChange } from '@attendance/contract';
import { toIso } from '@attendance/domain/calendar';
import { and, desc, eq, lt } from 'drizzle-orm';
import { lockChanges, members } from '../../db';
import type { UseCase } from '../../feature';

export const listLockChanges: UseCase<'listLockChanges'> = async (
  { db },
  { caller: { companyId }, query: { cursor } },
) => {
  const rows = await db
    .select({ change: lockChanges, by: members.displayName })
    .from(lockChanges)
    .leftJoin(members, and(eq(members.companyId, companyId), eq(members.id, lockChanges.managerId)))
    .where(
      and(eq(lockChanges.companyId, companyId), cursor ? lt(lockChanges.id, cursor) : undefined),
    )
    .orderBy(desc(lockChanges.id))
    .limit(PAGE_SIZE + 1);

  const items = rows.slice(0, PAGE_SIZE).map(({ change, by }): LockChange => ({
    ...change,
    at: toIso(change.at),
    by: by ?? FORMER_EMPLOYEE,
    action: (change.through ?? '') > (change.previousThrough ?? '') ? 'locked' : 'unlocked',
  }));
  return { items, nextCursor: rows.length > PAGE_SIZE ? (items.at(-1)?.id ?? null) : null };
};
