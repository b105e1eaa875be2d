import { boolean, double, mysqlTable, smallint } from 'drizzle-orm/mysql-core';
import { id, keyedBy, revision, unicode } from '../columns';

export const zones = mysqlTable(
  'zones',
  {
    companyId: id().notNull(),
    id: id().notNull(),
    name: unicode({ length: 80 }).notNull(),
    lat: double().notNull(),
    lng: double().notNull(),
    radiusM: smallint().notNull(),
    archived: boolean().notNull().default(false),
    revision: revision(),
  },
  (table) => [keyedBy(table.companyId, table.id)],
);

export type ZoneRow = typeof zones.$inferSelect;
