import type { PushPlatform, ReminderKind } from '@attendance/contract';
import { boolean, index, int, mysqlTable, tinyint } from 'drizzle-orm/mysql-core';
import type { PushService } from '../../../ports/push-services';
import { ascii, digest, id, instant, json, keyedBy, keyword } from '../columns';

/** A sign-in has at most one token, and a token belongs to one sign-in. */
export const pushDevices = mysqlTable(
  'push_devices',
  {
    sessionHash: digest().primaryKey(),
    userId: id().notNull(),
    platform: keyword().$type<PushPlatform>().notNull(),
    service: keyword().$type<PushService>().notNull(),
    token: ascii({ length: 4096 }).notNull(),
    /** A token is too long for a key. */
    tokenHash: digest().notNull().unique('by_token'),
  },
  (table) => [index('by_user').on(table.userId)],
);

export type PushTopic = 'alert' | 'announcement' | 'issueReported' | 'issueUpdated' | ReminderKind;

/** `messaging/pushes/audiences.ts` says who is in each. */
type PushAudience = 'member' | 'manager' | 'other_managers' | 'other_supervisors' | 'other_members';

/**
 * The outbox. A push begins as one row for its whole audience, and a job turns that into a row for
 * each device. Its words are made only as it is sent, so it holds no name or text.
 */
export const pushes = mysqlTable(
  'pushes',
  {
    companyId: id().notNull(),
    id: id().notNull(),
    topic: keyword().$type<PushTopic>().notNull(),
    /** Alerts, an announcement, an issue or members, by the topic: the first few of them. */
    subjectIds: json().$type<string[]>().notNull(),
    subjectCount: int().notNull(),
    audience: keyword().$type<PushAudience>().notNull(),
    /** The one who gets it, or else the one who is left out. */
    memberId: id(),
    /** Pushes of a company that share it may be sent as one. */
    groupKey: ascii({ length: 64 }),
    /** Null, like `sessionHash`, until the push has a device. */
    service: keyword().$type<PushService>(),
    sessionHash: digest(),
    attempts: tinyint().notNull().default(0),
    /** Zero at first, so that a push is due at once whatever each server's clock says. */
    dueAt: instant().notNull().default(0),
    expiresAt: instant().notNull(),
    /** The team whose supervisors, or whose members, it is for. */
    teamId: id(),
    /** A push to a whole company is addressed in parts, of which this member ended the last. */
    addressedThrough: id(),
  },
  (table) => [
    keyedBy(table.companyId, table.id),
    index('by_due').on(table.service, table.companyId, table.dueAt, table.id),
  ],
);

export type PushRow = typeof pushes.$inferSelect;

/** A reminder with no row here is on. */
export const reminderChoices = mysqlTable(
  'reminder_choices',
  {
    userId: id().notNull(),
    kind: keyword().$type<ReminderKind>().notNull(),
    isOn: boolean().notNull(),
  },
  (table) => [keyedBy(table.userId, table.kind)],
);

export const reminderRounds = mysqlTable('reminder_rounds', {
  companyId: id().primaryKey(),
  /** Every reminder that fell due up to this time has been dealt with. */
  doneThrough: instant().notNull(),
  nextAt: instant().notNull(),
});
