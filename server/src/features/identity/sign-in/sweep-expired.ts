import { lte } from 'drizzle-orm';
import { deleteInBatches, rateLimits, sessions, signInCodes, writes } from '#db';
import type { Services } from '../../../services';

export async function sweepExpired({ db, clock }: Services): Promise<void> {
  const now = clock();
  await deleteInBatches(db, signInCodes, lte(signInCodes.expiresAt, now));
  await deleteInBatches(db, sessions, lte(sessions.expiresAt, now));
  await deleteInBatches(db, writes, lte(writes.expiresAt, now));
  await deleteInBatches(db, rateLimits, lte(rateLimits.resetsAt, now));
}
