import { AUDIT_SUBJECTS, type AuditQuery } from '@attendance/contract';
import { rangeOfMonth, type WallClock } from '@attendance/domain/calendar';
import { and, desc, gte, lt, lte, or, type Column, type SQL } from 'drizzle-orm';
import {
  apiKeys,
  auditEntries,
  inList,
  matching,
  members,
  type AuditRow,
  type Queryable,
} from '#db';
import { paced } from '../../../pacing/paced';

export interface EntryFilter extends AuditQuery {
  companyId: string;
  wallClock: WallClock;
  cursor?: string;
  limit: number;
}

/** Who the ids of a page stand for now. Entries hold no name of a person or a key. */
export interface Names {
  members: Map<
    string | null,
    { id: string; displayName: string; linkedTo: string | null; isErased: boolean }
  >;
  keys: Map<string | null, string | null>;
}

interface EntryPage {
  rows: AsyncIterable<AuditRow>;
  names: Names;
  nextCursor: string | null;
}

/** Newest first. */
export async function readEntries(db: Queryable, filter: EntryFilter): Promise<EntryPage> {
  const { companyId, memberId, actorId, topic, cursor, limit } = filter;
  const subjects = Object.entries(AUDIT_SUBJECTS).flatMap(([subject, its]) =>
    its === topic ? subject : [],
  );
  const found = await db
    .select()
    .from(auditEntries)
    .where(
      matching(
        auditEntries,
        { companyId },
        await isPerson(db, auditEntries.memberId, companyId, memberId),
        await isPerson(db, auditEntries.actorId, companyId, actorId),
        topic && inList(auditEntries.subject, subjects),
        isInPeriod(filter),
        cursor ? isOlderThan(cursor) : undefined,
      ),
    )
    .orderBy(desc(auditEntries.at), desc(auditEntries.id))
    .limit(limit + 1);

  const rows = found.slice(0, limit);
  const last = found.length > limit ? rows.at(-1) : undefined;
  return {
    rows: paced(rows),
    names: await readNames(db, companyId, rows),
    nextCursor: last ? `${last.at}-${last.id}` : null,
  };
}

/** Linking two members rewrites no entry, so a person is their row and those linked into it. */
async function isPerson(
  db: Queryable,
  column: Column,
  companyId: string,
  id?: string,
): Promise<SQL | undefined> {
  if (!id) return undefined;
  const linked = await db
    .select({ id: members.id })
    .from(members)
    .where(matching(members, { companyId, linkedTo: id }));
  return inList(column, [id, ...linked.map((row) => row.id)]);
}

function isInPeriod({ month, wallClock, ...given }: EntryFilter): SQL | undefined {
  const { from, to } = month ? rangeOfMonth(month) : given;
  return and(
    from ? gte(auditEntries.at, wallClock.spanOf({ from, to: from }).startAt) : undefined,
    to ? lt(auditEntries.at, wallClock.spanOf({ from: to, to }).endAt) : undefined,
  );
}

function isOlderThan(cursor: string): SQL | undefined {
  const [time, id = ''] = cursor.split('-');
  const at = Number(time);
  return and(lte(auditEntries.at, at), or(lt(auditEntries.at, at), lt(auditEntries.id, id)));
}

async function readNames(db: Queryable, companyId: string, rows: AuditRow[]): Promise<Names> {
  const { id, displayName, linkedTo, isErased } = members;
  const readPeople = (ids: (string | null)[]) =>
    db
      .select({ id, displayName, linkedTo, isErased })
      .from(members)
      .where(
        matching(
          members,
          { companyId },
          inList(
            id,
            ids.filter((one) => one !== null),
          ),
        ),
      );

  const named = await readPeople(rows.flatMap((row) => [row.actorId, row.memberId, row.recordId]));
  const kept = await readPeople(named.map((person) => person.linkedTo));
  const keyIds = rows.flatMap((row) =>
    [row.apiKeyId ?? [], (row.subject === 'api_key' && row.recordId) || []].flat(),
  );
  const keys = await db
    .select({ id: apiKeys.id, name: apiKeys.name })
    .from(apiKeys)
    .where(matching(apiKeys, { companyId }, inList(apiKeys.id, keyIds)));
  return {
    members: new Map([...named, ...kept].map((person) => [person.id, person])),
    keys: new Map(keys.map((key) => [key.id, key.name])),
  };
}
