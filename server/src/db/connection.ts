import { drizzle, type MySql2Database } from 'drizzle-orm/mysql2';
import { createPool, type Pool } from 'mysql2/promise';

export type Database = MySql2Database & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Queryable = Database | Transaction;

const LOCK_WAIT_SECONDS = 4;

export function openDatabase(url: string): Database {
  // `trace` would capture a stack for every query, to be used only by those that fail.
  const pool = createPool({ uri: url, connectionLimit: 16, connectTimeout: 3000, trace: false });
  pool.pool.on('connection', (connection) => {
    const dropOnFailure = (error: Error | null): void => {
      if (error) connection.destroy();
    };
    // A read made after taking a lock must see what the lock's last holder wrote.
    connection.query('set session transaction isolation level read committed', dropOnFailure);
    connection.query(`set session innodb_lock_wait_timeout = ${LOCK_WAIT_SECONDS}`, dropOnFailure);
  });
  return drizzle(pool, { casing: 'snake_case' });
}
