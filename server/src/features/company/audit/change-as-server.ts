import type { AuditAction } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import { inTransaction, type Database, type Transaction } from '#db';
import type { AuditWriter } from '../../../feature';
import { recordingChanges } from '../../identity/writes';
import { writeEntries } from './write-entries';

/** A transaction with its audit entries, for a job or the operator. */
export function changeAsServer<Result>(
  db: Database,
  action: AuditAction,
  at: Instant,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const audit: AuditWriter = async (tx, changes) => {
    await writeEntries(tx, { action, actor: null, at }, changes);
  };
  return inTransaction(db, (tx) => recordingChanges(tx, { audit }, () => work(tx)));
}
