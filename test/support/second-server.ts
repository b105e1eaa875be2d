import { onTestFinished } from 'vitest';
import { startTestServer, type TestServer } from './test-server';

/** Stands for another process until the test ends: the same database, clock and phones, with its own caches and connections. */
export async function secondServer({ databaseUrl, clock, push }: TestServer) {
  const second = await startTestServer({ databaseUrl, clock, services: { push } });
  onTestFinished(() => second.close());
  return second;
}
