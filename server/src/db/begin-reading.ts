import { inBackground } from '../lib/in-background';
import { drizzleOn, type Database, type Queryable } from './connection';

/**
 * For reads that a transaction will wait for. Begin it only once this has resolved: they then have their
 * connection, and it cannot take the last one from them. Asking first is not enough, since those whom
 * a full MySQL turns away rejoin the pool's queue in any order.
 */
export async function beginReading<Result>(
  db: Database,
  read: (db: Queryable) => Promise<Result>,
): Promise<{ result: Promise<Result> }> {
  const connection = await db.$client.getConnection();
  const run = async (): Promise<Result> => read(drizzleOn(connection));
  return { result: inBackground(run().finally(() => connection.release())) };
}
