import type { MemberStatus, Role } from '@attendance/contract';
import type { LocalDate } from '@attendance/domain/calendar';
import { sql } from 'drizzle-orm';
import { boolean, index, mysqlTable, tinyint, unique } from 'drizzle-orm/mysql-core';
import { id, instant, json, keyedBy, keyword, localDate, revision, unicode } from '../columns';

export const members = mysqlTable(
  'members',
  {
    companyId: id().notNull(),
    id: id().notNull(),
    /** Null for someone with no account. */
    userId: id(),
    displayName: unicode({ length: 80 }).notNull(),
    /** A manager set or imported the name, so it no longer follows the account's. */
    isNamedByManager: boolean().notNull().default(false),
    /** As a manager entered it, for offering the row to that account. */
    email: unicode({ length: 254 }),
    /** When that account asked for the row, while a manager has yet to confirm it. */
    claimedAt: instant(),
    /** The row that this one became part of. It stays only because locked figures may name it. */
    linkedTo: id(),
    /** Its account was deleted. */
    isErased: boolean().notNull().default(false),
    payrollId: unicode({ length: 64 }),
    role: keyword().$type<Role>().notNull(),
    status: keyword().$type<MemberStatus>().notNull(),
    isActive: tinyint().generatedAlwaysAs(sql`if(status = 'active', 1, null)`, { mode: 'stored' }),
    joinedAt: instant().notNull(),
    /** When its account got in, if later than that: on taking the row over, or on being restored. */
    admittedAt: instant(),
    /** Set while someone else has removed the member, and not when they left. */
    removedAt: instant(),
    /** Set where a night kept whole carries the member's last locked day past midnight. */
    lockedUntil: instant(),
    revision: revision(),
    hiredOn: localDate(),
    /** Their last day of employment. */
    leftOn: localDate(),
    /** Those before the spell that `hiredOn` begins, oldest first. */
    earlierSpells: json().$type<{ hiredOn: LocalDate | null; leftOn: LocalDate }[]>(),
    /** When their leaving was last recorded. Its day stands in for a `leftOn` that is not set. */
    inactiveSince: instant(),
    /** Set where nobody removed them, so that undoing the cause lets them back in. */
    inactiveBecause: keyword().$type<'last_day_passed' | 'company_deleted'>(),
    /** When to mail them that the company was deleted or restored. */
    noticeDueAt: instant(),
    /** As last set. `employments` has the times at which it held. */
    worksShifts: boolean().notNull().default(true),
    worksShiftsFrom: localDate(),
    /** Oldest first. Before the first they are on the payroll. */
    payrollChanges: json().$type<{ from: LocalDate; onPayroll: boolean }[]>(),
    teamId: id(),
    /** A manager has asked for the alerts that go to supervisors too. */
    followsAllTeams: boolean().notNull().default(false),
  },
  (table) => [
    keyedBy(table.companyId, table.id),
    unique('one_active_membership').on(table.userId, table.isActive),
    index('by_email').on(table.email),
    index('by_team').on(table.companyId, table.teamId),
    index('by_last_day').on(table.leftOn, table.isActive),
    index('by_notice').on(table.noticeDueAt),
  ],
);

export type MemberRow = typeof members.$inferSelect;

/** When each member was active and worked shifts. Within their spells, they are then due and in reports. */
export const employments = mysqlTable(
  'employments',
  {
    companyId: id().notNull(),
    memberId: id().notNull(),
    startAt: instant().notNull(),
    endAt: instant(),
  },
  (table) => [keyedBy(table.companyId, table.memberId, table.startAt)],
);
