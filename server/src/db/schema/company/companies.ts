import type { Company } from '@attendance/contract';
import { boolean, mysqlTable, tinyint } from 'drizzle-orm/mysql-core';
import { ascii, digest, id, instant, keyword, localDate, revision, unicode } from '../columns';

export const companies = mysqlTable('companies', {
  id: id().primaryKey(),
  name: unicode({ length: 80 }).notNull(),
  timeZone: ascii({ length: 64 }).notNull(),
  currency: ascii({ length: 3 }).notNull(),
  /** Null until a manager asks for one. */
  inviteCode: ascii({ length: 6 }).unique('by_invite_code'),
  inviteExpiresAt: instant(),
  qrMode: keyword().$type<Company['qrMode']>().notNull(),
  qrSecret: digest().notNull(),
  staticQrToken: digest().notNull(),
  allowQrWithoutLocation: boolean().notNull().default(false),
  allowBreaks: boolean().notNull().default(false),
  lockedThrough: localDate(),
  createdAt: instant().notNull(),
  revision: revision(),
  /** Set while it is closed, and can still be restored. */
  deletedAt: instant(),
  /** How long leavers' personal details are kept. Null is for ever. */
  retentionYears: tinyint(),
  retentionSetAt: instant(),
});

export type CompanyRow = typeof companies.$inferSelect;
