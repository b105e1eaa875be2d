import { buffer } from 'node:stream/consumers';
import readExcelFile from 'read-excel-file/node';
import { expect, it } from 'vitest';
import type { Sheet } from './sheet';
import { writeWorkbook } from './write-workbook';

function sheetOf(name: string, rows: number[][]): Sheet<number> {
  async function* groups() {
    yield* rows;
  }
  return { name, groups: groups(), columns: [{ title: 'N', kind: 'count', read: (row) => row }] };
}

it('goes on in further sheets past the limit of rows, and parts no group', async () => {
  const sheets = [
    sheetOf('Empty', []),
    sheetOf('Days', [[1], [2, 3], [4, 5], [6, 7]]),
    sheetOf('Last', [[8]]),
  ];
  const written = await readExcelFile(await buffer(writeWorkbook(sheets, 4)));
  expect(written.map(({ sheet, data }) => `${sheet}: ${data.join()}`)).toEqual([
    'Empty: N',
    'Days: N,1,2,3',
    'Days 2: N,4,5',
    'Days 3: N,6,7',
    'Last: N,8',
  ]);
});

it('writes columns past Z and past ZZ', async () => {
  const numbers = Array.from({ length: 710 }, (_, index) => index);
  const columns = numbers.map((index) => ({ title: 'N', kind: 'count', read: () => index }));
  const [{ data }] = await readExcelFile(
    await buffer(writeWorkbook([{ ...sheetOf('Wide', [[0]]), columns }])),
  );
  expect(data[1]).toEqual(numbers);
});
