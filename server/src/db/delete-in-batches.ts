import type { SQL } from 'drizzle-orm';
import type { MySqlTable } from 'drizzle-orm/mysql-core';
import type { Database } from './connection';

const BATCH = 2000;

/**
 * Each batch commits by itself, so no lock is held for long.
 *
 * @returns How many of `batchesAllowed` are left. With none, some rows may be too.
 */
export async function deleteInBatches(
  db: Database,
  table: MySqlTable,
  where: SQL | undefined,
  batchesAllowed: number = Infinity,
): Promise<number> {
  for (let left = batchesAllowed; left > 0; left--) {
    const [{ affectedRows }] = await db.delete(table).where(where).limit(BATCH);
    if (affectedRows < BATCH) return left;
  }
  return 0;
}
