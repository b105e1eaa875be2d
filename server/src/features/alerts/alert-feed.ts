import { MAX_UNREAD_COUNT, type Alert, type Language } from '@attendance/contract';
import { toIso } from '@attendance/domain/calendar';
import { and, desc, eq, gt, lt, ne, type SQL } from 'drizzle-orm';
import type { MemberCaller } from '../../callers';
import { alertReads, alerts, members, users, type Database } from '../../db';
import { found } from '../../refusal';
import { OWN_DOING } from './audiences';
import { readAlerts } from './read-alerts';
import { wordAlert } from './word-alert';

interface Reader {
  language: Language;
  readThrough: string;
}

/** The caller's alerts, newest first. */
export async function readAlertFeed(
  db: Database,
  caller: MemberCaller,
  { cursor, language, limit }: { cursor?: string; language?: Language; limit: number },
): Promise<Alert[]> {
  const reader = await readerOf(db, caller);
  const ids = await newestIds(db, caller, cursor ? lt(alerts.id, cursor) : undefined, limit);
  return (await readAlerts(db, [caller.companyId], ids)).reverse().map((alert) => ({
    ...alert,
    ...wordAlert(alert, language ?? reader.language, alert.memberId === caller.memberId),
    at: toIso(alert.at),
    raisedAt: toIso(alert.raisedAt),
    unread: alert.id > reader.readThrough,
  }));
}

export async function countUnreadAlerts(db: Database, caller: MemberCaller): Promise<number> {
  const reader = await readerOf(db, caller);
  return (await newestIds(db, caller, gt(alerts.id, reader.readThrough), MAX_UNREAD_COUNT)).length;
}

async function readerOf(db: Database, { companyId, memberId }: MemberCaller): Promise<Reader> {
  const { language, throughAlertId } = found(
    await db
      .select({
        language: users.language,
        throughAlertId: alertReads.throughAlertId,
      })
      .from(members)
      .innerJoin(users, eq(users.id, members.userId))
      .leftJoin(
        alertReads,
        and(eq(alertReads.companyId, companyId), eq(alertReads.memberId, memberId)),
      )
      .where(and(eq(members.companyId, companyId), eq(members.id, memberId))),
  );
  return { language, readThrough: throughAlertId ?? '' };
}

/** Each source is a short read of one index. Joined by OR, they would scan the company's history. */
async function newestIds(
  db: Database,
  { companyId, memberId, role }: MemberCaller,
  within: SQL | undefined,
  limit: number,
): Promise<string[]> {
  const newest = (forceIndex: string, ...source: SQL[]): Promise<{ id: string }[]> =>
    db
      .select({ id: alerts.id })
      .from(alerts, { forceIndex })
      .where(and(eq(alerts.companyId, companyId), ...source, within))
      .orderBy(desc(alerts.id))
      .limit(limit);

  const sources = await Promise.all([
    newest('by_member', eq(alerts.memberId, memberId), ne(alerts.kind, OWN_DOING)),
    role === 'manager' ? newest('for_managers', eq(alerts.forManagers, true)) : [],
  ]);
  return [...new Set(sources.flat().map(({ id }) => id))].sort().slice(-limit);
}
