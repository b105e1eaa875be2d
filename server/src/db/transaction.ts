import type { Database, Transaction } from './connection';
import { isDeadlock } from './failures';

const MAX_ATTEMPTS = 4;

/** `work` runs again after a deadlock, so it must have no effect outside the database. */
export async function inTransaction<Result>(
  db: Database,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await db.transaction(work);
    } catch (error) {
      if (attempt === MAX_ATTEMPTS || !isDeadlock(error)) throw error;
    }
  }
}
