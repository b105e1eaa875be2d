import { openDatabase } from '@attendance/server';
import { createThrowAwayDatabase, ensureDatabase } from '../../dev/local-database';

const BOOKKEEPING = ['__drizzle_migrations', 'migration_progress'];
const taken = new Set<string>();

/** Truncating also resets a table's statistics, so queries are planned as in a new database. */
async function empty(url: string) {
  const pool = openDatabase(url).$client;
  const [tables] = await pool.query({ sql: 'show tables', rowsAsArray: true });
  for (const table of (tables as string[][]).flat()) {
    if (BOOKKEEPING.includes(table)) continue;
    const [rows] = await pool.query('select 1 from ?? limit 1', [table]);
    if ((rows as unknown[]).length > 0) await pool.query('truncate table ??', [table]);
  }
  await pool.end();
}

/**
 * A database with no rows, for the caller alone. Migrating one takes seconds, so under
 * `keep-databases.ts` a worker uses its own again. Anywhere else it is new, and dropped.
 */
export async function takeEmptyDatabase() {
  const { KEPT_DATABASES, VITEST_POOL_ID } = process.env;
  if (!KEPT_DATABASES) {
    const { url, drop } = await createThrowAwayDatabase();
    return { url, release: drop };
  }

  let name = `${KEPT_DATABASES}_${VITEST_POOL_ID}`;
  while (taken.has(name)) name += 'x';
  taken.add(name);
  const url = await ensureDatabase(name);
  await empty(url);
  return { url, release: async () => void taken.delete(name) };
}
