import { DAY } from '@attendance/domain/calendar';
import { and, eq, lt, lte } from 'drizzle-orm';
import { rateLimits, deleteInBatches, punches, sessions, signInCodes } from '../../../db';
import type { Services } from '../../../services';

/** Far longer than a punch is accepted for, so a repeat of a forgotten one can only be refused. */
const PUNCH_MEMORY = 30 * DAY;

export async function sweepExpired({ db, clock }: Services): Promise<void> {
  const now = clock();
  await deleteInBatches(db, signInCodes, lte(signInCodes.expiresAt, now));
  await deleteInBatches(db, sessions, lte(sessions.expiresAt, now));
  await deleteInBatches(db, rateLimits, lte(rateLimits.resetsAt, now));

  const isOld = lt(punches.arrivedAt, now - PUNCH_MEMORY);
  for (const { companyId } of await db
    .selectDistinct({ companyId: punches.companyId })
    .from(punches)
    .where(isOld)) {
    await deleteInBatches(db, punches, and(eq(punches.companyId, companyId), isOld));
  }
}
