import {
  and,
  eq,
  getTableColumns,
  type Column,
  type SQL,
  type SQLWrapper,
  type Table,
} from 'drizzle-orm';

/** The rows whose columns have these values, and that meet any further conditions. An undefined value matches none. */
export function matching<Rows extends Table>(
  table: Rows,
  values: {
    [Key in keyof Rows['$inferSelect']]?: NonNullable<Rows['$inferSelect'][Key]> | SQLWrapper;
  },
  ...conditions: (SQL | undefined)[]
): SQL | undefined {
  const columns = getTableColumns(table);
  const equalities = Object.entries(values).map(([key, value]) =>
    eq(columns[key] as Column, value),
  );
  return and(...equalities, ...conditions);
}
