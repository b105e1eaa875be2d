import type { MySqlInsertValue, MySqlTable } from 'drizzle-orm/mysql-core';
import type { Transaction } from './connection';

/** Building a longer statement would keep punches waiting. */
const ROWS_PER_INSERT = 200;

/** Inserts any number of rows, or none. */
export async function insertAll<Table extends MySqlTable>(
  tx: Transaction,
  table: Table,
  rows: MySqlInsertValue<Table>[],
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await tx.insert(table).values(rows.slice(start, start + ROWS_PER_INSERT));
  }
}
