import { existsSync } from 'node:fs';

const LOCAL_MYSQL = 'mysql://root@127.0.0.1:3306/';

/** `DATABASE_URL` from the environment or `.env`, or else a MySQL on this machine. */
export function configuredDatabaseUrl(): URL {
  if (existsSync('.env')) process.loadEnvFile('.env');
  const url = process.env.DATABASE_URL || LOCAL_MYSQL;
  if (!url.startsWith('mysql://') || !URL.canParse(url))
    throw new Error('Set DATABASE_URL to mysql://user:password@host:port/database.');
  const password = process.env.DATABASE_PASSWORD;
  return Object.assign(new URL(url), password && { password: encodeURIComponent(password) });
}
