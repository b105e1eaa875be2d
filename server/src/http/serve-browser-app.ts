import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../refusal';

export async function serveBrowserApp(http: FastifyInstance, directory: string): Promise<void> {
  await http.register(
    async (app) => {
      await app.register(fastifyStatic, { root: directory, preCompressed: true });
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
