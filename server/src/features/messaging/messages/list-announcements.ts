import { may, type Announcement } from '@attendance/contract';
import {
  and,
  desc,
  eq,
  getTableColumns,
  gte,
  inArray,
  isNull,
  lt,
  ne,
  notExists,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/mysql-core';
import {
  announcementReads,
  announcements,
  matching,
  members,
  teamSupervisors,
  type Queryable,
} from '#db';
import type { MemberCaller, MemberKey } from '../../../callers';
import type { UseCase } from '../../../feature';
import { ROWS_FOR_A_PAGE, toPage } from '../../../lib/page';
import { assertTeams } from '../../company/teams';
import { isAuthorOf, presentAuthorship } from './authorship';

export const listAnnouncements: UseCase<'listAnnouncements'> = async (
  { db },
  { caller, query: { cursor, teamId } },
) => {
  await assertTeams(db, caller.companyId, [teamId]);
  const which = and(
    cursor ? lt(announcements.id, cursor) : undefined,
    teamId ? eq(announcements.teamId, teamId) : undefined,
  );
  return toPage(await findAnnouncements(db, caller, which));
};

/** The member whose announcements a query is about. */
export const readers = alias(members, 'reader');

const reader = { companyId: readers.companyId, memberId: readers.id };

export const isReader = ({ companyId, memberId }: MemberKey): SQL | undefined =>
  and(eq(reader.companyId, companyId), eq(reader.memberId, memberId));

/** It is to everyone, or to a team that they are in or supervise. */
function isAddressedToReader(db: Queryable): SQL | undefined {
  const { teamId } = announcements;
  const supervised = db
    .select({ id: teamSupervisors.teamId })
    .from(teamSupervisors)
    .where(matching(teamSupervisors, reader));
  // With `=`, it would be neither true nor false for a reader who is in no team.
  return or(isNull(teamId), sql`${teamId} <=> ${readers.teamId}`, inArray(teamId, supervised));
}

export function isUnreadByReader(db: Queryable): SQL {
  const mark = db
    .select({ readAt: announcementReads.readAt })
    .from(announcementReads)
    .where(matching(announcementReads, { ...reader, announcementId: announcements.id }));
  // What was published before they came is there to read, but is no news.
  const since = sql`coalesce(${readers.admittedAt}, ${readers.joinedAt})`;
  return sql`(${gte(announcements.createdAt, since)} and ${ne(announcements.authorId, readers.id)} and ${isAddressedToReader(db)} and ${notExists(mark)})`;
}

export async function findAnnouncements(
  db: Queryable,
  caller: MemberCaller,
  which: SQL | undefined,
): Promise<Announcement[]> {
  const mayAnnounce = may(caller, 'messages.manage');
  const rows = await db
    .select({
      ...getTableColumns(announcements),
      authorName: members.displayName,
      unread: isUnreadByReader(db).mapWith(Boolean),
    })
    .from(announcements)
    .innerJoin(readers, isReader(caller))
    .leftJoin(members, isAuthorOf(announcements))
    .where(
      and(
        eq(announcements.companyId, caller.companyId),
        mayAnnounce ? undefined : isAddressedToReader(db),
        which,
      ),
    )
    .orderBy(desc(announcements.id))
    .limit(ROWS_FOR_A_PAGE);
  return rows.map((row) => ({
    ...row,
    ...presentAuthorship(row),
    readCount: mayAnnounce ? row.readCount : null,
  }));
}
