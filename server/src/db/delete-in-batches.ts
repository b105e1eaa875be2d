import type { SQL } from 'drizzle-orm';
import type { MySqlTable } from 'drizzle-orm/mysql-core';
import type { Database } from './connection';

const BATCH = 2000;

/** Each batch commits by itself, so no lock is held for long. */
export async function deleteInBatches(
  db: Database,
  table: MySqlTable,
  where: SQL | undefined,
): Promise<void> {
  for (;;) {
    const [{ affectedRows }] = await db.delete(table).where(where).limit(BATCH);
    if (affectedRows < BATCH) return;
  }
}
