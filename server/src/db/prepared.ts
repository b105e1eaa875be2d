import { sql, type Column, type SQL } from 'drizzle-orm';
import { onceEach } from '../once-each';
import type { Queryable } from './connection';

type Values = Record<string, string | number | readonly string[]>;

interface Preparable<Result> {
  prepare(): { execute(values: Record<string, unknown>): Promise<Result> };
}

/** For the queries of every punch, whose SQL takes drizzle longer to write than MySQL to run. */
export function prepared<Result>(
  build: (db: Queryable) => Preparable<Result>,
): (db: Queryable, values: Values) => Promise<Result> {
  const queryOn = onceEach((db: Queryable) => build(db).prepare());
  return (db, values) => queryOn(db).execute(values);
}

/** As `inArray`, for a placeholder that is given a list. */
export function inList(column: Column, placeholder: string): SQL {
  const encoder = {
    mapToDriverValue: (list: string[]) => (list.length > 0 ? [...new Set(list)] : null),
  };
  return sql`${column} in (${sql.param(sql.placeholder(placeholder) as never, encoder)})`;
}
