import { index, mysqlTable } from 'drizzle-orm/mysql-core';
import { id, keyedBy, revision, unicode } from '../columns';

export const teams = mysqlTable(
  'teams',
  {
    companyId: id().notNull(),
    id: id().notNull(),
    name: unicode({ length: 80 }).notNull(),
    revision: revision(),
  },
  (table) => [keyedBy(table.companyId, table.id)],
);

export type TeamRow = typeof teams.$inferSelect;

/** Only an active supervisor has rows here. */
export const teamSupervisors = mysqlTable(
  'team_supervisors',
  { companyId: id().notNull(), memberId: id().notNull(), teamId: id().notNull() },
  (table) => [
    keyedBy(table.companyId, table.memberId, table.teamId),
    index('by_team').on(table.companyId, table.teamId),
  ],
);
