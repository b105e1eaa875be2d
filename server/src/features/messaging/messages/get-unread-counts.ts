import { MAX_UNREAD_COUNT, may, type Reply } from '@attendance/contract';
import { and, count, eq, sql } from 'drizzle-orm';
import {
  announcements,
  issues,
  matching,
  memberRead,
  ofMembers,
  prepared,
  type Database,
  type MemberSlots,
  type Slots,
} from '#db';
import type { MemberCaller } from '../../../callers';
import type { UseCase } from '../../../feature';
import { found } from '../../../refusal';
import { countUnreadAlerts, readingColumnsOf } from '../alerts';
import { isUnreadByReader, readers } from './list-announcements';

const readReader = memberRead((db, which: MemberSlots) => {
  const reader = { companyId: readers.companyId, memberId: readers.id };
  const unread = db
    .select({ count: count() })
    .from(announcements)
    .where(and(eq(announcements.companyId, reader.companyId), isUnreadByReader(db)));
  return db
    .select({
      memberId: reader.memberId,
      unreadAnnouncements: sql<number>`${unread}`,
      ...readingColumnsOf(db, readers),
    })
    .from(readers)
    .where(ofMembers(which, reader));
});

const readOpenIssues = prepared((db, { companyId }: Slots<'companyId'>) =>
  db
    .select({ id: issues.id })
    .from(issues)
    .where(matching(issues, { companyId, status: 'open' }))
    .limit(MAX_UNREAD_COUNT),
);

export const getUnreadCounts: UseCase<'getUnreadCounts'> = ({ db }, { caller }) =>
  readUnreadCounts(db, caller);

export async function readUnreadCounts(
  db: Database,
  caller: MemberCaller,
): Promise<Reply<'getUnreadCounts'>> {
  const { companyId, memberId } = caller;
  const reader = found(await readReader(db, { companyId, memberIds: [memberId] }));
  const [alerts, open] = await Promise.all([
    countUnreadAlerts(db, caller, reader),
    may(caller, 'messages.manage') ? readOpenIssues(db, { companyId }) : [],
  ]);
  return {
    announcements: Math.min(reader.unreadAnnouncements, MAX_UNREAD_COUNT),
    alerts,
    issues: open.length,
  };
}
