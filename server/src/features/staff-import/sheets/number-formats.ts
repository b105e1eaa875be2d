import type { Cell } from './sheet';
import type { XmlArchive } from './xml-archive';

/** The ids that ECMA-376 gives to its built-in formats of dates and times. */
const isBuiltInDate = (id: number): boolean => (id >= 14 && id <= 22) || (id >= 45 && id <= 47);

/** The number format of each cell style. */
export async function readNumberFormats(archive: XmlArchive): Promise<string[]> {
  const custom = new Map<number, string>();
  const formats: string[] = [];
  for await (const { parent, attributes } of archive('xl/styles.xml', 'numFmt', 'xf')) {
    const id = Number(attributes.numFmtId);
    const withoutLiterals = attributes.formatCode?.replace(/"[^"]*"|\[[^[\]]*\]|[\\_*]./g, '');
    if (parent === 'numFmts') custom.set(id, withoutLiterals ?? '');
    if (parent === 'cellXfs') formats.push(custom.get(id) ?? (isBuiltInDate(id) ? 'd' : ''));
  }
  return formats;
}

export function formatted(value: number, format = ''): Cell {
  // A Turkish Excel takes a typed "12.5" for 12 May, which as a number would be a rate of 46,154.
  if (/[dmyhs]/i.test(format)) return '#DATE!';
  const isPadded = /^0{2,64}$/.test(format) && Number.isInteger(value);
  return isPadded ? String(value).padStart(format.length, '0') : value;
}
