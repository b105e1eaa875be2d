import type { AuditSubject, AuditVerb } from '@attendance/contract';
import { index, mysqlTable, tinyint } from 'drizzle-orm/mysql-core';
import { id, instant, json, keyedBy, keyword } from '../columns';

/** A side is null where the record did not exist. */
export type BeforeAndAfter = Record<'before' | 'after', Record<string, unknown> | null>;

/** Rows are only ever added. Erasure empties `personal`, and nothing else. */
export const auditEntries = mysqlTable(
  'audit_entries',
  {
    companyId: id().notNull(),
    at: instant().notNull(),
    id: id().notNull(),
    /** A member: for an API key, its maker. Null for the server. */
    actorId: id(),
    apiKeyId: id(),
    subject: keyword().$type<AuditSubject>().notNull(),
    verb: keyword().$type<AuditVerb>().notNull(),
    /** Whom it is about. */
    memberId: id(),
    recordId: id(),
    /** Of the three columns that follow. */
    format: tinyint().notNull().default(1),
    values: json().$type<BeforeAndAfter>().notNull(),
    /** The values that name the member, or are free text about them. */
    personal: json().$type<BeforeAndAfter>(),
    /** What the teams, jobs, zones and patterns among the values were called then, by id. */
    names: json().$type<Record<string, string>>(),
  },
  (table) => [
    keyedBy(table.companyId, table.at, table.id),
    index('by_member').on(table.companyId, table.memberId, table.at, table.id),
    index('by_actor').on(table.companyId, table.actorId, table.at, table.id),
  ],
);

export type AuditRow = typeof auditEntries.$inferSelect;
