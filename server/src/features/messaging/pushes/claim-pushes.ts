import type { Instant } from '@attendance/domain/calendar';
import { and, eq, inArray, isNull, lte, type SQL } from 'drizzle-orm';
import { inTransaction, pushes, type Database, type PushRow, type Transaction } from '#db';
import type { PushService } from '../../../ports/push-services';

export function companyIdsOf(rows: readonly PushRow[]): string[] {
  return [...new Set(rows.map(({ companyId }) => companyId))];
}

export function isOneOf(rows: readonly PushRow[]): SQL | undefined {
  const ids = rows.map(({ id }) => id);
  return and(inArray(pushes.companyId, companyIdsOf(rows)), inArray(pushes.id, ids));
}

/**
 * Locks due pushes that no other process holds, and returns them once `take` has moved them on.
 *
 * @param service Null for those that have no device yet.
 */
export async function claimPushes(
  db: Database,
  { service, now, limit }: { service: PushService | null; now: Instant; limit: number },
  take: (tx: Transaction, claimed: PushRow[]) => Promise<unknown>,
): Promise<PushRow[]> {
  const isDue = and(
    service ? eq(pushes.service, service) : isNull(pushes.service),
    lte(pushes.dueAt, now),
  );
  // Nearly every look finds nothing, and is spared a transaction.
  const waiting = await db.select({ id: pushes.id }).from(pushes).where(isDue).limit(1);
  if (waiting.length === 0) return [];

  return inTransaction(db, async (tx) => {
    const claimed = await tx
      .select()
      .from(pushes, { forceIndex: 'by_due' })
      .where(isDue)
      .orderBy(pushes.service, pushes.dueAt, pushes.id)
      .limit(limit)
      .for('update', { skipLocked: true });
    if (claimed.length > 0) await take(tx, claimed);
    return claimed;
  });
}
