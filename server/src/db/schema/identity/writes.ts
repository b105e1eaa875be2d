import { index, mysqlTable } from 'drizzle-orm/mysql-core';
import { digest, id, instant, keyedBy } from '../columns';

/** Which writes have been made, so that a repeat has no effect. */
export const writes = mysqlTable(
  'writes',
  {
    userId: id().notNull(),
    /** A hash of the route, its path's values and the id that the caller chose. */
    key: digest().notNull(),
    /** The record that it made, if any. */
    recordId: id(),
    /** Null for one that made a record, which is never forgotten. */
    expiresAt: instant(),
  },
  (table) => [keyedBy(table.userId, table.key), index('by_expiry').on(table.expiresAt)],
);
