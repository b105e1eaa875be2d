import type { ShiftRequest } from '@attendance/contract';
import type { ShiftEdge } from '@attendance/domain/corrections';
import { index, int, mysqlTable, unique } from 'drizzle-orm/mysql-core';
import { ascii, id, instant, keyedBy, keyword, unicode } from '../columns';

/** Rows change only while their member's row is locked. */
export const shiftRequests = mysqlTable(
  'shift_requests',
  {
    companyId: id().notNull(),
    id: id().notNull(),
    memberId: id().notNull(),
    /** Names the punch that it is about, which is asked about only once. */
    clientKey: ascii({ length: 64 }),
    kind: keyword().$type<ShiftRequest['kind']>().notNull(),
    status: keyword().$type<ShiftRequest['status']>().notNull(),
    shiftId: id(),
    /** The earliest time that it bears on. */
    at: instant().notNull(),
    startAt: instant(),
    endAt: instant(),
    punchEdge: keyword().$type<ShiftEdge>(),
    punchAt: instant(),
    /** The kiosk's. */
    zoneId: id(),
    /** For the shift that it would add. */
    jobId: id(),
    reason: unicode({ length: 500 }),
    createdAt: instant().notNull(),
    decidedAt: instant(),
    deciderId: id(),
    note: unicode({ length: 500 }),
    /** The entry of the shift's history that granted it. */
    shiftRevision: int(),
  },
  (table) => [
    keyedBy(table.companyId, table.id),
    unique('once').on(table.companyId, table.clientKey, table.memberId),
    index('by_member').on(table.companyId, table.memberId, table.id),
    index('by_status').on(table.companyId, table.status, table.at),
    index('by_shift').on(table.companyId, table.shiftId),
  ],
);

export type RequestRow = typeof shiftRequests.$inferSelect;
