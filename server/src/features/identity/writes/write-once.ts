import { DAY, type Instant } from '@attendance/domain/calendar';
import { inTransaction, matching, writes, type Transaction } from '#db';
import type { WriteRequest } from '../../../feature';
import { found } from '../../../refusal';
import type { Services } from '../../../services';
import { hashToken } from '../../../lib/secrets';
import { recordingChanges } from './record-changes';

/** The id of the record that a write made, nothing if it made none, or null if it came to nothing. */
type Written = string | void | null;

/** Far longer than anyone waits to try again. */
const CHANGE_MEMORY = 30 * DAY;

/** Runs a write in a transaction with its audit entries, unless its caller has made it before under the same id. */
export function writeOnce<Result extends Written>(
  { db, clock }: Services,
  request: WriteRequest,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return inTransaction(db, (tx) => unlessRepeated(tx, request, clock(), () => work(tx)));
}

/** Call it before taking any other lock. A repeat that overtakes the first waits here for its end. */
export async function unlessRepeated<Result extends Written>(
  tx: Transaction,
  request: WriteRequest,
  now: Instant,
  work: () => Promise<Result>,
): Promise<Result> {
  const { caller, write } = request;
  if (!write) return recordingChanges(tx, request, work);
  // A key's ids are kept with its maker's account, and are its own all the same.
  const key = caller.apiKeyId ? hashToken(caller.apiKeyId + write.key) : write.key;
  const row = { userId: caller.userId, key };
  const [{ affectedRows }] = await tx
    .insert(writes)
    .ignore()
    .values({ ...row, expiresAt: now + CHANGE_MEMORY });
  write.isRepeat = affectedRows === 0;
  const isIt = matching(writes, row);
  if (write.isRepeat)
    return (found(await tx.select().from(writes).where(isIt)).recordId ?? undefined) as Result;

  const recordId = await recordingChanges(tx, request, work);
  if (recordId === null) await tx.delete(writes).where(isIt);
  else if (recordId) await tx.update(writes).set({ recordId, expiresAt: null }).where(isIt);
  return recordId;
}
