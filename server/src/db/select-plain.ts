import {
  fillPlaceholders,
  sql,
  type Column,
  type GetColumnData,
  type Query,
  type SQL,
} from 'drizzle-orm';
import type { MySqlSelectBuilder } from 'drizzle-orm/mysql-core';
import type { MySql2PreparedQueryHKT } from 'drizzle-orm/mysql2';
import type { Queryable } from './connection';
import type { Preparable } from './prepared';

type Selection = MySqlSelectBuilder<Record<string, SQL.Aliased>, MySql2PreparedQueryHKT>;
type AsStored<Value> = Value extends boolean ? 0 | 1 : Value;

/**
 * For a prepared query of thousands of rows: they come as the driver makes them, since drizzle's
 * mapping costs more than the read. So the columns must be text or numbers, and a boolean is 0 or 1.
 */
export function selectPlain<Columns extends Record<string, Column>>(
  db: Queryable,
  columns: Columns,
  build: (select: Selection) => { toSQL(): Query },
): Preparable<{ [Key in keyof Columns]: AsStored<GetColumnData<Columns[Key]>> }[]> {
  const named = Object.entries(columns).map(([key, column]) => [key, sql`${column}`.as(key)]);
  const query = build(db.select(Object.fromEntries(named))).toSQL();
  return {
    prepare: () => ({
      async execute(values) {
        const [rows] = await db.$client.query(query.sql, fillPlaceholders(query.params, values));
        return rows as never;
      },
    }),
  };
}
