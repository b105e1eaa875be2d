import { randomBytes } from 'node:crypto';
import { explainStartFailure, openDatabase } from '@attendance/server';
import { configuredDatabaseUrl } from './database-url';

export interface ThrowAwayDatabase {
  url: string;
  drop(): Promise<void>;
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
