import { sql, type Column, type GetColumnData, type Query, type SQL } from 'drizzle-orm';
import type { MySqlSelectBuilder } from 'drizzle-orm/mysql-core';
import type { MySql2PreparedQueryHKT } from 'drizzle-orm/mysql2';
import type { Queryable } from './connection';

type Selection = MySqlSelectBuilder<Record<string, SQL.Aliased>, MySql2PreparedQueryHKT>;
type AsStored<Value> = Value extends boolean ? 0 | 1 : Value;

/**
 * For thousands of rows: they come as the driver makes them, since drizzle's mapping of each field
 * costs more than the read. So the columns must be text or numbers, and a boolean is 0 or 1.
 */
export async function selectPlain<Columns extends Record<string, Column>>(
  db: Queryable,
  columns: Columns,
  build: (select: Selection) => { toSQL(): Query },
): Promise<{ [Key in keyof Columns]: AsStored<GetColumnData<Columns[Key]>> }[]> {
  const named = Object.entries(columns).map(([key, column]) => [key, sql`${column}`.as(key)]);
  const query = build(db.select(Object.fromEntries(named))).toSQL();
  const [rows] = await db.$client.query(query.sql, query.params);
  return rows as never;
}
