import { strToU8, unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { openEmployer } from '../../support/employment';
import { serverForFile } from '../../support/server-for-file';
import { openWorkplace } from '../../support/workplace';

const server = await serverForFile();
const { manager: reader } = await openWorkplace(server);

const listOf = (dates) =>
  Buffer.from(
    ['Name;Hire date', ...dates.map((date, index) => `Person ${index};${date}`)].join('\n'),
  );
const hireDatesIn = async (body, query = {}) =>
  (await reader.call('previewImport', { body, query })).rows.map(({ hiredOn }) => hiredOn);

it('reads a date as people and programs write it', async () => {
  const written = [
    '1998-03-05',
    '1998/3/5',
    '19980305',
    '05.03.1998',
    '5.3.98',
    '5 March 1998',
    '5-Mar-98',
    'March 5th, 1998',
    'Thursday, 5 March 1998',
    '5 MART 1998 Perşembe',
    '1998-03-05 00:00:00',
    '1998-03-05T09:30:00+03:00',
    '05.03.1998 12:00 AM',
    '35859',
  ];
  expect(await hireDatesIn(listOf(written))).toEqual(written.map(() => '1998-03-05'));
});

it('takes the order of day and month from the other rows, or as it is told', async () => {
  expect(await hireDatesIn(listOf(['03/04/2020', '25/04/2020', '']))).toEqual([
    '2020-04-03',
    '2020-04-25',
    null,
  ]);
  expect(await hireDatesIn(listOf(['3.4.2020', '4.25.2020']))).toEqual([
    '2020-03-04',
    '2020-04-25',
  ]);
  expect(await hireDatesIn(listOf(['3/4/20']), { dateOrder: 'month_first' })).toEqual([
    '2020-03-04',
  ]);
});

it.each([
  [['03/04/2020'], 'date_order_unknown'],
  [['03/04/2020', '25/04/2020', '04/25/2020'], 'date_order_unknown'],
  [['20-03-15'], 'year_unclear'],
  [['31.02.2020'], 'not_a_date'],
  [['March 2020'], 'not_a_date'],
  [['Mar-20'], 'not_a_date'],
  [['2020'], 'not_a_date'],
  [['01.01.1900'], 'hire_date_out_of_range'],
])('names the row and the cause of %j', async (dates, reason) => {
  const { errors } = await reader.problem('previewImport', { body: listOf(dates) });
  expect(errors).toMatchObject([{ row: 2, field: 'Hire date', reason, subject: dates[0] }]);
});

it("reads a workbook's date cells, from whichever day it counts", async () => {
  const date = { value: new Date('2020-04-03'), type: Date, format: 'mm/dd/yyyy' };
  const book = await writeExcelFile([
    ['Ad Soyad', 'İşe Giriş Tarihi'],
    ['Can', date],
  ]).toBuffer();
  expect(await hireDatesIn(book)).toEqual(['2020-04-03']);

  const parts = unzipSync(book);
  const xml = Buffer.from(parts['xl/workbook.xml'])
    .toString()
    .replace('<sheets', '<workbookPr date1904="1"/><sheets');
  const fromMac = Buffer.from(zipSync({ ...parts, 'xl/workbook.xml': strToU8(xml) }));
  expect(await hireDatesIn(fromMac)).toEqual(['2024-04-04']);
});

it('puts people in teams, making those that are new, and reads departments once it has teams', async () => {
  const { manager } = await openWorkplace(server);
  async function teamsOfMembers() {
    const { items } = await manager.call('listTeams');
    return (await manager.call('listMembers')).items.map(
      ({ teamId }) => items.find(({ id }) => id === teamId)?.name,
    );
  }
  const body = Buffer.from('Name,Team\nAyşe,Üretim\nCan,URETIM. \nElif,Depo');
  expect((await manager.call('previewImport', { body })).newTeams).toEqual(['Üretim', 'Depo']);
  expect(await manager.call('importMembers', { body })).toEqual({
    added: 2,
    updated: 1,
    unchanged: 0,
  });
  expect(await manager.call('importMembers', { body })).toMatchObject({ unchanged: 3 });
  await manager.call('importMembers', {
    body: Buffer.from('Name,Department,Start date\nAyşe,,2020-01-06\nCan,depo,'),
  });
  expect(await teamsOfMembers()).toEqual(['Üretim', 'Depo', 'Depo', undefined]);
});

it('names a hire date that would change a locked day, and sends earlier shifts to Review', async () => {
  const { manager, addShift, lock } = await openEmployer(server);
  const hiredOn = (date) => ({ body: Buffer.from(`Name,Hire date\nAyşe,${date}`) });
  await addShift('02-10T09:00', '02-10T17:00');
  await manager.call('importMembers', hiredOn('2026-02-11'));
  expect((await manager.call('getReview')).items).toHaveLength(1);
  await manager.call('importMembers', hiredOn('2016-02-11'));
  await lock('2026-02-28');
  expect((await manager.problem('previewImport', hiredOn('2026-02-11'))).errors).toMatchObject([
    { row: 2, reason: 'hire_date_locked' },
  ]);
});
