import { fileURLToPath } from 'node:url';
import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';
import type { PoolConnection, RowDataPacket } from 'mysql2/promise';
import { driverErrorOf, patientConnection, type Database } from './db';

// The same path from src/ and from the bundle in dist/.
const migrationsFolder = fileURLToPath(new URL('../migrations', import.meta.url));
const WAIT_SECONDS = 600;

const BOOKKEEPING = [
  '__drizzle_migrations (id serial primary key, hash text not null, created_at bigint)',
  'migration_progress (migration bigint primary key, done int not null, failed bool not null)',
];

/** How MySQL refuses a change of schema that it has made already. */
const ALREADY_MADE = new Set([
  'ER_BAD_FIELD_ERROR',
  'ER_BAD_TABLE_ERROR',
  'ER_CANT_DROP_FIELD_OR_KEY',
  'ER_DUP_FIELDNAME',
  'ER_DUP_KEYNAME',
  'ER_MULTIPLE_PRI_KEY',
  'ER_NO_SUCH_TABLE',
  'ER_TABLE_EXISTS_ERROR',
]);

/** Servers that start together take turns, and all but the first find nothing to do. */
export async function applyMigrations(db: Database): Promise<void> {
  const connection = await patientConnection(db);
  try {
    const [[turn]] = await connection.query<RowDataPacket[]>(
      "select get_lock(left(concat('migrate:', database()), 64), ?) as taken",
      [WAIT_SECONDS],
    );
    if (!turn?.taken) throw new Error('Another server is still migrating this database.');

    for (const table of BOOKKEEPING) await connection.query(`create table if not exists ${table}`);
    const [applied] = await connection.query<RowDataPacket[]>('select * from __drizzle_migrations');
    for (const migration of readMigrationFiles({ migrationsFolder })) {
      if (!applied.some((row) => row.created_at === migration.folderMillis))
        await resume(connection, migration);
    }
  } finally {
    // Closing the connection frees the lock.
    connection.destroy();
  }
}

/**
 * Runs the statements that an earlier start did not finish. A change of rows commits with the count
 * of those that are done. A change of schema commits by itself, so after a kill the first uncounted
 * one may have been made.
 */
async function resume(
  connection: PoolConnection,
  { sql: statements, hash, folderMillis: migration }: MigrationMeta,
): Promise<void> {
  const [[earlier]] = await connection.query<RowDataPacket[]>(
    'select done, failed from migration_progress where migration = ?',
    [migration],
  );
  const first: number = earlier?.done ?? 0;
  const wasKilled = earlier !== undefined && !earlier.failed;
  const note = (done: number, failed = false): Promise<unknown> =>
    connection.query('replace into migration_progress values (?)', [[migration, done, failed]]);

  await note(first);
  for (const [index, statement] of [...statements.entries()].slice(first)) {
    await connection.query('begin');
    try {
      await connection.query(statement);
    } catch (error) {
      if (!wasKilled || index > first || !ALREADY_MADE.has(driverErrorOf(error)?.code ?? '')) {
        await connection.query('rollback');
        await note(index, true);
        throw error;
      }
    }
    await note(index + 1);
    await connection.query('commit');
  }
  await connection.query('insert into __drizzle_migrations (hash, created_at) values (?, ?)', [
    hash,
    migration,
  ]);
}
