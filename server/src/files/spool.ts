import { randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline, Readable } from 'node:stream';
import { pipeline as pipeThrough } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';

const MAX_BYTES_IN_MEMORY = 32 * 1024;

/** Bytes that wait to be read, once. Destroy `packed` to be rid of them unread. */
export interface Spool {
  size: number;
  /** As gzip. */
  packed: Readable;
  packedSize: number;
}

type Parts = AsyncIterable<string | Uint8Array> | Iterable<string | Uint8Array>;

/** Takes in all the parts, so that their size is known and nobody has to wait for a slow peer. */
export async function spool(parts: Parts): Promise<Spool> {
  const sizes = { size: 0, packedSize: 0 };
  const held: Buffer[] = [];
  let file: FileHandle | undefined;

  async function* counted(): AsyncGenerator<string | Uint8Array> {
    for await (const part of parts) {
      sizes.size += Buffer.byteLength(part);
      yield part;
    }
  }
  async function keep(chunks: AsyncIterable<Buffer>): Promise<void> {
    for await (const chunk of chunks) {
      sizes.packedSize += chunk.length;
      held.push(chunk);
      if (sizes.packedSize <= MAX_BYTES_IN_MEMORY) continue;
      file ??= await openNameless();
      await file.appendFile(Buffer.concat(held.splice(0)));
    }
  }

  try {
    await pipeThrough(counted, createGzip({ level: 1, chunkSize: 64 * 1024 }), keep);
  } catch (error) {
    await file?.close();
    throw error;
  }
  const packed = file?.createReadStream({ start: 0 }) ?? Readable.from(held, { objectMode: false });
  return { ...sizes, packed };
}

export function unpack({ packed }: Spool): Readable {
  // Its reader hears of a failure from the stream itself.
  return pipeline(packed, createGunzip({ chunkSize: 64 * 1024 }), () => {});
}

/** Wages must not be left on the disk, even by a process that is killed. */
async function openNameless(): Promise<FileHandle> {
  const path = join(tmpdir(), `attendance-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  await unlink(path);
  return file;
}
