import type { Language } from '@attendance/contract';
import { bigint, boolean, index, int, mysqlTable, tinyint } from 'drizzle-orm/mysql-core';
import { ascii, digest, id, instant, keyword, unicode } from '../columns';

export const users = mysqlTable('users', {
  id: id().primaryKey(),
  email: unicode({ length: 254 }).notNull().unique(),
  displayName: unicode({ length: 80 }).notNull(),
  language: keyword().$type<Language>().notNull(),
  locationConsent: boolean().notNull().default(false),
  consentChangedAt: instant(),
  createdAt: instant().notNull(),
});

export const sessions = mysqlTable(
  'sessions',
  { tokenHash: digest().primaryKey(), userId: id().notNull(), expiresAt: instant().notNull() },
  (table) => [index('by_user').on(table.userId), index('by_expiry').on(table.expiresAt)],
);

/** One row. A change in its count tells every server process to forget its cached sessions. */
export const sessionRevocations = mysqlTable('session_revocations', {
  id: tinyint().primaryKey(),
  count: bigint({ mode: 'number' }).notNull(),
});

export const signInCodes = mysqlTable('sign_in_codes', {
  addressHash: digest().primaryKey(),
  codeHash: digest().notNull(),
  triesLeft: tinyint().notNull(),
  expiresAt: instant().notNull(),
});

export const rateLimits = mysqlTable('rate_limits', {
  key: ascii({ length: 128 }).primaryKey(),
  spent: int().notNull(),
  resetsAt: instant().notNull(),
});
