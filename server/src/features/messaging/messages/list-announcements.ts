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
  type Column,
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

type ReaderKey = MemberKey | Record<keyof MemberKey, Column>;

/** It is to everyone, or to a team that they are in or supervise. */
function isAddressedTo(db: Queryable, { companyId, memberId }: ReaderKey): SQL | undefined {
  const { teamId } = announcements;
  return or(
    isNull(teamId),
    inArray(
      teamId,
      db
        .select({ id: members.teamId })
        .from(members)
        .where(matching(members, { companyId, id: memberId })),
    ),
    inArray(
      teamId,
      db
        .select({ id: teamSupervisors.teamId })
        .from(teamSupervisors)
        .where(matching(teamSupervisors, { companyId, memberId })),
    ),
  );
}

export function isUnreadBy(db: Queryable, reader: ReaderKey): SQL {
  const { companyId, memberId } = reader;
  const mark = db
    .select({ readAt: announcementReads.readAt })
    .from(announcementReads)
    .where(matching(announcementReads, { companyId, memberId, announcementId: announcements.id }));
  // What was published before they came is there to read, but is no news.
  const joiner = alias(members, 'joiner');
  const since = db
    .select({ at: sql`coalesce(${joiner.admittedAt}, ${joiner.joinedAt})` })
    .from(joiner)
    .where(and(eq(joiner.companyId, companyId), eq(joiner.id, memberId)));
  return sql`(${gte(announcements.createdAt, since)} and ${ne(announcements.authorId, memberId)} and ${isAddressedTo(db, reader)} and ${notExists(mark)})`;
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
      unread: isUnreadBy(db, caller).mapWith(Boolean),
    })
    .from(announcements)
    .leftJoin(members, isAuthorOf(announcements))
    .where(
      and(
        eq(announcements.companyId, caller.companyId),
        mayAnnounce ? undefined : isAddressedTo(db, caller),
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
