import type { CoverKind } from '@attendance/contract';
import type { Block } from '@attendance/domain/schedules';
import { boolean, index, mysqlTable } from 'drizzle-orm/mysql-core';
import { id, instant, json, keyedBy, keyword, localDate, revision } from '../columns';
import { requestColumns } from '../messaging/request-columns';

/** Rows change only while the company's row is locked. */
export const openShifts = mysqlTable(
  'open_shifts',
  {
    companyId: id().notNull(),
    id: id().notNull(),
    date: localDate().notNull(),
    block: json().$type<Block>().notNull(),
    /** Null where anyone may take it. */
    teamId: id(),
    needsApproval: boolean().notNull(),
    status: keyword().$type<'draft' | 'offered' | 'taken'>().notNull(),
    /** Until it is `taken`, they have it only for as long as their draft does. */
    takerId: id(),
    /** The claim that holds it until that is decided. */
    claimId: id(),
    /** Whose leave uncovered it. They keep the block, which is what their leave counts. */
    absenteeId: id(),
    /** When their block starts, which stays if the shift's hours are changed. */
    absentFrom: keyword(),
    revision: revision(),
  },
  (table) => [keyedBy(table.companyId, table.id), index('by_date').on(table.companyId, table.date)],
);

export type OpenShiftRow = typeof openShifts.$inferSelect;

/** Swaps and claims, with their blocks as they were when asked for. They too change only under the company's lock. */
export const coverRequests = mysqlTable(
  'cover_requests',
  {
    ...requestColumns(),
    kind: keyword().$type<CoverKind>().notNull(),
    date: localDate().notNull(),
    blocks: json().$type<Block[]>().notNull(),
    openShiftId: id(),
    withMemberId: id(),
    withDate: localDate(),
    withBlocks: json().$type<Block[]>(),
    /** Until then a swap waits for the colleague. A claim has it from the start. */
    acceptedAt: instant(),
  },
  (table) => [
    keyedBy(table.companyId, table.id),
    index('by_asker').on(table.companyId, table.memberId, table.id),
    index('by_colleague').on(table.companyId, table.withMemberId, table.id),
    index('by_status').on(table.status, table.companyId),
  ],
);

export type CoverRequestRow = typeof coverRequests.$inferSelect;
