import { MAX_UNREAD_COUNT, type Language } from '@attendance/contract';
import { toIso } from '@attendance/domain/calendar';
import { and, desc, eq, gt, lt, notInArray } from 'drizzle-orm';
import {
  alertReads,
  alerts,
  matching,
  members,
  prepared,
  users,
  type Database,
  type Slots,
} from '#db';
import type { MemberCaller, MemberKey } from '../../../callers';
import type { UseCase } from '../../../feature';
import { ROWS_FOR_A_PAGE, toPage } from '../../../lib/page';
import { found } from '../../../refusal';
import { OWN_DOINGS } from './audiences';
import { readAlerts } from './read-alerts';
import { renderAlert } from './render-alert';

interface Reader {
  language: Language;
  readThrough: string;
}

const readReader = prepared((db, { companyId, memberId }: Slots<keyof MemberKey>) =>
  db
    .select({ language: users.language, throughAlertId: alertReads.throughAlertId })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .leftJoin(alertReads, matching(alertReads, { companyId, memberId }))
    .where(matching(members, { companyId, id: memberId })),
);

/** Those of the member named, or else those for managers. */
const readNewest = prepared(
  (
    db,
    {
      companyId,
      memberId,
      before,
      after,
      limit,
    }: Slots<'companyId' | 'limit', 'memberId' | 'before' | 'after'>,
  ) =>
    db
      .select({ id: alerts.id })
      .from(alerts, { forceIndex: memberId ? 'by_member' : 'for_managers' })
      .where(
        and(
          eq(alerts.companyId, companyId),
          memberId
            ? and(eq(alerts.memberId, memberId), notInArray(alerts.kind, [...OWN_DOINGS]))
            : eq(alerts.forManagers, true),
          before && lt(alerts.id, before),
          after && gt(alerts.id, after),
        ),
      )
      .orderBy(desc(alerts.id))
      .limit(limit),
);

export const listAlerts: UseCase<'listAlerts'> = async ({ db }, { caller, query }) => {
  const reader = await readerOf(db, caller);
  const ids = await newestIds(db, caller, { before: query.cursor, limit: ROWS_FOR_A_PAGE });
  const rows = (await readAlerts(db, [caller.companyId], ids)).reverse().map((alert) => ({
    ...alert,
    ...renderAlert(alert, query.language ?? reader.language, alert.memberId === caller.memberId),
    at: toIso(alert.at),
    raisedAt: toIso(alert.raisedAt),
    unread: alert.id > reader.readThrough,
  }));
  return toPage(rows);
};

export async function countUnreadAlerts(db: Database, caller: MemberCaller): Promise<number> {
  const reader = await readerOf(db, caller);
  return (await newestIds(db, caller, { after: reader.readThrough, limit: MAX_UNREAD_COUNT }))
    .length;
}

async function readerOf(db: Database, { companyId, memberId }: MemberCaller): Promise<Reader> {
  const { language, throughAlertId } = found(await readReader(db, { companyId, memberId }));
  return { language, readThrough: throughAlertId ?? '' };
}

/** Each source is a short read of one index. Joined by OR, they would scan the company's history. */
async function newestIds(
  db: Database,
  { companyId, memberId, role }: MemberCaller,
  within: { before?: string; after?: string; limit: number },
): Promise<string[]> {
  const sources = await Promise.all([
    readNewest(db, { companyId, memberId, ...within }),
    role === 'manager' ? readNewest(db, { companyId, ...within }) : [],
  ]);
  return [...new Set(sources.flat().map(({ id }) => id))].sort().slice(-within.limit);
}
