import { isDatabaseAway, readingTogether } from '../db';
import { oncePerServer, type Services } from '../services';
import { batched } from './batched';

type Reading<Result> = (services: Services) => Promise<Result>;

/** A batch makes ten queries however few are in it, so in a rush it is worth waiting for. */
const BATCHING = { fillingMs: 10 };

const nextBatchOf = oncePerServer((services) =>
  batched<Reading<unknown>, PromiseSettledResult<unknown>>(async (readings) => {
    const now = services.clock();
    const db = readingTogether(services.db);
    const together = { ...services, shared: services, db, clock: () => now };
    const outcomes = await Promise.allSettled(readings.map((read) => read(together)));
    for (const outcome of outcomes)
      if (outcome.status === 'rejected' && isDatabaseAway(outcome.reason)) throw outcome.reason;
    return outcomes;
  }, BATCHING),
);

/**
 * Reads one person's records alongside those of whoever else is asking, from any company, so that a
 * shift change makes each query once for a crowd. They share one instant, since queries that differ
 * in a time cannot be joined.
 */
export async function readTogether<Result>(
  services: Services,
  read: Reading<Result>,
): Promise<Result> {
  const outcome = await nextBatchOf(services)(read);
  if (outcome?.status === 'fulfilled') return outcome.value as Result;
  throw outcome?.reason;
}
