import { basename, dirname, extname } from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../refusal';

function contentPolicy(mapStyleUrl: string): Record<string, string[]> {
  const { protocol, host } = new URL(mapStyleUrl);
  return {
    'default-src': ["'none'"],
    'base-uri': ["'none'"],
    'form-action': ["'none'"],
    'frame-ancestors': ["'none'"],
    'script-src': ["'self'"],
    'worker-src': ["'self'"],
    'manifest-src': ["'self'"],
    'font-src': ["'self'"],
    'img-src': ["'self'", 'data:', 'blob:'],
    'connect-src': ["'self'", host ? `${protocol}//${host}` : protocol],
    // Pages for printing carry their own styles, and inherit this policy.
    'style-src': ["'self'", "'unsafe-inline'"],
  };
}

export async function serveBrowserApp(
  http: FastifyInstance,
  directory: string,
  mapStyleUrl: string,
): Promise<void> {
  await http.register(
    async (app) => {
      await app.register(helmet, {
        contentSecurityPolicy: { useDefaults: false, directives: contentPolicy(mapStyleUrl) },
      });
      await app.register(fastifyStatic, {
        root: directory,
        preCompressed: true,
        cacheControl: false,
        setHeaders(reply, path) {
          const isNamedByContent = basename(dirname(path)) === 'assets';
          reply.header(
            'cache-control',
            isNamedByContent ? 'public, max-age=31536000, immutable' : 'no-cache',
          );
        },
      });
      // Each screen has an address of its own, and all of them are the one page.
      app.setNotFoundHandler((request, reply) => {
        const [path = ''] = request.url.split('?');
        if (request.method !== 'GET' || extname(path)) throw new Refusal('not_found');
        return reply.sendFile('index.html');
      });
    },
    { prefix: '/app' },
  );
}
