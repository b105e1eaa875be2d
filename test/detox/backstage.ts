import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import type { TestServer } from '../support/test-server';
import { BACKSTAGE_PORT } from './backstage-port';

export type Backstage = Awaited<ReturnType<typeof openBackstage>>;

/** Serves the stand-ins of `entry.ts`, and passes every other request to the real server. */
export async function openBackstage(server: TestServer) {
  let heldCode = '';

  const listener = createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://localhost');
    if (pathname === '/backstage/code') return response.end(heldCode);
    if (pathname !== '/backstage/file') return server.http.routing(request, response);
    listener.emit('file', { name: searchParams.get('name'), bytes: await buffer(request) });
    return response.end();
  });
  await once(listener.listen(BACKSTAGE_PORT, '127.0.0.1'), 'listening');

  return {
    holdUpCode: (payload: string) => (heldCode = payload),
    nextFile: async () => (await once(listener, 'file'))[0],
    close: () => listener.close().closeAllConnections(),
  };
}
