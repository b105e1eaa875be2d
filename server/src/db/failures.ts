import { DrizzleQueryError } from 'drizzle-orm';

interface DriverError extends Error {
  code?: string;
  errno?: number;
  fatal?: boolean;
}

const PASSING_FAULTS = new Set([
  'ER_CON_COUNT_ERROR',
  'ER_LOCK_DEADLOCK',
  'ER_LOCK_WAIT_TIMEOUT',
  'ER_QUERY_INTERRUPTED',
  'ER_SERVER_SHUTDOWN',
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

/** The request was sound, and may succeed if it is sent again later. */
export function isDatabaseAway(error: unknown): boolean {
  const { fatal = false, code = '', errno, message } = driverErrorOf(error) ?? {};
  return (
    fatal ||
    PASSING_FAULTS.has(code) ||
    errno === MARIADB_CONNECTION_KILLED ||
    message === POOL_QUEUE_FULL
  );
}
