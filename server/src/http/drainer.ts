import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const SWEEP_MS = 100;

/** Gives what closes the server: it waits for the requests that are under way, and for nothing else. */
export function drainer(http: FastifyInstance): () => Promise<void> {
  const sockets = new Set<Socket>();
  http.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  function sweep(): void {
    // One that was busy when closing began would otherwise be kept alive for a minute.
    http.server.closeIdleConnections();
    // Browsers connect ahead of need, and Node 20 waits for ever on one that has sent nothing.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  return async () => {
    const sweeping = setInterval(sweep, SWEEP_MS);
    await http.close().finally(() => clearInterval(sweeping));
  };
}
