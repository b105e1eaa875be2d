import { HOUR, SECOND } from '@attendance/domain/calendar';
import { inArray } from 'drizzle-orm';
import { deleteByKeys, inTransaction, pushDevices, pushes, type PushRow } from '#db';
import { hashToken } from '../../../lib/secrets';
import type { PushOutcome } from '../../../ports/push-sender';
import type { Services } from '../../../services';
import { isOneOf } from './claim-pushes';
import type { Delivery } from './prepare-deliveries';

const FIRST_WAIT = 10 * SECOND;
const LONGEST_WAIT = HOUR;
/** Spreads retries out, so that a service that has just come back is not met by all of them. */
const JITTER = 0.2;

/** Takes the claimed pushes out of the outbox, but for those that are worth another attempt. */
export async function settleDeliveries(
  { db, clock, log }: Services,
  claimed: PushRow[],
  attempts: (Delivery & { outcome: PushOutcome })[],
): Promise<void> {
  const waits = new Map<PushRow, number>();
  const deadTokenHashes: string[] = [];
  const reasons: Record<string, number> = {};
  for (const { push, token, outcome } of attempts) {
    if ('reason' in outcome) reasons[outcome.reason] = (reasons[outcome.reason] ?? 0) + 1;
    if (outcome.status === 'dead_token') deadTokenHashes.push(hashToken(token.value));
    if (outcome.status === 'retry') waits.set(push, Math.max(backOff(push), outcome.afterMs ?? 0));
  }
  if (Object.keys(reasons).length > 0) {
    const failures = { service: claimed[0]?.service, reasons, toRetry: waits.size };
    log.warn(failures, 'Pushes were not delivered');
  }

  const finished = claimed.filter((push) => !waits.has(push));
  // A transaction is tried again after a deadlock. Whatever stayed would be sent again when its lease ends.
  await inTransaction(db, (tx) => deleteByKeys(tx, pushes, finished));
  if (deadTokenHashes.length > 0)
    await db.delete(pushDevices).where(inArray(pushDevices.tokenHash, deadTokenHashes));
  for (const [push, wait] of waits) {
    await db
      .update(pushes)
      .set({ attempts: push.attempts + 1, dueAt: Math.min(clock() + wait, push.expiresAt) })
      .where(isOneOf([push]));
  }
}

function backOff({ attempts }: PushRow): number {
  const wait = Math.min(FIRST_WAIT * 2 ** attempts, LONGEST_WAIT);
  return Math.round(wait * (1 + Math.random() * JITTER));
}
