import { MAX_UNREAD_COUNT, may } from '@attendance/contract';
import { and, eq } from 'drizzle-orm';
import { announcements, issues, matching, prepared, type Slots } from '#db';
import type { MemberKey } from '../../../callers';
import type { UseCase } from '../../../feature';
import { countUnreadAlerts } from '../alerts';
import { isUnreadBy } from './list-announcements';

const readUnreadAnnouncements = prepared((db, reader: Slots<keyof MemberKey>) =>
  db
    .select({ id: announcements.id })
    .from(announcements)
    .where(and(eq(announcements.companyId, reader.companyId), isUnreadBy(db, reader)))
    .limit(MAX_UNREAD_COUNT),
);

const readOpenIssues = prepared((db, { companyId }: Slots<'companyId'>) =>
  db
    .select({ id: issues.id })
    .from(issues)
    .where(matching(issues, { companyId, status: 'open' }))
    .limit(MAX_UNREAD_COUNT),
);

export const getUnreadCounts: UseCase<'getUnreadCounts'> = async ({ db }, { caller }) => {
  const { companyId, memberId } = caller;
  return {
    announcements: (await readUnreadAnnouncements(db, { companyId, memberId })).length,
    alerts: await countUnreadAlerts(db, caller),
    issues: may(caller, 'messages.manage') ? (await readOpenIssues(db, { companyId })).length : 0,
  };
};
