import type { Instant } from '@attendance/domain/calendar';
import { and, eq, gt, sql } from 'drizzle-orm';
import { allowances, insertAll, inTransaction, type Queryable, type Transaction } from '../../db';
import { found, Refusal } from '../../refusal';
import type { Services } from '../../services';

/** How often something may happen. It is counted in MySQL, so it holds across server processes. */
export interface Allowance {
  /** What is counted and for whom, by id or keyed hash. */
  key: string;
  times: number;
  withinMs: number;
}

/** Counts one more, or refuses with `rate_limited`. Others wait their turn until the commit. */
export async function spend(
  tx: Transaction,
  { key, times, withinMs }: Allowance,
  now: Instant,
): Promise<void> {
  const fresh = { key, spent: 0, resetsAt: now + withinMs };
  await insertAll(tx, allowances, [fresh], [allowances.key]);
  const stored = found(await tx.select().from(allowances).where(eq(allowances.key, key)));
  const { spent, resetsAt } = stored.spent > 0 && stored.resetsAt > now ? stored : fresh;
  if (spent >= times) throw new Refusal('rate_limited', { retryAfterMs: resetsAt - now });
  await tx
    .update(allowances)
    .set({ spent: spent + 1, resetsAt })
    .where(eq(allowances.key, key));
}

export async function refund(db: Queryable, { key }: Allowance): Promise<void> {
  await db
    .update(allowances)
    .set({ spent: sql`${allowances.spent} - 1` })
    .where(and(eq(allowances.key, key), gt(allowances.spent, 0)));
}

/**
 * Runs a guess at a secret in a transaction. A wrong guess *returns* its refusal, which is thrown
 * once the failure has been counted and committed.
 */
export async function limitFailures<Result>(
  { db, clock }: Services,
  allowance: Allowance,
  guess: (tx: Transaction) => Promise<Result | Refusal>,
): Promise<Result> {
  const outcome = await inTransaction(db, async (tx) => {
    await spend(tx, allowance, clock());
    const result = await guess(tx);
    if (!(result instanceof Refusal)) await refund(tx, allowance);
    return result;
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
