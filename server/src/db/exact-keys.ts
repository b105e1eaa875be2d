import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { getTableConfig, type MySqlColumn, type MySqlTable } from 'drizzle-orm/mysql-core';
import { groupBy } from '../lib/group-by';
import { onceEach } from '../lib/once-each';
import type { Transaction } from './connection';
import { inList } from './prepared';

const KEYS_AT_ONCE = 1000;

export const primaryKeyOf = onceEach((table: MySqlTable): Record<string, MySqlColumn> => {
  const names = getTableConfig(table).primaryKeys.flatMap(({ columns }) =>
    columns.map(({ name }) => name),
  );
  const columns = Object.entries(getTableColumns(table));
  return Object.fromEntries(
    columns.filter(([, { name, primary }]) => primary || names.includes(name)),
  );
});

/**
 * Conditions that name by their keys the rows that match now. A write to a range also locks the
 * row after it, and so waits on another company's long transaction. A write to exact keys does not.
 * The caller must hold a lock that keeps others from adding rows that match.
 */
export async function exactKeysOf(
  tx: Transaction,
  table: MySqlTable,
  where: SQL | undefined,
): Promise<(SQL | undefined)[]> {
  const key = primaryKeyOf(table);
  const rows: Record<string, unknown>[] = await tx.select(key).from(table).where(where);
  const [listed, ...shared] = Object.entries(key)
    .map(([name, column]) => ({
      name,
      column,
      variety: new Set(rows.map((row) => row[name])).size,
    }))
    .sort((a, b) => b.variety - a.variety);
  if (!listed) throw new Error('The table has no primary key');

  const conditions: (SQL | undefined)[] = [];
  for (const alike of groupBy(rows, (row) => shared.map(({ name }) => row[name]).join()).values()) {
    const isAlike = and(...shared.map(({ name, column }) => eq(column, alike[0]?.[name])));
    while (alike.length > 0) {
      const values = alike.splice(0, KEYS_AT_ONCE).map((row) => row[listed.name] as string);
      conditions.push(and(isAlike, inList(listed.column, values)));
    }
  }
  return conditions;
}

/** For a condition with a range in it: see `exactKeysOf`. */
export async function deleteExactly(
  tx: Transaction,
  table: MySqlTable,
  where: SQL | undefined,
): Promise<void> {
  const key = primaryKeyOf(table);
  await deleteByKeys(tx, table, await tx.select(key).from(table).where(where));
}

/**
 * Looks each row up by its primary key. For a condition, even with a hint, MySQL may read a whole
 * table, and so wait on or deadlock with whoever holds any row of it.
 */
export async function deleteByKeys(
  tx: Transaction,
  table: MySqlTable,
  rows: readonly Record<string, unknown>[],
): Promise<void> {
  const key = Object.entries(primaryKeyOf(table));
  const cells = key.map(([, column], place) =>
    sql.raw(`cell${place} ${column.getSQLType()} path '$[${place}]'`),
  );
  const isIt = and(...key.map(([, column], place) => eq(column, sql.raw(`gone.cell${place}`))));
  for (let first = 0; first < rows.length; first += KEYS_AT_ONCE) {
    const part = rows.slice(first, first + KEYS_AT_ONCE);
    const keys = JSON.stringify(part.map((row) => key.map(([name]) => row[name])));
    await tx.execute(sql`delete ${table}
      from json_table(${keys}, '$[*]' columns (${sql.join(cells, sql`, `)})) as gone
      straight_join ${table} force index (primary) on ${isIt}`);
  }
}
