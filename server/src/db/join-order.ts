import { sql, type Column, type SQL } from 'drizzle-orm';

/**
 * As the first column of a select, makes MySQL join the tables in the order that they are written.
 * Left to choose, MariaDB may begin with every row of a table that all companies share.
 */
export function joinedInOrder(first: Column): SQL<string> {
  return sql`straight_join ${first}`;
}
