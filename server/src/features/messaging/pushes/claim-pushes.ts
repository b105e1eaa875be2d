import { randomInt } from 'node:crypto';
import type { Instant } from '@attendance/domain/calendar';
import { and, eq, isNull, lte, min, or, sql, type SQL } from 'drizzle-orm';
import { inList, inTransaction, pushes, type Database, type PushRow, type Transaction } from '#db';
import { groupBy } from '../../../lib/group-by';
import type { PushService } from '../../../ports/push-services';

export function companyIdsOf(rows: readonly PushRow[]): string[] {
  return [...new Set(rows.map(({ companyId }) => companyId))];
}

type PushKey = Pick<PushRow, 'companyId' | 'id'>;

export function isOneOf(rows: readonly PushKey[]): SQL {
  const ofEachCompany = [...groupBy(rows, ({ companyId }) => companyId)].map(([companyId, own]) => {
    const ids = own.map(({ id }) => id);
    return and(eq(pushes.companyId, companyId), inList(pushes.id, ids));
  });
  return or(...ofEachCompany) ?? sql`false`;
}

const COMPANIES_AT_ONCE = 100;

/**
 * Locks due pushes that no other process holds, and returns them once `take` has moved them on.
 * Each company with any gets an equal share of the limit, however many another has waiting.
 *
 * @param service Null for those that have no device yet.
 */
export async function claimPushes(
  db: Database,
  { service, now, limit }: { service: PushService | null; now: Instant; limit: number },
  take: (tx: Transaction, claimed: PushRow[]) => Promise<unknown>,
): Promise<PushRow[]> {
  const isOfService = service ? eq(pushes.service, service) : isNull(pushes.service);
  // MySQL can skip from company to company in the index. Lots are drawn where they are too many.
  const waiting = await db
    .select({ companyId: pushes.companyId, dueAt: min(pushes.dueAt) })
    .from(pushes, { forceIndex: 'by_due' })
    .where(isOfService)
    .groupBy(pushes.service, pushes.companyId);
  const due = waiting.filter(({ dueAt }) => dueAt !== null && dueAt <= now);
  const chosen = Array.from({ length: Math.min(due.length, COMPANIES_AT_ONCE) }).flatMap(() =>
    due.splice(randomInt(due.length), 1),
  );
  if (chosen.length === 0) return [];

  const isDue = and(isOfService, lte(pushes.dueAt, now));
  const share = sql.raw(String(Math.ceil(limit / chosen.length)));
  const shares = chosen.map(
    ({ companyId }) => sql`(select ${pushes.companyId} as companyId, ${pushes.id} as id
      from ${pushes} force index (by_due) where ${and(isDue, eq(pushes.companyId, companyId))}
      order by ${pushes.dueAt}, ${pushes.id} limit ${share})`,
  );
  const [rows] = await db.execute(sql.join(shares, sql` union all `));
  const keys = rows as unknown as PushKey[];
  if (keys.length === 0) return [];

  return inTransaction(db, async (tx) => {
    const claimed = await tx
      .select()
      .from(pushes, { forceIndex: 'PRIMARY' })
      .where(and(isOneOf(keys), isDue))
      .for('update', { skipLocked: true });
    if (claimed.length > 0) await take(tx, claimed);
    return claimed;
  });
}
