import type { StaffDetail } from '@attendance/contract';
import { foldText } from '@attendance/domain/typed';
import { refuseFile, textOf, type UploadedSheet, type SheetRow } from './sheets/sheet';

export type StaffColumn = StaffDetail | 'firstName' | 'surname';

export interface Header {
  row: number;
  /** Each column's title as written, and what it stands for. */
  titles: string[];
  columns: (StaffColumn | undefined)[];
}

const ROWS_SEARCHED = 50;
const MAX_TITLE_LENGTH = 80;

const WHOSE = '(emp|employees?|staff|worker|calisan(in)?|personel(in)?|isci(nin)?)';
const PER_HOUR = '(pay|(pay)?rate|wage)(per)?(hour|hr)';
const titled = (words: string): RegExp => new RegExp(`^${WHOSE}?(${words})$`);

/** Titles as `columnTitled` reduces them: plain letters only. */
const TITLES: [StaffColumn, RegExp][] = [
  [
    'displayName',
    titled(`(full|display)?names?|name(and)?surname|adi?(ve)?soyadi?|isim(soyisim)?|${WHOSE}`),
  ],
  ['firstName', titled('(first|given|fore)name|adi?')],
  ['surname', titled('(last|family|sur)name|soyadi?|soyisim')],
  ['email', titled('(work|is)?(e?mail|eposta(si)?)(address|adresi?)?')],
  [
    'hourlyRate',
    titled(
      `(gross|brut)?(hourly(pay)?(rate|wage)?|(pay)?rate|${PER_HOUR}|saat(lik)?(brut)?ucreti?)(tl|try|usd|eur|gbp)?`,
    ),
  ],
  [
    'payrollId',
    titled(`(payroll|personnel|bordro|sicil|${WHOSE})(id|no|number|code|numarasi|kodu)|sicil`),
  ],
];

function columnTitled(title: string): StaffColumn | undefined {
  const letters = foldText(title.normalize('NFKC'))
    .replace('#', 'no')
    .replace(/\(.*\)|[^a-z]/g, '');
  return TITLES.find(([, pattern]) => pattern.test(letters))?.[0];
}

/** The row that names the most columns, since a title above it may well read "Staff". */
export async function findHeader(
  sheets: UploadedSheet[],
): Promise<{ sheet: UploadedSheet; header: Header }> {
  let best: { sheet: UploadedSheet; header: Header; named: number } | undefined;
  for (const sheet of sheets) {
    let searched = 0;
    for await (const row of sheet.rows()) {
      const header = asHeader(row);
      const named = header.columns.filter(Boolean).length;
      if (nameColumnOf(header) >= 0 && named > (best?.named ?? 0)) best = { sheet, header, named };
      if (++searched === ROWS_SEARCHED) break;
    }
  }
  if (!best) throw refuseFile('no_header');
  return best;
}

export function nameColumnOf({ columns }: Header): number {
  return columns.indexOf(columns.includes('displayName') ? 'displayName' : 'firstName');
}

function asHeader({ number, cells }: SheetRow): Header {
  const titles = Array.from(cells, (cell) => textOf(cell).slice(0, MAX_TITLE_LENGTH));
  return { row: number, titles, columns: titles.map(columnTitled) };
}
