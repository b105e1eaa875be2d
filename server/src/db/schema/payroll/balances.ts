import type { Parts } from '@attendance/domain/leave';
import { decimal, mysqlTable } from 'drizzle-orm/mysql-core';
import { id, json, keyedBy, localDate, unicode } from '../columns';

export const balanceSettings = mysqlTable(
  'balance_settings',
  {
    companyId: id().notNull(),
    memberId: id().notNull(),
    typeId: id().notNull(),
    on: localDate().notNull(),
    balance: decimal({ precision: 9, scale: 2, mode: 'number' }).notNull(),
    reason: unicode({ length: 500 }),
    /** The adjustment that paid the balance out. Removing that removes this. */
    adjustmentId: id(),
  },
  (table) => [keyedBy(table.companyId, table.memberId, table.typeId, table.on)],
);

export type BalanceSettingRow = typeof balanceSettings.$inferSelect;

/**
 * A cache of balances at the end of each locked month, and of each lock. One counts only while its
 * date is locked and its `basis`, a digest of the terms that it came from, still matches them.
 */
export const lockedBalances = mysqlTable(
  'locked_balances',
  {
    companyId: id().notNull(),
    date: localDate().notNull(),
    memberId: id().notNull(),
    byType: json().$type<Record<string, { balance: Parts; basis: string }>>().notNull(),
  },
  (table) => [keyedBy(table.companyId, table.date, table.memberId)],
);
