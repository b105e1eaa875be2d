import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { Language } from '@attendance/contract';
import type { UseCase } from '../../../feature';
import { writeWorkbook } from '../../payroll/exports';

const TEMPLATES: Record<Language, { name: string; titles: string[] }> = {
  en: {
    name: 'staff-list',
    titles: ['Name', 'E-mail', 'Hourly rate', 'Payroll id', 'Monthly salary', 'Monthly hours'],
  },
  tr: {
    name: 'personel-listesi',
    titles: ['Ad Soyad', 'E-posta', 'Saatlik Ücret', 'Sicil No', 'Aylık Maaş', 'Aylık Saat'],
  },
};

const COLUMNS = [
  { kind: 'text', width: 32 },
  { kind: 'text', width: 36 },
  { kind: 'rate', width: 16 },
  { kind: 'text', width: 16 },
  { kind: 'decimal', width: 18 },
  { kind: 'decimal', width: 16 },
] as const;

export const getImportTemplate: UseCase<'getImportTemplate'> = async (_, { query }) => {
  const { name, titles } = TEMPLATES[query.language];
  const columns = COLUMNS.map((column, index) => ({
    ...column,
    title: titles[index] ?? '',
    read: () => null,
  }));
  const content = await buffer(
    writeWorkbook([{ name, columns, groups: Readable.from([]).iterator() }]),
  );
  return { name: `${name}.xlsx`, content };
};
