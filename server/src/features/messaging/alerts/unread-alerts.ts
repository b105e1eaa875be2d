import { MAX_UNREAD_COUNT, may } from '@attendance/contract';
import { desc, sql, type Column, type SQL } from 'drizzle-orm';
import { alertReads, alerts, matching, type Queryable } from '#db';
import type { MemberCaller } from '../../../callers';
import { newestAlertIds } from './newest-alerts';

/** How far someone has read their alerts. */
interface Reading {
  followsAllTeams: boolean;
  readThrough: string;
  /** That of the latest alert about them. */
  latestId: string | null;
}

/** For a query that reads the member anyway. */
export function readingColumnsOf<Flag extends Column>(
  db: Queryable,
  {
    companyId,
    id: memberId,
    followsAllTeams,
  }: { companyId: Column; id: Column; followsAllTeams: Flag },
): { followsAllTeams: Flag; readThrough: SQL<string>; latestId: SQL<string | null> } {
  const through = db
    .select({ id: alertReads.throughAlertId })
    .from(alertReads)
    .where(matching(alertReads, { companyId, memberId }));
  const latest = db
    .select({ id: alerts.id })
    .from(alerts, { forceIndex: 'by_member' })
    .where(matching(alerts, { companyId, memberId }))
    .orderBy(desc(alerts.companyId), desc(alerts.memberId), desc(alerts.id))
    .limit(1);
  return { followsAllTeams, readThrough: sql`ifnull(${through}, '')`, latestId: sql`${latest}` };
}

export async function countUnreadAlerts(
  db: Queryable,
  caller: MemberCaller,
  { followsAllTeams, readThrough, latestId }: Reading,
): Promise<number> {
  // So that most who open the app need no query of their own.
  if (!may(caller, 'shifts.review') && (latestId ?? '') <= readThrough) return 0;
  const within = { after: readThrough, limit: MAX_UNREAD_COUNT };
  return (await newestAlertIds(db, { ...caller, followsAllTeams }, within)).length;
}
