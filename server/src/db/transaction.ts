import { drizzleOn, type Database, type Transaction } from './connection';
import { isDeadlock, takesNoWrites } from './failures';

const MAX_ATTEMPTS = 4;

/** `work` runs again after a deadlock, so it must have no effect outside the database. */
export async function inTransaction<Result>(
  db: Database,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const connection = await db.$client.getConnection();
  try {
    for (let attempt = 1; ; attempt++) {
      try {
        await connection.beginTransaction();
        const result = await work(drizzleOn(connection));
        await connection.commit();
        return result;
      } catch (error) {
        await connection.rollback().catch(() => connection.destroy());
        if (takesNoWrites(error)) connection.destroy();
        if (attempt === MAX_ATTEMPTS || !isDeadlock(error)) throw error;
      }
    }
  } finally {
    connection.release();
  }
}
