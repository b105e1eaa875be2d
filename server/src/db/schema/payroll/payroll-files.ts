import type { PayrollLayout } from '@attendance/domain/payroll';
import { mysqlTable } from 'drizzle-orm/mysql-core';
import { ascii, id, json, keyedBy, keyword, revision, unicode } from '../columns';

export const payrollSettings = mysqlTable('payroll_settings', {
  companyId: id().primaryKey(),
  layout: keyword().$type<PayrollLayout>(),
  companyCode: ascii({ length: 3 }),
  consultantNo: ascii({ length: 7 }),
  clientNo: ascii({ length: 5 }),
  /** The payroll program's code for each pay code. */
  codes: json().$type<Record<string, string>>().notNull(),
  revision: revision(),
});

/** A member's name in two parts, where those were imported or corrected. */
export const payrollNames = mysqlTable(
  'payroll_names',
  {
    companyId: id().notNull(),
    memberId: id().notNull(),
    firstName: unicode({ length: 80 }).notNull(),
    lastName: unicode({ length: 80 }).notNull(),
  },
  (table) => [keyedBy(table.companyId, table.memberId)],
);
