const CHUNK_BYTES = 256 * 1024;

/**
 * Joins small parts, since each write to a socket or to zlib has a cost of its own. Each is encoded as
 * it comes: a text that waits keeps all the pieces that it was made of, and they outlive the young heap.
 */
export async function* inChunks(parts: AsyncIterable<string>): AsyncGenerator<Buffer> {
  const waiting: Buffer[] = [];
  let bytes = 0;
  for await (const part of parts) {
    const encoded = Buffer.from(part);
    waiting.push(encoded);
    if ((bytes += encoded.length) < CHUNK_BYTES) continue;
    yield Buffer.concat(waiting.splice(0));
    bytes = 0;
  }
  yield Buffer.concat(waiting);
}
