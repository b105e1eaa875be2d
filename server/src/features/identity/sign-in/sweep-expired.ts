import { lte } from 'drizzle-orm';
import { deleteInBatches, rateLimits, sessions, signInCodes } from '#db';
import type { Services } from '../../../services';

export async function sweepExpired({ db, clock }: Services): Promise<void> {
  const now = clock();
  await deleteInBatches(db, signInCodes, lte(signInCodes.expiresAt, now));
  await deleteInBatches(db, sessions, lte(sessions.expiresAt, now));
  await deleteInBatches(db, rateLimits, lte(rateLimits.resetsAt, now));
}
