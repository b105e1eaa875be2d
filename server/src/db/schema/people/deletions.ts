import { mysqlTable } from 'drizzle-orm/mysql-core';
import { id, instant } from '../columns';

/** Companies that are gone, but may still have rows in other tables. */
export const deletedCompanies = mysqlTable('deleted_companies', {
  id: id().primaryKey(),
  deletedAt: instant().notNull(),
});
