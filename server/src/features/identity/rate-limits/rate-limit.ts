import type { Instant } from '@attendance/domain/calendar';
import { and, eq, gt, sql } from 'drizzle-orm';
import { insertAll, inTransaction, rateLimits, type Queryable, type Transaction } from '#db';
import { found, Refusal } from '../../../refusal';
import type { Services } from '../../../services';

/** How often something may happen. It is counted in MySQL, so it holds across server processes. */
export interface RateLimit {
  /** What is counted and for whom, by id or keyed hash. */
  key: string;
  times: number;
  withinMs: number;
}

/** Counts one more and returns 0, or else how long to wait. Others wait their turn until the commit. */
export async function countIfAllowed(
  tx: Transaction,
  { key, times, withinMs }: RateLimit,
  now: Instant,
): Promise<number> {
  const fresh = { key, spent: 0, resetsAt: now + withinMs };
  await insertAll(tx, rateLimits, [fresh], [rateLimits.key]);
  const stored = found(await tx.select().from(rateLimits).where(eq(rateLimits.key, key)));
  const { spent, resetsAt } = stored.spent > 0 && stored.resetsAt > now ? stored : fresh;
  if (spent >= times) return resetsAt - now;
  await tx
    .update(rateLimits)
    .set({ spent: spent + 1, resetsAt })
    .where(eq(rateLimits.key, key));
  return 0;
}

export async function countOrRefuse(
  tx: Transaction,
  limit: RateLimit,
  now: Instant,
): Promise<void> {
  const retryAfterMs = await countIfAllowed(tx, limit, now);
  if (retryAfterMs > 0) throw new Refusal('rate_limited', { retryAfterMs });
}

export async function isUsedUp(
  db: Queryable,
  { key, times }: RateLimit,
  now: Instant,
): Promise<boolean> {
  const [stored] = await db.select().from(rateLimits).where(eq(rateLimits.key, key));
  return stored !== undefined && stored.spent >= times && stored.resetsAt > now;
}

export async function uncount(db: Queryable, { key }: RateLimit): Promise<void> {
  await db
    .update(rateLimits)
    .set({ spent: sql`${rateLimits.spent} - 1` })
    .where(and(eq(rateLimits.key, key), gt(rateLimits.spent, 0)));
}

/** Runs a guess at a secret in a transaction. A wrong one returns null, and is counted. */
export function limitFailures<Result>(
  { db, clock }: Services,
  limit: RateLimit,
  guess: (tx: Transaction) => Promise<Result | null>,
): Promise<Result | null> {
  return inTransaction(db, async (tx) => {
    await countOrRefuse(tx, limit, clock());
    const result = await guess(tx);
    if (result !== null) await uncount(tx, limit);
    return result;
  });
}
