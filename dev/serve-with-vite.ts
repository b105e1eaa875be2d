import type { Server } from '@attendance/server';
import { createServer } from 'vite';
import { reactNativeInBrowser } from '../app/vite.shared.mts';

/** Serves the app from its source, on the API's own port, and reloads the page on each edit. */
export async function serveWithVite({ http }: Server): Promise<void> {
  const vite = await createServer({
    ...reactNativeInBrowser,
    configFile: false,
    root: `${import.meta.dirname}/browser`,
    publicDir: '../../app/web/public',
    logLevel: 'error',
    server: { middlewareMode: true, ws: { server: http.server } },
  });
  http.get('/app/*', (request, reply) => {
    reply.hijack();
    vite.middlewares(request.raw, reply.raw, () => reply.raw.writeHead(404).end());
  });
}
