import { Readable } from 'node:stream';
import { SECOND } from '@attendance/domain/calendar';
import { onceEach } from '../lib/once-each';
import { Refusal } from '../refusal';
import type { Services } from '../services';

const MAX_FILES_AT_ONCE = 4;

const filesUnderWay = onceEach(() => new Map<Readable, string>());

export async function* renderEach<Source, Part>(
  sources: AsyncIterable<Source>,
  render: (source: Source) => Part,
): AsyncGenerator<Part> {
  for await (const source of sources) yield render(source);
}

/**
 * Makes a file only as fast as it is read, and stops when its reader leaves. A failure midway cuts
 * the connection before the last chunk, which an HTTP client reports as an error.
 */
export function streamFile(
  services: Services,
  companyId: string,
  parts: AsyncIterable<string | Buffer>,
): Readable {
  const underWay = filesUnderWay(services);
  if ([...underWay.values()].filter((id) => id === companyId).length >= MAX_FILES_AT_ONCE)
    throw new Refusal('rate_limited', { retryAfterMs: 10 * SECOND });

  const file = Readable.from(parts, { objectMode: false });
  underWay.set(file, companyId);
  return file.once('close', () => underWay.delete(file));
}
