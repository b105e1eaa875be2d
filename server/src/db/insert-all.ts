import { getTableColumns, sql, type Column } from 'drizzle-orm';
import { MySqlDialect, type MySqlTable } from 'drizzle-orm/mysql-core';
import { raw } from 'mysql2';
import { onceEach } from '../lib/once-each';
import { CASING, type Transaction } from './connection';

/** Building a longer statement would keep punches waiting. */
const ROWS_PER_INSERT = 200;
const DEFAULT = raw('default');

const dialect = new MySqlDialect(CASING);
const nameOf = onceEach((named: Column | MySqlTable) => dialect.sqlToQuery(sql`${named}`).sql);

const layoutOf = onceEach((table: MySqlTable) => {
  const columns = Object.entries(getTableColumns(table)).filter(([, column]) => !column.generated);
  const names = columns.map(([, column]) => nameOf(column));
  return { columns, insert: `insert into ${nameOf(table)} (${names.join()}) values ?` };
});

/**
 * Inserts any number of rows, or none. They reach the driver as one value, because drizzle's
 * `values()` spends longer on each field than MySQL does.
 *
 * @param overwrite The columns to change in a row whose key is taken. Without any, that is an error.
 */
export async function insertAll<Table extends MySqlTable>(
  tx: Transaction,
  table: Table,
  rows: readonly Table['$inferInsert'][],
  overwrite: readonly Column[] = [],
): Promise<void> {
  if (rows.length === 0) return;
  const { columns, insert } = layoutOf(table);
  const changes = overwrite.map(nameOf).map((name) => `${name} = values(${name})`);
  const statement =
    changes.length > 0 ? `${insert} on duplicate key update ${changes.join()}` : insert;

  const valuesOf = (row: Record<string, unknown>): unknown[] =>
    columns.map(([key, column]) => {
      if (row[key] === undefined) return DEFAULT;
      return row[key] === null ? null : column.mapToDriverValue(row[key]);
    });
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await tx.$client.query(statement, [rows.slice(start, start + ROWS_PER_INSERT).map(valuesOf)]);
  }
}
