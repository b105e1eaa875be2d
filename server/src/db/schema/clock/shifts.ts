import {
  SHIFT_FLAGS,
  type ActorKind,
  type EndMethod,
  type ShiftAction,
  type ShiftFlag,
  type StartMethod,
} from '@attendance/domain/shifts';
import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  index,
  int,
  mysqlTable,
  tinyint,
  unique,
} from 'drizzle-orm/mysql-core';
import { id, instant, keyedBy, keyword, unicode } from '../columns';

const flagBits = customType<{ data: ShiftFlag[]; driverData: number }>({
  dataType: () => 'int',
  toDriver: (flags) => flags.reduce((bits, flag) => bits | (1 << SHIFT_FLAGS.indexOf(flag)), 0),
  fromDriver: (bits) => SHIFT_FLAGS.filter((_, position) => bits & (1 << position)),
});

const shiftState = () => ({
  startAt: instant().notNull(),
  endAt: instant(),
  startMethod: keyword().$type<StartMethod>().notNull(),
  endMethod: keyword().$type<EndMethod>(),
  flags: flagBits().notNull(),
  jobId: id(),
});

export const shifts = mysqlTable(
  'shifts',
  {
    companyId: id().notNull(),
    memberId: id().notNull(),
    id: id().notNull(),
    zoneId: id(),
    ...shiftState(),
    needsReview: boolean().notNull(),
    voided: boolean().notNull(),
    /** How many entries its history has. */
    revision: int().notNull(),
    isOpen: tinyint().generatedAlwaysAs(sql`if(end_at is null and voided = 0, 1, null)`, {
      mode: 'stored',
    }),
  },
  (table) => [
    // Rows lie in this order on disk, so a person's month is one short read however long their history.
    keyedBy(table.companyId, table.memberId, table.startAt, table.id),
    unique('by_id').on(table.companyId, table.id),
    unique('one_open_shift').on(table.companyId, table.isOpen, table.memberId),
    index('by_start').on(table.companyId, table.startAt),
    index('by_review').on(table.companyId, table.needsReview),
  ],
);

export type ShiftRow = Omit<typeof shifts.$inferSelect, 'isOpen'>;

/** A shift as each change left it. What it was before is the entry with the previous revision. */
export const shiftHistory = mysqlTable(
  'shift_history',
  {
    companyId: id().notNull(),
    memberId: id().notNull(),
    shiftId: id().notNull(),
    revision: int().notNull(),
    recordedAt: instant().notNull(),
    action: keyword().$type<ShiftAction>().notNull(),
    actorKind: keyword().$type<ActorKind>().notNull(),
    /** A member or a display; null for the server. */
    actorId: id(),
    reason: unicode({ length: 500 }),
    ...shiftState(),
  },
  (table) => [keyedBy(table.companyId, table.memberId, table.shiftId, table.revision)],
);

export type HistoryRow = typeof shiftHistory.$inferSelect;

export const presencePings = mysqlTable(
  'presence_pings',
  {
    companyId: id().notNull(),
    shiftId: id().notNull(),
    insideZone: boolean().notNull(),
    at: instant().notNull(),
  },
  (table) => [keyedBy(table.companyId, table.shiftId)],
);
