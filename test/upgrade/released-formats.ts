import { readFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { createConnection } from 'mysql2/promise';
import { createThrowAwayDatabase } from '../../dev/local-database';

export const MIGRATIONS = readMigrationFiles({ migrationsFolder: 'server/migrations' });

function readFormat(version) {
  const read = (name) =>
    JSON.parse(readFileSync(`${import.meta.dirname}/format-${version}/${name}.json`, 'utf8'));
  const rows = read('rows');
  const applied = rows.flatMap(([table, row]) => (table === '__drizzle_migrations' ? row : []));
  return { version, rows, applied, answers: read('answers'), devices: read('devices') };
}

/** Each was written by `record.ts` on the commit that released it, and is never edited. 1 is 4f28832. */
export const RELEASED_FORMATS = [1].map(readFormat);

/** A database as that release left it. */
export async function restoreDatabase({ rows, applied }) {
  const database = await createThrowAwayDatabase();
  const connection = await createConnection({ uri: database.url, allowPublicKeyRetrieval: true });
  await connection.query(
    'create table __drizzle_migrations (id serial primary key, hash text not null, created_at bigint)',
  );
  for (const statement of MIGRATIONS.slice(0, applied.length).flatMap(({ sql }) => sql))
    await connection.query(statement);
  await connection.beginTransaction();
  for (const [table, row] of rows)
    await connection.query('insert into ?? (??) values (?)', [
      table,
      Object.keys(row),
      Object.values(row),
    ]);
  await connection.commit();
  await connection.end();
  return database;
}
