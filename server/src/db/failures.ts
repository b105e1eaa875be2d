import { DrizzleQueryError } from 'drizzle-orm';

interface DriverError extends Error {
  code?: string;
  errno?: number;
  fatal?: boolean;
}

const PASSING_FAULTS = new Set([
  'ER_LOCK_DEADLOCK',
  'ER_LOCK_WAIT_TIMEOUT',
  'ER_QUERY_INTERRUPTED',
  'ER_SERVER_SHUTDOWN',
]);

const OUT_OF_CONNECTIONS = new Set([
  'ER_CON_COUNT_ERROR',
  'ER_TOO_MANY_USER_CONNECTIONS',
  'ER_USER_LIMIT_REACHED',
]);

const TAKES_NO_WRITES = new Set([
  // Read-only: the server, the transaction, the storage engine.
  1290, 1792, 1836,
  // Group Replication: the group did not take a commit, or this member has left it.
  3100, 3101, 3796, 3797, 3798,
]);

// mysql2 has no code for these two.
const MARIADB_CONNECTION_KILLED = 1927;
const POOL_QUEUE_FULL = 'Queue limit reached.';

export function driverErrorOf(error: unknown): DriverError | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof Error ? cause : undefined;
}

export function isDeadlock(error: unknown): boolean {
  return driverErrorOf(error)?.code === 'ER_LOCK_DEADLOCK';
}

export function isDuplicateKey(error: unknown): boolean {
  return driverErrorOf(error)?.code === 'ER_DUP_ENTRY';
}

export function isOutOfConnections(error: unknown): boolean {
  return OUT_OF_CONNECTIONS.has(driverErrorOf(error)?.code ?? '');
}

/** Such a connection must be dropped, since a new one may lead to the server that took over. */
export function takesNoWrites(error: unknown): boolean {
  return TAKES_NO_WRITES.has(driverErrorOf(error)?.errno ?? 0);
}

/** The request was sound, and may succeed if it is sent again later. */
export function isDatabaseAway(error: unknown): boolean {
  const { fatal = false, code = '', errno, message } = driverErrorOf(error) ?? {};
  return (
    fatal ||
    PASSING_FAULTS.has(code) ||
    isOutOfConnections(error) ||
    takesNoWrites(error) ||
    errno === MARIADB_CONNECTION_KILLED ||
    message === POOL_QUEUE_FULL
  );
}
