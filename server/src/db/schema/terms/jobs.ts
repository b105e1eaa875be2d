import { boolean, decimal, mysqlTable } from 'drizzle-orm/mysql-core';
import { id, keyedBy, localDate, revision, unicode } from '../columns';

export const jobs = mysqlTable(
  'jobs',
  {
    companyId: id().notNull(),
    id: id().notNull(),
    name: unicode({ length: 80 }).notNull(),
    archived: boolean().notNull().default(false),
    revision: revision(),
  },
  (table) => [keyedBy(table.companyId, table.id)],
);

export type JobRow = typeof jobs.$inferSelect;

export const jobRates = mysqlTable(
  'job_rates',
  {
    companyId: id().notNull(),
    memberId: id().notNull(),
    jobId: id().notNull(),
    from: localDate().notNull(),
    hourlyRate: decimal({ precision: 14, scale: 4 }).notNull(),
  },
  (table) => [keyedBy(table.companyId, table.memberId, table.jobId, table.from)],
);
