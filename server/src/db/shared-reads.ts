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

/** The company of each company or member that is asked about, by id. */
type Askers = Map<string, string>;
type SharedRead<Row> = (
  db: Queryable,
  companyOf: Askers,
  rest: Values,
) => Promise<Map<string, Row[]>>;

/** One query, which those who ask for it in the same turn join. */
interface Round {
  /** Its values, but for whom it is about. */
  rest: Values;
  companyOf: Askers;
  isSent: boolean;
  rowsById: Promise<Map<string, unknown[]>>;
}

/** What callers began in one turn, and its end. */
interface Step {
  begun: unknown[];
  done: Promise<unknown>;
}

/** Not beside it in a `WeakMap`, whose values outlive the young heap, and with them a batch's rows. */
type ReadingTogether = Queryable & { roundsByRead: Map<unknown, Round[]>; step?: Step };

const isReadingTogether = (db: Queryable): db is ReadingTogether => 'roundsByRead' in db;

/**
 * For one batch of callers who each read their own records. Through it, a `companyRead` or `memberRead`
 * that several of them make is one query, and is not made twice. So it must not outlast the batch.
 */
export function readingTogether<Db extends Queryable>(db: Db): Db {
  return Object.assign(Object.create(db), { roundsByRead: new Map() });
}

/** Callers who have nothing to read here wait for those who have, so that all share their next reads. */
export async function inStep<Result>(
  db: Queryable,
  own: Result | Promise<Result>,
): Promise<Result> {
  if (!isReadingTogether(db)) return own;
  if (!db.step) {
    const begun: unknown[] = [];
    const done = endOfTurn().then(() => {
      db.step = undefined;
      return Promise.allSettled(begun);
    });
    db.step = { begun, done };
  }
  db.step.begun.push(own);
  await db.step.done;
  return own;
}

/** A prepared read of one company's rows, which it finds with `ofCompany`. */
export function companyRead<Given extends CompanySlots, Row extends { companyId: string }>(
  build: (db: Queryable, slots: Given) => Builder<Row[]>,
): (db: Queryable, values: ValuesFor<Given, { companyId: string }>) => Promise<Row[]> {
  const read = prepared(build) as (db: Queryable, values: Values) => Promise<Row[]>;
  const readFor: SharedRead<Row> = async (db, companyOf, rest) =>
    groupBy(await read(db, { ...rest, owners: [...companyOf.keys()] }), (row) => row.companyId);
  return (db, values) =>
    isReadingTogether(db) ? join(db, readFor, values.companyId, values) : read(db, values);
}

/** The same for the rows of the members named, which it finds with `ofMembers`. A read of all is not shared. */
export function memberRead<Given extends MemberSlots, Row extends { memberId: string }>(
  build: (db: Queryable, slots: Given) => Builder<Row[]>,
): (db: Queryable, values: ValuesFor<Given, Members>) => Promise<Row[]> {
  const read = prepared(build) as (db: Queryable, values: Values) => Promise<Row[]>;
  const readFor: SharedRead<Row> = async (db, companyOf, rest) => {
    const owners = Array.from(companyOf, ([id, companyId]) => [companyId, id]);
    return groupBy(await read(db, { ...rest, owners }), (row) => row.memberId);
  };
  return (db, values) => {
    const { memberIds } = values;
    if (!memberIds || !isReadingTogether(db)) return read(db, values);
    if (memberIds.length === 1 && memberIds[0]) return join(db, readFor, memberIds[0], values);
    const reads = [...new Set(memberIds)].map((id) => join(db, readFor, id, values));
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

export const isForEveryone = ({ memberIds, owners }: MemberSlots): boolean => !memberIds && !owners;

/** What `ofMembers` needs to find people of any companies. */
export function memberValuesOf(people: readonly { companyId: string; memberId: string }[]): {
  [Name in keyof MemberSlots]: Value;
} {
  const companyId = people[0]?.companyId ?? '';
  return people.every((person) => person.companyId === companyId)
    ? { companyId, memberIds: people.map(({ memberId }) => memberId) }
    : { owners: people.map((person) => [person.companyId, person.memberId]) };
}

/** @param id The one that the caller's rows carry: the company's, or a member's. */
async function join<Row>(
  db: ReadingTogether,
  readFor: SharedRead<Row>,
  id: string,
  values: Values & { companyId: string },
): Promise<Row[]> {
  let rounds = db.roundsByRead.get(readFor);
  if (!rounds) db.roundsByRead.set(readFor, (rounds = []));

  let round = rounds.find(({ companyOf, isSent, rest }) => {
    const known = companyOf.get(id);
    // Rows are handed out by id, so one round never holds an id under two companies.
    return (known ? known === values.companyId : !isSent) && asksTheSame(rest, values);
  });
  if (!round) {
    const { companyId: _, memberIds: __, ...rest } = values;
    const opened: Round = (round = {
      rest,
      companyOf: new Map(),
      isSent: false,
      rowsById: endOfTurn().then(() => {
        opened.isSent = true;
        return readFor(db, opened.companyOf, rest);
      }),
    });
    rounds.push(round);
  }
  round.companyOf.set(id, values.companyId);
  return ((await round.rowsById).get(id)?.slice() ?? []) as Row[];
}

function asksTheSame(rest: Values, values: Values): boolean {
  for (const name in rest) if (rest[name] !== values[name]) return false;
  for (const name in values)
    if (name !== 'companyId' && name !== 'memberIds' && rest[name] !== values[name]) return false;
  return true;
}

/** Once every caller has come as far as it can without waiting. */
function endOfTurn(): Promise<void> {
  return new Promise((resolve) => queueMicrotask(() => process.nextTick(resolve)));
}
