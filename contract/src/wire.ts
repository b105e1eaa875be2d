import type { DownloadedFile } from './api';
import { FILE_SIZE_HEADER, WRITE_ID_HEADER } from './headers';
import { hasIdInBody, type Route } from './route';

export interface HttpRequest {
  method: Route['method'];
  /** With its query string. */
  path: string;
  headers: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
}

export interface AnyInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  writeId?: string;
  revision?: number;
}

/** How a call travels, for every client: the app, the tests and the benchmarks. */
export function toHttpRequest(route: Route, input: AnyInput = {}, token?: string): HttpRequest {
  const { params = {}, writeId, revision } = input;
  const id = hasIdInBody(route) ? writeId : undefined;
  const query = route.body ? (input.query ?? {}) : { revision, ...input.query };
  const isMarked = route.body && (id ?? revision) !== undefined;
  const body = isMarked ? { id, revision, ...(input.body as object) } : input.body;
  const pathname = route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const search = Object.entries(query)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  const request: HttpRequest = {
    method: route.method,
    path: search ? `${pathname}?${search}` : pathname,
    headers: token ? { authorization: `Bearer ${token}` } : {},
  };
  if (writeId && !id) request.headers[WRITE_ID_HEADER] = writeId;
  if (body !== undefined) {
    request.headers['content-type'] = route.upload
      ? 'application/octet-stream'
      : 'application/json';
    request.body = route.upload ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body);
  }
  return request;
}

/** The reply in a successful response. */
export async function readReply(route: Route, response: Response): Promise<unknown> {
  if (route.reply) return response.json();
  if (!route.download) return undefined;
  const bytes = new Uint8Array(await response.arrayBuffer());
  if (bytes.length < Number(response.headers.get(FILE_SIZE_HEADER)))
    throw new Error('The file was cut short');
  return {
    name:
      /filename="(.+)"/.exec(response.headers.get('content-disposition') ?? '')?.[1] ?? 'download',
    mediaType: response.headers.get('content-type') ?? route.download,
    bytes,
  } satisfies DownloadedFile;
}
