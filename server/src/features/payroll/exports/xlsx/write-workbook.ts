import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { paced } from '../../../../pacing/paced';
import { inChunks } from '../in-chunks';
import { packageFiles, type Tab } from './package-xml';
import type { Sheet } from './sheet';
import { rowXml, SHEET_END, sheetStart } from './sheet-xml';

const EXCEL_MAX_ROWS = 1_048_576;

type AddFile = (path: string, xml: AsyncIterable<Buffer> | string) => Promise<void>;

/**
 * Writes an .xlsx file as its rows come, which the libraries for Node 20 do for one sheet at most,
 * or with no regard for a slow reader. Sheets are filled from the last to the first, so a summary
 * in front can total what is behind it. Past `maxRows`, "Days" goes on in "Days 2".
 */
export async function* writeWorkbook(
  sheets: Sheet[],
  maxRows: number = EXCEL_MAX_ROWS,
): AsyncGenerator<Buffer> {
  const { ZipFile } = await import('yazl');
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;

  const addFile: AddFile = (path, xml) => {
    const file = Readable.from(xml, { objectMode: false });
    zip.addReadStream(file, path, { compressionLevel: 3 });
    return finished(file);
  };
  // A failure leaves the archive without its directory, so no program takes it for a workbook.
  addSheets(addFile, sheets, maxRows).then(
    () => zip.end(),
    (error: Error) => output.destroy(error),
  );
  yield* output;
}

async function addSheets(addFile: AddFile, sheets: Sheet[], maxRows: number): Promise<void> {
  const tabs: Tab[] = [];
  for (const { name, columns, groups, isBold } of [...sheets].reverse()) {
    let next = await groups.next();

    async function* fillTab(): AsyncGenerator<string> {
      yield sheetStart(columns);
      let count = 1;
      while (!next.done && count + next.value.length <= maxRows) {
        let xml = '';
        for await (const row of paced(next.value))
          xml += rowXml(columns, row, ++count, isBold?.(row) ?? false);

        yield xml;
        next = await groups.next();
      }
      yield SHEET_END;
    }

    for (let part = 0; part === 0 || !next.done; part++) {
      const path = `worksheets/sheet${tabs.length + 1}.xml`;
      tabs.splice(part, 0, { name: part === 0 ? name : `${name} ${part + 1}`, path });
      await addFile(`xl/${path}`, inChunks(fillTab()));
    }
  }
  for (const [path, xml] of Object.entries(packageFiles(tabs))) await addFile(path, xml);
}
