import { randomBytes } from 'node:crypto';
import { createConnection } from 'mysql2/promise';
import { configuredDatabaseUrl } from '../../dev/database-url';

/**
 * Lets the workers keep their databases from file to file, and drops them after the run. It imports
 * nothing of the server, which would be compiled again while no test runs.
 */
export default function keepDatabases() {
  const prefix = `attendance_test_${randomBytes(6).toString('hex')}`;
  process.env.KEPT_DATABASES = prefix;

  return async () => {
    const { href: uri } = Object.assign(configuredDatabaseUrl(), { pathname: '/' });
    // Some tests need no MySQL, and may be run without one.
    const mysql = await createConnection({ uri, allowPublicKeyRetrieval: true }).catch(() => null);
    if (!mysql) return;
    const [rows] = await mysql.query('show databases like ?', [`${prefix}%`]);
    for (const name of rows.flatMap(Object.values)) await mysql.query('drop database ??', [name]);
    await mysql.end();
  };
}
