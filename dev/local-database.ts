import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { explainStartFailure, openDatabase } from '@attendance/server';

const LOCAL_MYSQL = 'mysql://root@127.0.0.1:3306/';

export interface ThrowAwayDatabase {
  url: string;
  drop(): Promise<void>;
}

/** `DATABASE_URL` from the environment or `.env`, or else a MySQL on this machine. */
export function configuredDatabaseUrl(): URL {
  if (existsSync('.env')) process.loadEnvFile('.env');
  const url = process.env.DATABASE_URL || LOCAL_MYSQL;
  if (!url.startsWith('mysql://') || !URL.canParse(url))
    throw new Error('Set DATABASE_URL to mysql://user:password@host:port/database.');
  const password = process.env.DATABASE_PASSWORD;
  return Object.assign(new URL(url), password && { password: encodeURIComponent(password) });
}

async function runOnServer(statement: string, database: string): Promise<void> {
  try {
    const pool = openDatabase(urlOf('')).$client;
    await pool.query(statement, [database]).finally(() => pool.end().catch(() => undefined));
  } catch (error) {
    throw new Error(explainStartFailure(error));
  }
}

function urlOf(database: string): string {
  return Object.assign(configuredDatabaseUrl(), { pathname: `/${database}` }).href;
}

/** Returns its address. */
export async function ensureDatabase(name: string): Promise<string> {
  await runOnServer('create database if not exists ??', name);
  return urlOf(name);
}

export async function createThrowAwayDatabase(): Promise<ThrowAwayDatabase> {
  const name = `attendance_test_${randomBytes(6).toString('hex')}`;
  return {
    url: await ensureDatabase(name),
    drop: () => runOnServer('drop database if exists ??', name),
  };
}
