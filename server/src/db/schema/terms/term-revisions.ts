import { index, mysqlTable } from 'drizzle-orm/mysql-core';
import { id, keyedBy, keyword, revision } from '../columns';

export type TermSubject =
  'rates' | 'pay_rules' | 'holidays' | 'hours' | 'balances' | `day:${string}`;

/** The revisions of what is edited as one record but is not one row. With no row here, it is 0. */
export const termRevisions = mysqlTable(
  'term_revisions',
  {
    companyId: id().notNull(),
    subject: keyword().$type<TermSubject>().notNull(),
    /** A member, or the company. */
    ownerId: id().notNull(),
    revision: revision(),
  },
  (table) => [
    keyedBy(table.companyId, table.subject, table.ownerId),
    index('by_owner').on(table.companyId, table.ownerId),
  ],
);
