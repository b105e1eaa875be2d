import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, type Registry } from 'prom-client';

/** On a port of its own, so that no proxy rule is needed to keep it from the public. */
export async function serveMetrics(
  metrics: Registry,
  address: { host: string; port: number },
): Promise<FastifyInstance> {
  collectDefaultMetrics({ register: metrics });
  const http = Fastify({ forceCloseConnections: true });
  http.get('/metrics', async (_, reply) =>
    reply.type(metrics.contentType).send(await metrics.metrics()),
  );
  await http.listen(address);
  return http;
}
