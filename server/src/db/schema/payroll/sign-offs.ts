import type { SignOff, SignOffKind } from '@attendance/domain/timesheets';
import { index, mysqlTable } from 'drizzle-orm/mysql-core';
import { id, instant, json, keyedBy, keyword, localDate } from '../columns';

/** An approval or a confirmation of some of one person's days. Where two cover a day, the later counts. */
export const signOffs = mysqlTable(
  'sign_offs',
  {
    companyId: id().notNull(),
    from: localDate().notNull(),
    id: id().notNull(),
    to: localDate().notNull(),
    memberId: id().notNull(),
    kind: keyword().$type<SignOffKind>().notNull(),
    signerId: id().notNull(),
    at: instant().notNull(),
    stamps: json().$type<SignOff['stamps']>().notNull(),
  },
  (table) => [
    keyedBy(table.companyId, table.from, table.id),
    index('by_member').on(table.companyId, table.memberId, table.from),
  ],
);

export type SignOffRow = typeof signOffs.$inferSelect;
