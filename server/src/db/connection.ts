import type { Socket } from 'node:net';
import { SECOND } from '@attendance/domain/calendar';
import { drizzle, type MySql2Database } from 'drizzle-orm/mysql2';
import { createPool, type Pool, type PoolConnection } from 'mysql2/promise';
import { Fault } from '../fault';
import { isLoopback } from '../lib/is-loopback';
import { makeDoWithOpenConnections } from './make-do';

export type Database = MySql2Database & { $client: Pool };
export type Transaction = MySql2Database & { $client: PoolConnection };
export type Queryable = Database | Transaction;

// Each is shorter than the app's 10 seconds, so that a caller hears 503 rather than nothing.
const CONNECT_LIMIT = 3 * SECOND;
export const LOCK_WAIT_SECONDS = 4;
const SILENCE_LIMIT = 8 * SECOND;

const socketOf = (connection: object): Socket => (connection as { stream: Socket }).stream;

/** A `password` takes the place of any in the address, and needs no encoding. */
export function openDatabase(url: string, password?: string): Database {
  const pool = createPool({
    uri: url,
    password,
    // MySQL 8 takes a password only over TLS or under its public key, which is safe to ask for
    // where nobody can stand in between.
    allowPublicKeyRetrieval: isLoopback(new URL(url).hostname),
    connectionLimit: 16,
    queueLimit: 5000,
    connectTimeout: CONNECT_LIMIT,
    // It would capture a stack for every query, to be used only by those that fail.
    trace: false,
  });

  let open = 0;
  makeDoWithOpenConnections(pool.pool, () => open);
  pool.pool.on('connection', (connection) => {
    open++;
    socketOf(connection).once('close', () => open--);
    const dropOnFailure = (error: Error | null): void => {
      if (error) socketOf(connection).destroy(error);
    };
    // A read made after taking a lock must see what the lock's last holder wrote.
    connection.query('set session transaction isolation level read committed', dropOnFailure);
    connection.query(`set session innodb_lock_wait_timeout = ${LOCK_WAIT_SECONDS}`, dropOnFailure);
    connection.query(`set session group_concat_max_len = ${2 ** 26}`, dropOnFailure);
    socketOf(connection).on('timeout', () => dropOnFailure(new Fault('MySQL stopped answering')));
  });
  // drizzle passes on no time limit for a query, and a network that drops packets closes nothing.
  pool.pool.on('acquire', (connection) => socketOf(connection).setTimeout(SILENCE_LIMIT));
  pool.pool.on('release', (connection) => socketOf(connection).setTimeout(0));

  return drizzleOn(pool);
}

export function drizzleOn<Client extends Pool | PoolConnection>(
  client: Client,
): MySql2Database & { $client: Client } {
  return Object.assign(drizzle(client, { casing: 'snake_case' }), { $client: client });
}

/** A connection whose statements may take as long as they need. */
export async function patientConnection(db: Database): Promise<PoolConnection> {
  const patient = await db.$client.getConnection();
  socketOf(patient.connection).setTimeout(0);
  return patient;
}
