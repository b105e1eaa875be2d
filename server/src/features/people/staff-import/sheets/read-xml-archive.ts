import { IMPORT_LIMITS } from '@attendance/contract';
import sax from 'sax';
import yauzl from 'yauzl';
import { paced } from '../../../../pacing/paced';
import { refuseFile } from './sheet';

const MAX_PARTS = 2000;
const MAX_DEPTH = 40;

export interface XmlElement {
  /** Like the attributes' names, without a namespace prefix. */
  name: string;
  parent: string | undefined;
  attributes: Partial<Record<string, string>>;
  text: string;
}

/** Streams the wanted elements of one file in the archive, each as it closes. A missing file has none. */
export type XmlArchive = (path: string, ...wanted: string[]) => AsyncGenerator<XmlElement>;

export async function openXmlArchive(bytes: Buffer): Promise<XmlArchive> {
  const { zip, parts } = await listParts(bytes).catch(() => {
    throw refuseFile('not_a_workbook');
  });
  // The sizes are only claims, but yauzl stops unpacking a part that outgrows its own.
  const unpacked = parts.reduce((sum, part) => sum + part.uncompressedSize, 0);
  if (zip.entryCount > MAX_PARTS || unpacked > IMPORT_LIMITS.unpackedMegabytes * 2 ** 20)
    throw refuseFile('unpacks_too_large');

  return async function* (path, ...wanted) {
    const part = parts.find(({ fileName }) => fileName.toLowerCase() === path.toLowerCase());
    if (!part) return;
    try {
      yield* elementsOf(await zip.openReadStreamPromise(part), wanted);
    } catch {
      throw refuseFile('not_a_workbook');
    }
  };
}

async function listParts(bytes: Buffer): Promise<{ zip: yauzl.ZipFile; parts: yauzl.Entry[] }> {
  const zip = await yauzl.fromBufferPromise(bytes, { lazyEntries: true });
  const parts: yauzl.Entry[] = [];
  for await (const part of zip.eachEntry()) if (parts.push(part) === MAX_PARTS) break;
  return { zip, parts };
}

async function* elementsOf(
  xml: AsyncIterable<Buffer>,
  wanted: string[],
): AsyncGenerator<XmlElement> {
  const open: XmlElement[] = [];
  const closed: XmlElement[] = [];
  const parser = sax.parser(true);
  parser.onopentag = (tag) => {
    const attributes: XmlElement['attributes'] = {};
    for (const [name, value] of Object.entries(tag.attributes)) attributes[localName(name)] = value;
    const element = { name: localName(tag.name), parent: open.at(-1)?.name, attributes, text: '' };
    if (open.push(element) > MAX_DEPTH) throw new Error('Nested too deeply');
  };
  parser.ontext = parser.oncdata = (text) => {
    const element = open.at(-1);
    if (element) element.text += text;
  };
  parser.onclosetag = () => {
    const element = open.pop();
    if (element && wanted.includes(element.name)) closed.push(element);
  };

  const decoder = new TextDecoder();
  for await (const piece of paced(xml)) {
    parser.write(decoder.decode(piece, { stream: true }));
    if (parser.error) throw parser.error;
    yield* closed.splice(0);
  }
  if (open.length > 0) throw new Error('Cut short');
}

function localName(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}
