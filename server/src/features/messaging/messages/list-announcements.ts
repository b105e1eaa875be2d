import type { Announcement } from '@attendance/contract';
import { and, desc, eq, getTableColumns, lt, ne, notExists, sql, type SQL } from 'drizzle-orm';
import {
  announcementReads,
  announcements,
  matching,
  members,
  type Queryable,
  type Slots,
} from '#db';
import type { MemberCaller, MemberKey } from '../../../callers';
import type { UseCase } from '../../../feature';
import { ROWS_FOR_A_PAGE, toPage } from '../../../lib/page';
import { isAuthorOf, presentAuthorship } from './authorship';

export const listAnnouncements: UseCase<'listAnnouncements'> = async (
  { db },
  { caller, query: { cursor } },
) => toPage(await findAnnouncements(db, caller, cursor ? lt(announcements.id, cursor) : undefined));

export function isUnreadBy(
  db: Queryable,
  { companyId, memberId }: MemberKey | Slots<keyof MemberKey>,
): SQL {
  const mark = db
    .select({ readAt: announcementReads.readAt })
    .from(announcementReads)
    .where(matching(announcementReads, { companyId, memberId, announcementId: announcements.id }));
  return sql`(${ne(announcements.authorId, memberId)} and ${notExists(mark)})`;
}

export async function findAnnouncements(
  db: Queryable,
  caller: MemberCaller,
  which: SQL | undefined,
): Promise<Announcement[]> {
  const rows = await db
    .select({
      ...getTableColumns(announcements),
      authorName: members.displayName,
      unread: isUnreadBy(db, caller).mapWith(Boolean),
    })
    .from(announcements)
    .leftJoin(members, isAuthorOf(announcements))
    .where(and(eq(announcements.companyId, caller.companyId), which))
    .orderBy(desc(announcements.id))
    .limit(ROWS_FOR_A_PAGE);
  return rows.map((row) => ({
    ...row,
    ...presentAuthorship(row),
    readCount: caller.role === 'manager' ? row.readCount : null,
  }));
}
