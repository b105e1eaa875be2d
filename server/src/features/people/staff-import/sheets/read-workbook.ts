import { posix } from 'node:path';
import type { LocalDate } from '@attendance/domain/calendar';
import { readNumberFormats, USUAL_DAY_ZERO, type CellFormat } from './number-formats';
import {
  isFilled,
  MAX_COLUMNS,
  refuseFile,
  type Cell,
  type UploadedSheet,
  type SheetRow,
} from './sheet';
import { openXmlArchive, type XmlArchive, type XmlElement } from './read-xml-archive';

interface Workbook {
  archive: XmlArchive;
  sharedTexts: string[];
  dayZero: LocalDate;
  formats: (CellFormat | undefined)[];
}

/**
 * The visible sheets of an XLSX file. They are streamed rather than loaded with a workbook library,
 * which builds a sheet's whole grid: one stray cell in the far corner would take all our memory.
 */
export async function readWorkbook(bytes: Buffer): Promise<UploadedSheet[]> {
  const archive = await openXmlArchive(bytes);
  const paths = await visibleSheetPaths(archive);
  if (paths.size === 0) throw refuseFile('not_a_workbook');
  const workbook = {
    archive,
    sharedTexts: await readSharedTexts(archive),
    dayZero: await readDayZero(archive),
    formats: await readNumberFormats(archive),
  };
  return [...paths].map((path) => ({ isDelimited: false, rows: () => rowsOf(workbook, path) }));
}

/** Older versions of Excel for the Mac count from 1904. */
async function readDayZero(archive: XmlArchive): Promise<LocalDate> {
  let dayZero = USUAL_DAY_ZERO;
  for await (const { attributes } of archive('xl/workbook.xml', 'workbookPr'))
    if (attributes.date1904 === '1' || attributes.date1904 === 'true') dayZero = '1904-01-01';
  return dayZero;
}

async function visibleSheetPaths(archive: XmlArchive): Promise<Set<string>> {
  const targets = new Map<string | undefined, string | undefined>();
  for await (const { attributes } of archive('xl/_rels/workbook.xml.rels', 'Relationship'))
    targets.set(attributes.Id, attributes.Target);

  const paths = new Set<string>();
  for await (const { attributes } of archive('xl/workbook.xml', 'sheet')) {
    const { id, state = 'visible' } = attributes;
    const target = targets.get(id);
    if (target && state === 'visible') paths.add(posix.resolve('/xl', target).slice(1));
  }
  return paths;
}

/** `rPh` holds a pronunciation guide, which is no part of the text. */
const textIn = ({ parent, text }: XmlElement): string => (parent === 'rPh' ? '' : text);

async function readSharedTexts(archive: XmlArchive): Promise<string[]> {
  const texts: string[] = [];
  const runs: string[] = [];
  for await (const element of archive('xl/sharedStrings.xml', 't', 'si')) {
    if (element.name === 't') runs.push(textIn(element));
    else texts.push(runs.splice(0).join(''));
  }
  return texts;
}

async function* rowsOf(workbook: Workbook, path: string): AsyncGenerator<SheetRow> {
  const runs: string[] = [];
  let cells: Cell[] = [];
  let number = 0;
  for await (const element of workbook.archive(path, 'v', 't', 'c', 'row')) {
    const { r: address } = element.attributes;
    if (element.name === 'row') {
      number = Number.parseInt(address ?? '') || number + 1;
      if (cells.some(isFilled)) yield { number, cells };
      cells = [];
    } else if (element.name === 'c') {
      const column = address ? columnOf(address) : cells.length;
      const cell = cellOf(workbook, element, runs.splice(0).join(''));
      if (column < MAX_COLUMNS) cells[column] = cell;
    } else runs.push(textIn(element));
  }
}

/** "A7" is in column 0, and "AB7" in column 27. */
function columnOf(address: string): number {
  const letters = address.replace(/[^A-Z]/g, '').split('');
  return letters.reduce((sum, letter) => sum * 26 + Number.parseInt(letter, 36) - 9, 0) - 1;
}

function cellOf(
  { sharedTexts, formats, dayZero }: Workbook,
  cell: XmlElement,
  stored: string,
): Cell {
  const { t: type = 'n', s: style = 0 } = cell.attributes;
  if (stored === '') return '';
  if (type === 'n') return formats[Number(style)]?.(Number(stored), dayZero) ?? Number(stored);
  if (type === 'b') return stored === '1' ? 'TRUE' : 'FALSE';
  const text = type === 's' ? (sharedTexts[Number(stored)] ?? '') : stored;
  return text.replace(/_x([\dA-F]{4})_/g, (_, code: string) =>
    String.fromCharCode(Number.parseInt(code, 16)),
  );
}
