import { sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';
import { onceEach } from '../lib/once-each';
import type { Queryable } from './connection';

/** The names of what a prepared query is given each time that it runs. */
export type Slots<Name extends string, Optional extends string = never> = Record<
  Name,
  Placeholder
> &
  Partial<Record<Optional, Placeholder>>;

type Value = string | number | boolean | readonly string[];

interface PreparedQuery<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

export interface Preparable<Result> {
  prepare(): PreparedQuery<Result>;
}

/**
 * For queries that run often, whose SQL takes drizzle longer to write than MySQL to run. It is
 * written once for each set of optional values, and `build` gets no slot for one that is left out.
 */
export function prepared<Given, Result>(
  build: (db: Queryable, slots: Given) => Preparable<Result>,
): (db: Queryable, values: { [Name in keyof Given]: Value }) => Promise<Result> {
  const queriesOn = onceEach(() => new Map<string, PreparedQuery<Result>>());
  return (db, values: Record<string, Value>) => {
    const names = Object.keys(values).filter((name) => values[name] !== undefined);
    let query = queriesOn(db).get(names.join());
    if (!query) {
      const slots = Object.fromEntries(names.map((name) => [name, sql.placeholder(name)]));
      query = build(db, slots as Given).prepare();
      queriesOn(db).set(names.join(), query);
    }
    return query.execute(values);
  };
}

const listEncoder = {
  mapToDriverValue: (list: readonly string[]) => (list.length > 0 ? [...new Set(list)] : null),
};

/** As `inArray`, but the list is one value: quicker when it is long, and it can be a slot. */
export function inList(column: Column, list: readonly string[] | Placeholder): SQL {
  return sql`${column} in (${sql.param(list as never, listEncoder)})`;
}
