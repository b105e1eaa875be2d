import { IMPORT_LIMITS } from '@attendance/contract';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { serverForFile } from '../../support/server-for-file';
import { openWorkplace } from '../../support/workplace';

const server = await serverForFile();
const { manager } = await openWorkplace(server);

async function peopleIn(file) {
  const { rows } = await manager.call('previewImport', { body: Buffer.from(file) });
  return rows.map(({ displayName, email, hourlyRate, payrollId }) => [
    displayName,
    email,
    hourlyRate,
    payrollId,
  ]);
}

const workbook = (content) => writeExcelFile(content).toBuffer();
const inline = (text, address = '') => `<c ${address} t="inlineStr"><is><t>${text}</t></is></c>`;

/** The template, with rows written straight into its sheet. */
async function filledTemplate(rowsXml, language = 'en') {
  const parts = unzipSync((await manager.call('getImportTemplate', { query: { language } })).bytes);
  const path = 'xl/worksheets/sheet1.xml';
  const sheet = Buffer.from(parts[path])
    .toString()
    .replace('</sheetData>', `${rowsXml}</sheetData>`);
  return zipSync({ ...parts, [path]: strToU8(sheet) }, { level: 1 });
}

const CLEAN =
  'Name,E-mail,hourly_rate,payroll_id\nAyşe Işık,ayse@example.com,1112.50,007\nCan Öz,,98,\n';

it.each(
  Object.entries({
    'plain CSV': CLEAN,
    TSV: CLEAN.replaceAll(',', '\t'),
    'a byte-order mark and CRLF': `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`,
    "a Mac's decomposed letters and CR": CLEAN.normalize('NFD').replaceAll('\n', '\r'),
    "a Turkish Excel's CSV":
      'Personel;;;\nMart 2026, Atölye;;;\n;;;\n SAATLİK  ÜCRET (TL) ;Sicil No;ADI SOYADI;e posta\n₺1.112,50;007;Ayşe\u00a0 Işık ;AYSE@example.com\n\n98,00;-;"Can Öz";\nToplam;2;;\n;;;\n',
    'first names and surnames apart':
      'sep=;\nAd;Soyad;E-posta;Saatlik Ücret;Personel No\nAyşe;Işık;ayse@example.com;1112,5;007\nCan;Öz;;98',
    'a "#" for "number", and rows that hold only theirs':
      '#,Employee #,First name,Last name,Email,Rate/hr\n1,007,Ayşe,Işık,ayse@example.com,1112.5\n2,,Can,Öz,,98\n3,,,,,\n4,,,,,',
    'a gross rate, with its unit in wide brackets': CLEAN.replace(
      'hourly_rate',
      'Brüt Saat Ücreti （lira）',
    ),
    'two lists pasted together': CLEAN.replace('Can', `${CLEAN.split('\n')[0]}\nCan`),
    'a million empty rows at the end': CLEAN + ',,,\n'.repeat(1_000_000),
    'five million commas in a line': CLEAN.replace('\nCan', `${','.repeat(5_000_000)}\nCan`),
    'a workbook with notes first': await workbook([
      { sheet: 'Notes', data: [['Read me']] },
      {
        sheet: 'Staff',
        data: [
          ['Staff'],
          [],
          [null, 'Payroll ID', 'Full name', 'Email address', 'Hourly Rate'],
          [
            null,
            { value: 7, type: Number, format: '000' },
            'Ayşe Işık',
            'ayse@example.com',
            1112.5000000000002,
          ],
          [],
          [null, null, 'Can Öz', null, '98,00'],
        ],
      },
    ]),
    'the Turkish template with a stray cell in the far corner': await filledTemplate(
      `<row><c t="inlineStr"><is><r><t>Ayşe </t></r><r><t>I&#351;ık</t></r></is></c>${inline('ayse@example.com')}<c><f>2225/2</f><v>1.1125E3</v></c>${inline('007')}</row>` +
        `<row>${inline('Can_x000A_Öz')}<c r="C3"><v>98</v></c></row><row r="1048576">${inline('x', 'r="XFD1048576"')}</row>`,
      'tr',
    ),
  }),
)('reads the same people from %s', async (_, file) => {
  expect(await peopleIn(file)).toEqual([
    ['Ayşe Işık', 'ayse@example.com', '1112.50', '007'],
    ['Can Öz', null, '98.00', null],
  ]);
});

it('reads a list of names alone, commas and all', async () => {
  const people = await peopleIn('Name\nÖz, Can\nAli "Usta" Kaya');
  expect(people.map(([name]) => name)).toEqual(['Öz, Can', 'Ali "Usta" Kaya']);
});

it.each([
  ['Ad;Soyad', 'Ali Can;Can', 'Ali Can Can'],
  ['Name;Surname', 'Özge;Öz', 'Özge Öz'],
  ['Ad Soyad;Soyad', 'Ayşe IŞIK;Işık', 'Ayşe IŞIK'],
  ['Full name;First name;Last name', 'Smith, Jo;Jo;Smith', 'Smith, Jo'],
])('gives a name under %s its surname once', async (header, row, name) => {
  expect(await peopleIn(`${header}\n${row}`)).toEqual([[name, null, null, null]]);
});

it('drops the ".0" that an export adds to a whole id, and no other ending', async () => {
  const people = await peopleIn('Name;Payroll id\nA;1001.0\nB;1002,0\nC;1003.10\nD;D4.0');
  expect(people.map((person) => person[3])).toEqual(['1001', '1002', '1003.10', 'D4.0']);
});

it.each([
  ['[$-809]"EMP-"0000', 7, 'EMP-0007'],
  ['[$-41F]00000', 7, '00007'],
  ['00\\-000', 123_456, '123-456'],
  ['#,##0.00', 1001, '1001'],
])('reads an id in the format %s as payroll knows it', async (format, value, id) => {
  const file = await workbook([
    ['Name', 'Payroll id'],
    ['Can', { value, type: Number, format }],
  ]);
  expect(await peopleIn(file)).toEqual([['Can', null, null, id]]);
});

it.each([
  ['[$₺-41F]#,##0.00', 30_000 / 225, '133.3333'],
  ['[$£-809]#,##0.00', 12.21 * 1.035, '12.6374'],
  ['0" TL/saat"', 98, '98.00'],
])('reads a rate in the format %s to four places', async (format, value, rate) => {
  const file = await workbook([
    ['Name', 'Rate'],
    ['Can', { value, type: Number, format }],
  ]);
  expect(await peopleIn(file)).toEqual([['Can', null, rate, null]]);
});

it('takes neither a garbled name nor the end of a code fence for a person', async () => {
  const names = ['Ay?e', 'AyÅŸe', 'GÃ¼l', 'Ay\ufffde', 'JOÃO', 'Åsa Äijälä'];
  const body = Buffer.from(['```csv', 'Name', ...names, '```'].join('\n'));
  expect((await manager.problem('previewImport', { body })).errors).toMatchObject([
    ...[3, 4, 5, 6].map((row) => ({ row, reason: 'garbled_text' })),
    { row: 9, reason: 'name_missing' },
  ]);
});

it("trusts a workbook's number, but not a date or an error in its place", async () => {
  const header = ['Name', 'Hourly rate'];
  expect(await peopleIn(await workbook([header, ['Can', 12.345]]))).toEqual([
    ['Can', null, '12.345', null],
  ]);
  for (const body of [
    await workbook([
      header,
      [],
      ['Can', { value: new Date('2026-05-12'), type: Date, format: 'd.mmm' }],
    ]),
    await filledTemplate(`<row r="3">${inline('Can')}<c r="C3" t="e"><v>#REF!</v></c></row>`),
  ]) {
    expect((await manager.problem('previewImport', { body })).errors).toMatchObject([
      { row: 3, field: 'Hourly rate', reason: 'cell_error' },
    ]);
  }
});

const swollen = Buffer.from(
  await filledTemplate(' '.repeat(IMPORT_LIMITS.unpackedMegabytes * 2 ** 20)),
);

/** The same workbook, with a small size claimed for its sheet in the ZIP directory. */
function understated(zip) {
  const copy = Buffer.from(zip);
  copy.writeUInt32LE(1000, copy.lastIndexOf('xl/worksheets/sheet1.xml') - 22);
  return copy;
}

it.each([
  ['Windows-1254 text', 400, 'not_utf8', Buffer.from('Ad Soyad\nAy\xfee', 'latin1')],
  ['UTF-16 with no mark', 400, 'not_utf8', Buffer.from('Name\nCan', 'utf16le')],
  ['an .xls file', 400, 'not_a_workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['a ZIP that is no workbook', 400, 'not_a_workbook', zipSync({ 'a.txt': strToU8('Name') })],
  ['half a workbook', 400, 'not_a_workbook', swollen.subarray(0, 2000)],
  ['a workbook that understates its size', 400, 'not_a_workbook', understated(swollen)],
  ['a list with no header', 400, 'no_header', 'Can,can@example.com'],
  ['a header alone', 400, 'no_people', await filledTemplate('')],
  ['too many rows', 413, 'too_many_rows', `Name${'\nCan'.repeat(IMPORT_LIMITS.people + 1)}`],
  ['a workbook that unpacks too large', 413, 'unpacks_too_large', swollen],
])('refuses %s with %i %s', async (_, status, reason, file) => {
  expect(await manager.problem('importMembers', { body: Buffer.from(file) })).toMatchObject({
    status,
    errors: [{ reason }],
  });
});
