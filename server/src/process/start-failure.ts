import { driverErrorOf } from '../db';

const checkDatabase =
  'MySQL does not answer: start it, or set DATABASE_URL to mysql://user:password@host:port/database.';
const checkAccount =
  'MySQL refused the account: set DATABASE_URL to mysql://user:password@host:port/database, with a user who may create and use that database.';

const ADVICE: Record<string, string | undefined> = {
  ECONNREFUSED: checkDatabase,
  ETIMEDOUT: checkDatabase,
  ENOTFOUND: 'A host name is unknown: check DATABASE_URL, HOST and METRICS_HOST.',
  ER_ACCESS_DENIED_ERROR: checkAccount,
  ER_ACCESS_DENIED_NO_PASSWORD_ERROR: checkAccount,
  ER_DBACCESS_DENIED_ERROR: checkAccount,
  PUBLIC_KEY_RETRIEVAL_NOT_ALLOWED:
    'MySQL needs a safe way to take the password: end DATABASE_URL with ?ssl={"verifyIdentity":true}, or with ?allowPublicKeyRetrieval=true on a private network.',
  ER_BAD_DB_ERROR: 'The database in DATABASE_URL does not exist: create it first.',
  ER_OPTION_PREVENTS_STATEMENT: 'MySQL is read-only: set DATABASE_URL to the primary.',
  ER_TABLE_EXISTS_ERROR:
    'The database has a table that is in the way: set DATABASE_URL to a database of its own.',
  URIError: 'Percent-encode the password in DATABASE_URL, or give it as DATABASE_PASSWORD.',
  EADDRINUSE: 'A port is taken: stop the program that has it, or change PORT or METRICS_PORT.',
  EADDRNOTAVAIL:
    'This machine has no such address: set HOST, and any METRICS_HOST, to one of its own.',
};

/** One sentence that says what to do. */
export function explainStartFailure(error: unknown): string {
  const cause = driverErrorOf(error);
  return ADVICE[cause?.code ?? cause?.name ?? ''] ?? cause?.message ?? String(error);
}
