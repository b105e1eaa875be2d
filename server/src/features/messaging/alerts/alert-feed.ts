import { MAX_UNREAD_COUNT, may, type Language } from '@attendance/contract';
import { toIso } from '@attendance/domain/calendar';
import { desc, eq, sql } from 'drizzle-orm';
import {
  alertReads,
  alerts,
  matching,
  memberRead,
  members,
  ofMembers,
  users,
  type Database,
  type MemberSlots,
} from '#db';
import type { MemberCaller } from '../../../callers';
import type { UseCase } from '../../../feature';
import { ROWS_FOR_A_PAGE, toPage } from '../../../lib/page';
import { found } from '../../../refusal';
import { newestAlertIds } from './newest-alerts';
import { readAlerts } from './read-alerts';
import { renderAlert } from './render-alert';

interface Reader {
  language: Language;
  readThrough: string;
  followsAllTeams: boolean;
  /** That of the latest alert about them. */
  latestId: string | null;
}

const readReader = memberRead((db, which: MemberSlots) => {
  const { companyId, id: memberId, followsAllTeams } = members;
  const { throughAlertId } = alertReads;
  const latest = db
    .select({ id: alerts.id })
    .from(alerts, { forceIndex: 'by_member' })
    .where(matching(alerts, { companyId, memberId }))
    .orderBy(desc(alerts.companyId), desc(alerts.memberId), desc(alerts.id))
    .limit(1);
  const latestId = sql<string | null>`${latest}`;
  return db
    .select({ memberId, language: users.language, followsAllTeams, throughAlertId, latestId })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .leftJoin(alertReads, matching(alertReads, { companyId, memberId }))
    .where(ofMembers(which, { companyId, memberId }));
});

export const listAlerts: UseCase<'listAlerts'> = async ({ db }, { caller, query }) => {
  const reader = await readerOf(db, caller);
  const ids = await newestAlertIds(
    db,
    { ...caller, ...reader },
    { before: query.cursor, limit: ROWS_FOR_A_PAGE },
  );
  const rows = (await readAlerts(db, [caller.companyId], ids)).reverse().map((alert) => ({
    ...alert,
    ...renderAlert(
      alert,
      query.language ?? reader.language,
      alert.memberId === caller.memberId,
      query.hourCycle,
    ),
    at: toIso(alert.at),
    raisedAt: toIso(alert.raisedAt),
    unread: alert.id > reader.readThrough,
  }));
  return toPage(rows);
};

export async function countUnreadAlerts(db: Database, caller: MemberCaller): Promise<number> {
  const reader = await readerOf(db, caller);
  // So that most who open the app need no query of their own.
  if (!may(caller, 'shifts.review') && (reader.latestId ?? '') <= reader.readThrough) return 0;
  return (
    await newestAlertIds(
      db,
      { ...caller, ...reader },
      { after: reader.readThrough, limit: MAX_UNREAD_COUNT },
    )
  ).length;
}

async function readerOf(db: Database, { companyId, memberId }: MemberCaller): Promise<Reader> {
  const { throughAlertId, ...reader } = found(
    await readReader(db, { companyId, memberIds: [memberId] }),
  );
  return { ...reader, readThrough: throughAlertId ?? '' };
}
