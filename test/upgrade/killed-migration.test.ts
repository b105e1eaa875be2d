import { applyMigrations, openDatabase } from '@attendance/server';
import { expect, it, onTestFinished } from 'vitest';
import { createThrowAwayDatabase } from '../../dev/local-database';
import { dumpDatabase } from '../support/database-dump';
import { MIGRATIONS, RELEASED_FORMATS, restoreDatabase } from './released-formats';

async function open(create) {
  const database = await create();
  const db = openDatabase(database.url);
  onTestFinished(() => db.$client.end().then(database.drop));
  return db;
}

async function contentsOf(db) {
  const [tables] = await db.$client.query({ sql: 'show tables', rowsAsArray: true });
  const schema = [];
  for (const [table] of tables)
    schema.push((await db.$client.query('show create table ??', [table]))[0]);
  return { schema, rows: await dumpDatabase(db) };
}

/** Starts again and again. Each start dies as soon as MySQL has run one statement more than the last. */
async function migrateDying({ $client: pool }) {
  const survived = new Set();
  const killedAfter = [];
  async function getConnection() {
    const connection = await pool.getConnection();
    const query = connection.query.bind(connection);
    let previous = '';
    connection.query = async (sql, values) => {
      const result = await query(sql, values);
      const statement = connection.format(sql, values);
      // Every `commit` reads the same, so it is known by what came before it.
      const step = previous + statement;
      previous = statement;
      if (survived.has(step)) return result;
      survived.add(step);
      killedAfter.push(statement);
      connection.destroy();
      throw new Error('Killed');
    };
    return connection;
  }

  for (;;) {
    const kills = killedAfter.length;
    try {
      await applyMigrations({ $client: { getConnection } });
      return killedAfter;
    } catch (error) {
      if (killedAfter.length === kills) throw error;
    }
  }
}

it.each([
  ['an empty database', createThrowAwayDatabase, 0],
  ...RELEASED_FORMATS.map((format) => [
    `format ${format.version}`,
    () => restoreDatabase(format),
    format.applied.length,
  ]),
])('migrates %s alike when it is killed after each statement', async (_, create, applied) => {
  const [calm, troubled] = await Promise.all([open(create), open(create)]);
  await applyMigrations(calm);
  const killedAfter = await migrateDying(troubled);

  const statements = MIGRATIONS.slice(applied).flatMap(({ sql }) => sql);
  expect(statements.filter((statement) => !killedAfter.includes(statement))).toEqual([]);
  expect(await contentsOf(troubled)).toEqual(await contentsOf(calm));
});
