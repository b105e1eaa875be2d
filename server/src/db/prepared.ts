import { sql, type Column, type SQL } from 'drizzle-orm';
import { onceEach } from '../once-each';
import type { Queryable } from './connection';

type Values = Record<string, string | number | readonly string[]>;

interface Preparable<Result> {
  prepare(): { execute(values: Record<string, unknown>): Promise<Result> };
}

/** For queries that run very often, whose SQL takes drizzle longer to write than MySQL to run. */
export function prepared<Result>(
  build: (db: Queryable) => Preparable<Result>,
): (db: Queryable, values: Values) => Promise<Result> {
  const queryOn = onceEach((db: Queryable) => build(db).prepare());
  return (db, values) => queryOn(db).execute(values);
}

const listEncoder = {
  mapToDriverValue: (list: readonly string[]) => (list.length > 0 ? [...new Set(list)] : null),
};

/** As `inArray`, but the list is one value: quicker when it is long, and a placeholder can name it. */
export function inList(column: Column, list: readonly string[] | string): SQL {
  const value = typeof list === 'string' ? sql.placeholder(list) : list;
  return sql`${column} in (${sql.param(value as never, listEncoder)})`;
}
