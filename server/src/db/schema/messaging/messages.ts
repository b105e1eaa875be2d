import type { IssueStatus } from '@attendance/contract';
import { index, int, mysqlTable } from 'drizzle-orm/mysql-core';
import { id, instant, keyedBy, keyword, revision, unicode } from '../columns';

const message = (bodyLength: number) => ({
  companyId: id().notNull(),
  id: id().notNull(),
  /** A member. */
  authorId: id().notNull(),
  title: unicode({ length: 80 }).notNull(),
  body: unicode({ length: bodyLength }).notNull(),
  createdAt: instant().notNull(),
});

export const announcements = mysqlTable(
  'announcements',
  {
    ...message(4000),
    /** Kept here so that a page of announcements need not count thousands of marks for each. */
    readCount: int().notNull().default(0),
    /** Null for one to the whole company. */
    teamId: id(),
  },
  (table) => [keyedBy(table.companyId, table.id)],
);

export const announcementReads = mysqlTable(
  'announcement_reads',
  {
    companyId: id().notNull(),
    memberId: id().notNull(),
    announcementId: id().notNull(),
    readAt: instant().notNull(),
  },
  (table) => [
    keyedBy(table.companyId, table.memberId, table.announcementId),
    index('by_announcement').on(table.companyId, table.announcementId),
  ],
);

export const issues = mysqlTable(
  'issues',
  {
    ...message(1000),
    status: keyword().$type<IssueStatus>().notNull(),
    updatedAt: instant().notNull(),
    revision: revision(),
  },
  (table) => [
    keyedBy(table.companyId, table.id),
    index('by_author').on(table.companyId, table.authorId, table.id),
    index('by_status').on(table.companyId, table.status, table.id),
  ],
);
