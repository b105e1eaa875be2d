import type { Instant } from '@attendance/domain/calendar';
import { and, eq, gt, sql } from 'drizzle-orm';
import {
  rateLimits,
  insertAll,
  inTransaction,
  type Queryable,
  type Transaction,
} from '../../../db';
import { found, Refusal } from '../../../refusal';
import type { Services } from '../../../services';

/** How often something may happen. It is counted in MySQL, so it holds across server processes. */
export interface RateLimit {
  /** What is counted and for whom, by id or keyed hash. */
  key: string;
  times: number;
  withinMs: number;
}

/** Counts one more, or refuses with `rate_limited`. Others wait their turn until the commit. */
export async function spend(
  tx: Transaction,
  { key, times, withinMs }: RateLimit,
  now: Instant,
): Promise<void> {
  const fresh = { key, spent: 0, resetsAt: now + withinMs };
  await insertAll(tx, rateLimits, [fresh], [rateLimits.key]);
  const stored = found(await tx.select().from(rateLimits).where(eq(rateLimits.key, key)));
  const { spent, resetsAt } = stored.spent > 0 && stored.resetsAt > now ? stored : fresh;
  if (spent >= times) throw new Refusal('rate_limited', { retryAfterMs: resetsAt - now });
  await tx
    .update(rateLimits)
    .set({ spent: spent + 1, resetsAt })
    .where(eq(rateLimits.key, key));
}

export async function refund(db: Queryable, { key }: RateLimit): Promise<void> {
  await db
    .update(rateLimits)
    .set({ spent: sql`${rateLimits.spent} - 1` })
    .where(and(eq(rateLimits.key, key), gt(rateLimits.spent, 0)));
}

/**
 * Runs a guess at a secret in a transaction. A wrong guess *returns* its refusal, which is thrown
 * once the failure has been counted and committed.
 */
export async function limitFailures<Result>(
  { db, clock }: Services,
  limit: RateLimit,
  guess: (tx: Transaction) => Promise<Result | Refusal>,
): Promise<Result> {
  const outcome = await inTransaction(db, async (tx) => {
    await spend(tx, limit, clock());
    const result = await guess(tx);
    if (!(result instanceof Refusal)) await refund(tx, limit);
    return result;
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
