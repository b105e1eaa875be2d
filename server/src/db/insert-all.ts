import { getTableColumns, sql, type Column } from 'drizzle-orm';
import type { MySqlTable } from 'drizzle-orm/mysql-core';
import { raw, type ExecuteValues } from 'mysql2';
import { inBackground } from '../lib/in-background';
import { onceEach } from '../lib/once-each';
import type { Transaction } from './connection';
import { prepared, type Slots } from './prepared';

/** Building a longer statement would keep punches waiting. */
const ROWS_PER_INSERT = 200;
/** So many may wait for the connection before no more rows are made. */
const INSERTS_WAITING = 12;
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
  const columns = Object.entries(getTableColumns(table))
    .map(([key, column]) => ({ key, column }))
    .filter(({ column }) => !column.generated);
  return (row: Record<string, unknown>): unknown[] =>
    columns.map(({ key, column }) => {
      const value = row[key];
      if (value === undefined) return DEFAULT;
      return value === null ? null : column.mapToDriverValue(value);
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

/** A statement that MySQL prepares for so many rows. Their values are then neither escaped nor parsed. */
function insertOfExactly(tx: Transaction, table: MySqlTable, rows: unknown[][]): string {
  const places = rows.map((cells) => `(${'?,'.repeat(cells.length - 1)}?)`).join();
  return tx
    .insert(table)
    .select(sql`values ${sql.raw(places)}`)
    .toSQL().sql;
}

/** Gives a function that takes a table's rows, each with every column. */
export type RowsInto = <Table extends MySqlTable>(
  table: Table,
  rowsPerInsert?: number,
) => (rows: readonly Table['$inferSelect'][]) => Promise<void>;

/**
 * The same for rows of any tables that take long to make. MySQL stores some while the next are made.
 * Each is encoded as it comes: as objects that wait for their statement, they would outlive the young heap.
 */
export async function insertAsMade(
  tx: Transaction,
  make: (into: RowsInto) => Promise<void>,
): Promise<void> {
  const unsent: { table: MySqlTable; rows: unknown[][] }[] = [];
  const inserts: Promise<unknown>[] = [];

  function send(insert: () => Promise<unknown>): void {
    // In turn, so that none follows a failure.
    inserts.push(inBackground(Promise.all(inserts).then(insert)));
  }

  const into: RowsInto = (table, rowsPerInsert = ROWS_PER_INSERT) => {
    const encode = encoderOf(table);
    const waiting: unknown[][] = [];
    let statement: string | undefined;
    unsent.push({ table, rows: waiting });
    return async (rows) => {
      for (const row of rows) {
        if (waiting.push(encode(row)) < rowsPerInsert) continue;
        const full = waiting.splice(0);
        const text = (statement ??= insertOfExactly(tx, table, full));
        send(() => tx.$client.execute(text, full.flat() as ExecuteValues));
      }
      while (inserts.length > INSERTS_WAITING) await inserts.shift();
    };
  };

  try {
    await make(into);
    // MySQL keeps few prepared statements, so none is made for each number of rows that may be left.
    for (const { table, rows } of unsent)
      if (rows.length > 0) send(() => insertInto(table)(tx, { rows }));
    await Promise.all(inserts);
  } finally {
    // None may be sent after a rollback.
    await Promise.allSettled(inserts);
  }
}
