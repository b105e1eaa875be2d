import { and, eq, sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';
import { groupBy } from '../lib/group-by';
import type { Queryable } from './connection';
import { inList, prepared, type Builder, type Value } from './prepared';

/** What a shared read is about. `owners` takes the place of the others when several callers share it. */
export type CompanySlots = Partial<Record<'companyId' | 'owners', Placeholder>>;
export type MemberSlots = CompanySlots & { memberIds?: Placeholder };

type Members = { companyId: string; memberIds?: readonly string[] };
type ValuesFor<Given, Owner> = Owner & { [Name in keyof Omit<Given, keyof MemberSlots>]: Value };
type Values = Record<string, Value | undefined>;

interface Asker {
  companyId: string;
  /** The id that its rows carry: the company's again, or a member's. */
  id: string;
}

/** One query, which those who ask for it in the same turn join. */
interface Round {
  askers: Map<string, Asker>;
  isSent: boolean;
  rowsById: Promise<Map<string, unknown[]>>;
}

/** Not beside it in a `WeakMap`, whose values outlive the young heap, and with them a batch's rows. */
type ReadingTogether = Queryable & { roundsByRead?: Map<unknown, Map<string, Round[]>> };

/**
 * For one batch of callers who each read their own records. Through it, a `companyRead` or `memberRead`
 * that several of them make is one query, and is not made twice. So it must not outlast the batch.
 */
export function readingTogether<Db extends Queryable>(db: Db): Db {
  return Object.assign(Object.create(db), { roundsByRead: new Map() });
}

/** A prepared read of one company's rows, which it finds with `ofCompany`. */
export function companyRead<Given extends CompanySlots, Row extends { companyId: string }>(
  build: (db: Queryable, slots: Given) => Builder<Row[]>,
): (db: Queryable, values: ValuesFor<Given, { companyId: string }>) => Promise<Row[]> {
  const read = prepared(build) as (db: Queryable, values: Values) => Promise<Row[]>;
  const readFor = async (db: Queryable, askers: Asker[], rest: Values) =>
    groupBy(
      await read(db, { ...rest, owners: askers.map(({ id }) => id) }),
      (row) => row.companyId,
    );
  return (db, values) => {
    const { companyId, ...rest } = values;
    return join(db, readFor, { companyId, id: companyId }, rest) ?? read(db, values);
  };
}

/** The same for the rows of the members named, which it finds with `ofMembers`. A read of all is not shared. */
export function memberRead<Given extends MemberSlots, Row extends { memberId: string }>(
  build: (db: Queryable, slots: Given) => Builder<Row[]>,
): (db: Queryable, values: ValuesFor<Given, Members>) => Promise<Row[]> {
  const read = prepared(build) as (db: Queryable, values: Values) => Promise<Row[]>;
  async function readFor(db: Queryable, askers: Asker[], rest: Values) {
    const owners = askers.map(({ companyId, id }) => [companyId, id]);
    return groupBy(await read(db, { ...rest, owners }), (row) => row.memberId);
  }
  return (db: ReadingTogether, values) => {
    const { companyId, memberIds, ...rest } = values;
    if (!memberIds || !db.roundsByRead) return read(db, values);
    const reads = [...new Set(memberIds)].flatMap(
      (id) => join(db, readFor, { companyId, id }, rest) ?? [],
    );
    return Promise.all(reads).then((rows) => rows.flat());
  };
}

export function ofCompany({ companyId, owners }: CompanySlots, column: Column): SQL {
  return owners ? inList(column, owners) : eq(column, companyId);
}

export function ofMembers(
  { companyId, memberIds, owners }: MemberSlots | (Members & { owners?: undefined }),
  columns: { companyId: Column; memberId: Column },
): SQL | undefined {
  // As two lists, MySQL would look for every member in every company.
  if (owners) return sql`(${columns.companyId}, ${columns.memberId}) in (${owners})`;
  return and(eq(columns.companyId, companyId), memberIds && inList(columns.memberId, memberIds));
}

/** What `ofMembers` needs to find people of any companies. */
export function memberValuesOf(people: readonly { companyId: string; memberId: string }[]): {
  [Name in keyof MemberSlots]: Value;
} {
  const companyId = people[0]?.companyId ?? '';
  return people.every((person) => person.companyId === companyId)
    ? { companyId, memberIds: people.map(({ memberId }) => memberId) }
    : { owners: people.map((person) => [person.companyId, person.memberId]) };
}

/** Null unless the database is reading together. */
function join<Row>(
  db: ReadingTogether,
  readFor: (db: Queryable, askers: Asker[], rest: Values) => Promise<Map<string, Row[]>>,
  asker: Asker,
  rest: Values,
): Promise<Row[]> | null {
  const byRead = db.roundsByRead;
  if (!byRead) return null;
  const byValues = byRead.get(readFor) ?? new Map<string, Round[]>();
  const key = JSON.stringify(rest);
  const rounds = byValues.get(key) ?? [];
  byRead.set(readFor, byValues.set(key, rounds));

  let round = rounds.find(({ askers, isSent }) => {
    const known = askers.get(asker.id);
    // Rows are handed out by id, so one round never holds an id under two companies.
    return known ? known.companyId === asker.companyId : !isSent;
  });
  if (!round) {
    const opened: Round = (round = {
      askers: new Map(),
      isSent: false,
      rowsById: endOfTurn().then(() => {
        opened.isSent = true;
        return readFor(db, [...opened.askers.values()], rest);
      }),
    });
    rounds.push(round);
  }
  round.askers.set(asker.id, asker);
  return round.rowsById.then((rows) => (rows.get(asker.id) ?? []) as Row[]);
}

/** Once every caller has come as far as it can without waiting. */
function endOfTurn(): Promise<void> {
  return new Promise((resolve) => queueMicrotask(() => process.nextTick(resolve)));
}
