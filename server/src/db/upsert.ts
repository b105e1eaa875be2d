import { sql, type SQL } from 'drizzle-orm';
import type { MySqlTable } from 'drizzle-orm/mysql-core';

/** For `onDuplicateKeyUpdate`: these columns take the offered row's values. MariaDB has no row alias. */
export function overwriting<Table extends MySqlTable>(
  table: Table,
  ...columns: (keyof Table['$inferInsert'] & keyof Table)[]
): { set: Record<string, SQL> } {
  return {
    set: Object.fromEntries(columns.map((column) => [column, sql`values(${table[column]})`])),
  };
}
