import { getTableColumns, sql, type Column } from 'drizzle-orm';
import type { MySqlTable } from 'drizzle-orm/mysql-core';
import { raw } from 'mysql2';
import { onceEach } from '../lib/once-each';
import type { Transaction } from './connection';
import { prepared, type Slots } from './prepared';

/** Building a longer statement would keep punches waiting. */
const ROWS_PER_INSERT = 200;
const LARGE_ROWS_PER_INSERT = 50;
const DEFAULT = raw('default');

const insertInto = onceEach((table: MySqlTable) =>
  prepared((db, { rows, ...overwritten }: Slots<'rows', string>) => {
    const insert = db.insert(table).select(sql`values ${rows}`);
    const changes = Object.entries(getTableColumns(table))
      .filter(([, column]) => overwritten[column.name])
      .map(([key, column]) => [key, sql`values(${column})`]);
    return changes.length > 0
      ? insert.onDuplicateKeyUpdate({ set: Object.fromEntries(changes) })
      : insert;
  }),
);

const encoderOf = onceEach((table: MySqlTable) => {
  const columns = Object.entries(getTableColumns(table)).filter(([, column]) => !column.generated);
  return (row: Record<string, unknown>): unknown[] =>
    columns.map(([key, column]) => {
      if (row[key] === undefined) return DEFAULT;
      return row[key] === null ? null : column.mapToDriverValue(row[key]);
    });
});

/**
 * A prepared insert of any number of rows, or none. They reach the driver as one value, because
 * drizzle's `values()` spends longer on each field than MySQL does.
 *
 * @param overwrite The columns to change in a row whose key is taken. Without any, that is an error.
 */
export async function insertAll<Table extends MySqlTable>(
  tx: Transaction,
  table: Table,
  rows: readonly Table['$inferInsert'][],
  overwrite: readonly Column[] = [],
): Promise<void> {
  const overwritten = Object.fromEntries(overwrite.map(({ name }) => [name, true]));
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const values = rows.slice(start, start + ROWS_PER_INSERT).map(encoderOf(table));
    await insertInto(table)(tx, { ...overwritten, rows: values });
  }
}

/**
 * The same for large rows that are made one by one. Each is encoded as it comes: as objects that wait
 * for their statement, they would outlive the young heap.
 */
export async function insertAsMade<Table extends MySqlTable>(
  tx: Transaction,
  table: Table,
  rows: AsyncIterable<Table['$inferInsert']>,
): Promise<void> {
  const waiting: unknown[][] = [];
  for await (const row of rows) {
    waiting.push(encoderOf(table)(row));
    if (waiting.length === LARGE_ROWS_PER_INSERT)
      await insertInto(table)(tx, { rows: waiting.splice(0) });
  }
  if (waiting.length > 0) await insertInto(table)(tx, { rows: waiting });
}
