import { afterAll, beforeEach } from 'vitest';
import { startTestServer, type TestServerOptions } from './test-server';

/** A Tuesday, 09:00 in Istanbul. */
export const TUESDAY_MORNING = '2026-03-17T06:00:00.000Z';

/** One server for a test file, with a stopped clock that is put back before each test. */
export async function serverForFile(options?: TestServerOptions) {
  const server = await startTestServer(options);
  server.clock.stop();
  server.clock.set(TUESDAY_MORNING);
  beforeEach(() => server.clock.set(TUESDAY_MORNING));
  afterAll(() => server.close());
  return server;
}
