import type { Company } from '@attendance/contract';
import type { DatedPayCycle } from '@attendance/domain/calendar';
import { bigint, boolean, mysqlTable, tinyint } from 'drizzle-orm/mysql-core';
import {
  ascii,
  digest,
  id,
  instant,
  json,
  keyword,
  localDate,
  revision,
  unicode,
} from '../columns';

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
  /** Oldest first. Before the first, and with none, pay periods are calendar months. */
  payCycles: json().$type<DatedPayCycle[]>(),
  approvals: keyword().$type<Company['approvals']>().notNull().default('off'),
  asksConfirmation: boolean().notNull().default(false),
  /** The last day of the latest period that employees were asked to confirm. */
  confirmationAskedThrough: localDate(),
  /** Another after each change of the terms that all its people share. See `stampSharedTerms`. */
  termsStamp: bigint({ mode: 'number' }).notNull().default(0),
});

export type CompanyRow = typeof companies.$inferSelect;
