import { once } from 'node:events';
import { createServer } from 'node:http';
import { createServer as createHttp2Server } from 'node:http2';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export const SILENCE = Symbol('no answer');
export const HANG_UP = Symbol('the connection is cut');

/**
 * A server on loopback for one test, and a `route` that leads every address to it.
 * `answer` gives `{ status, headers?, body? }`, SILENCE or HANG_UP.
 */
export async function startLoopbackPushService(answer, { http2 }) {
  const requests = [];
  const sockets = [];
  const hangUp = () => sockets.forEach((socket) => socket.destroy());

  const server = (http2 ? createHttp2Server : createServer)(async (incoming, response) => {
    const url = decodeURIComponent(incoming.url.slice(1));
    const request = { url, headers: incoming.headers, body: await buffer(incoming) };
    requests.push(request);
    const reply = answer(request);
    if (reply === SILENCE) return;
    if (reply === HANG_UP) return hangUp();
    response
      .writeHead(reply.status, { 'content-type': 'application/json', ...reply.headers })
      .end(reply.body && JSON.stringify(reply.body));
  });
  server.on('connection', (socket) => sockets.push(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    hangUp();
    server.close();
  });

  const { port } = server.address();
  return { requests, route: (url) => `http://127.0.0.1:${port}/${encodeURIComponent(url)}` };
}
