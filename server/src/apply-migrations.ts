import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/mysql2';
import { migrate } from 'drizzle-orm/mysql2/migrator';
import type { RowDataPacket } from 'mysql2/promise';
import { patientConnection, type Database } from './db';

// The same path from src/ and from the bundle in dist/.
const migrationsFolder = fileURLToPath(new URL('../migrations', import.meta.url));
const WAIT_SECONDS = 600;

/** Servers that start together take turns, and all but the first find nothing to do. */
export async function applyMigrations(db: Database): Promise<void> {
  const connection = await patientConnection(db);
  try {
    const [[turn]] = await connection.query<RowDataPacket[]>(
      "select get_lock(left(concat('migrate:', database()), 64), ?) as taken",
      [WAIT_SECONDS],
    );
    if (!turn?.taken) throw new Error('Another server is still migrating this database.');
    await migrate(drizzle(connection), { migrationsFolder });
  } finally {
    // Closing the connection frees the lock.
    connection.destroy();
  }
}
