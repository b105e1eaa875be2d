import type { Pool, PoolConnection } from 'mysql2/promise';
import { drizzleOn, type Database } from '../db';
import { onceEach } from '../lib/once-each';
import { Lane } from './lane';
import { waitForUrgent } from './paced';

/** With one for each transaction that the gate lets in, this leaves punches at least 4 of the 16. */
const QUERIES_AT_ONCE = 4;

/** Taking in so many, or making the next so many, lasts longer than a turn. */
const MANY_ROWS = 100;

const queriesOf = onceEach(() => new Lane(QUERIES_AT_ONCE));

/** One piece of gated work, as its database sees it. */
export interface Ration {
  owner: string;
  /** Throws where the work should go no further. */
  checkIn(): void;
  onCommit(): void;
  onRecords(count: number): void;
}

type Query = (...args: unknown[]) => Promise<[unknown, unknown]>;

/**
 * The same database, with a share of its connections. All long work reads or writes in batches, so
 * this is also where it is stopped and where its progress is counted, without its knowing.
 */
export function rationDatabase({ $client: pool }: Database, ration: Ration): Database {
  async function ask(
    client: Pool | PoolConnection,
    args: unknown[],
    how: 'query' | 'execute' = 'query',
  ): ReturnType<Query> {
    ration.checkIn();
    const result = await (client[how] as Query)(...args);
    const [rows] = result as [{ length?: number; affectedRows?: number }, unknown];
    ration.onRecords(rows.length ?? rows.affectedRows ?? 0);
    // Not after a transaction's reads: a lock makes many while it holds the members who would punch.
    const handled = client === pool ? rows.length : rows.affectedRows;
    if (Number(handled) >= MANY_ROWS) await waitForUrgent();
    return result;
  }

  async function getConnection(): Promise<PoolConnection> {
    ration.checkIn();
    const connection = await pool.getConnection();
    return Object.assign(Object.create(connection), {
      query: (...args: unknown[]) => ask(connection, args),
      execute: (...args: unknown[]) => ask(connection, args, 'execute'),
      async commit() {
        ration.checkIn();
        await connection.commit();
        ration.onCommit();
      },
    });
  }

  const query: Query = (...args) => queriesOf(pool).run(ration, () => ask(pool, args));
  return drizzleOn<Pool>(Object.assign(Object.create(pool), { query, getConnection }));
}
