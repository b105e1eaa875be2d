import { connect, type ClientHttp2Session, type ClientHttp2Stream } from 'node:http2';
import { text } from 'node:stream/consumers';
import { SECOND } from '@attendance/domain/calendar';
import { Fault } from '../../fault';

/** How push services are reached. */
export interface Transport {
  /** Where a request for this address goes. */
  route: (url: string) => string;
  timeLimitMs: number;
}

export const DIRECT: Transport = { route: (url) => url, timeLimitMs: 10 * SECOND };

type Post = (url: string, headers: Record<string, string>, body: string) => Promise<Response>;

/** A `fetch` that gives up in time and follows no redirect. */
export function fetchThrough({ route, timeLimitMs }: Transport): typeof fetch {
  return (resource, request) =>
    fetch(route(new Request(resource).url), {
      ...request,
      redirect: 'manual',
      signal: AbortSignal.timeout(timeLimitMs),
    });
}

/** Posts to one host over a single lasting HTTP/2 connection, which `fetch` cannot do. */
export function http2PostThrough({ route, timeLimitMs }: Transport): Post {
  let current: ClientHttp2Session | undefined;

  function sessionWith(origin: string): ClientHttp2Session {
    if (current && !current.closed && !current.destroyed) return current;
    // APNs allows one stream until it has seen a good token, and then raises the limit.
    current = connect(origin, { peerMaxConcurrentStreams: 1 });
    // A connection's error also reaches each of its requests, which is where it is reported.
    current.on('error', () => undefined).unref();
    return current;
  }

  return async (url, headers, body) => {
    const { origin, pathname } = new URL(route(url));
    const session = sessionWith(origin);
    const signal = AbortSignal.timeout(timeLimitMs);
    try {
      const stream = session.request(
        { ':method': 'POST', ':path': pathname, ...headers },
        { signal },
      );
      return await readResponse(stream.end(body));
    } catch (error) {
      // A connection that has gone quiet never says so, and would swallow every later push.
      session.destroy();
      throw error;
    }
  };
}

async function readResponse(stream: ClientHttp2Stream): Promise<Response> {
  let head: ResponseInit | undefined;
  stream.once('response', ({ ':status': status, 'retry-after': retryAfter = '' }) => {
    head = { status, headers: { 'retry-after': retryAfter } };
  });
  const body = await text(stream);
  if (!head) throw new Fault('The connection closed without an answer');
  return new Response(body, head);
}
