import type { PunchKind, PunchMethod, PunchRefusal } from '@attendance/domain/punches';
import { index, int, mysqlTable, unique } from 'drizzle-orm/mysql-core';
import { ascii, id, instant, keyedBy, keyword } from '../columns';

/** Each punch as it came, whatever has become of its shift since. It never holds a position. */
export const punches = mysqlTable(
  'punches',
  {
    companyId: id().notNull(),
    memberId: id().notNull(),
    id: id().notNull(),
    /** The sender's own id for it. Without one, a repeat cannot be told from a new punch. */
    clientId: ascii({ length: 36 }),
    /** Both may be null in a refusal from before they were kept. */
    kind: keyword().$type<PunchKind>(),
    method: keyword().$type<PunchMethod>(),
    /** The kiosk that took it. */
    displayId: id(),
    happenedAt: instant().notNull(),
    arrivedAt: instant().notNull(),
    /** A `flagged` punch counted, and left its shift up for review. */
    verdict: keyword().$type<'accepted' | 'flagged' | 'pin_wrong' | PunchRefusal>().notNull(),
    /** Together, the entry that it made in its shift's history. */
    shiftId: id(),
    shiftRevision: int(),
    /** Null unless it is a refusal for a manager to look at, or a check-out that its owner has confirmed. */
    review: keyword().$type<'open' | 'closed' | 'confirmed'>(),
  },
  (table) => [
    keyedBy(table.companyId, table.memberId, table.id),
    unique('once').on(table.companyId, table.clientId, table.memberId),
    index('by_review').on(table.companyId, table.review, table.memberId),
  ],
);

export type NewPunchRow = typeof punches.$inferInsert;
