import type { AlertDetails, AlertKind } from '@attendance/contract';
import { boolean, index, mysqlTable } from 'drizzle-orm/mysql-core';
import { id, instant, json, keyedBy, keyword } from '../columns';

export const alerts = mysqlTable(
  'alerts',
  {
    companyId: id().notNull(),
    id: id().notNull(),
    kind: keyword().$type<AlertKind>().notNull(),
    /** Whom it is about. */
    memberId: id().notNull(),
    shiftId: id(),
    /** When its cause happened, which for a late punch is well before it was raised. */
    at: instant().notNull(),
    raisedAt: instant().notNull(),
    details: json().$type<AlertDetails>().notNull(),
    forManagers: boolean().notNull(),
    /** The team whose supervisors were told in the managers' place. */
    teamId: id(),
  },
  (table) => [
    keyedBy(table.companyId, table.id),
    index('by_member').on(table.companyId, table.memberId, table.id),
    index('for_managers').on(table.companyId, table.forManagers, table.id),
    index('by_team').on(table.companyId, table.forManagers, table.teamId, table.id),
  ],
);

export type AlertRow = typeof alerts.$inferSelect;

export const alertReads = mysqlTable(
  'alert_reads',
  { companyId: id().notNull(), memberId: id().notNull(), throughAlertId: id().notNull() },
  (table) => [keyedBy(table.companyId, table.memberId)],
);
