import { once } from 'node:events';
import { createServer } from 'node:net';
import { explainStartFailure } from '@attendance/server';
import { ensureDatabase } from './local-database';
import { readDevSettings } from './settings';

// This runs before the watcher, which would answer a failure by waiting for an edit.
try {
  const { database, host, port } = readDevSettings();
  await ensureDatabase(database);
  const listener = createServer().listen(port, host);
  await once(listener, 'listening');
  listener.close();
} catch (error) {
  console.error(explainStartFailure(error));
  process.exitCode = 1;
}
