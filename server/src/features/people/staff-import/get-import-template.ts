import type { Language } from '@attendance/contract';
import writeExcelFile from 'write-excel-file/node';
import type { UseCase } from '../../../feature';

const TEMPLATES: Record<Language, { name: string; titles: string[] }> = {
  en: { name: 'staff-list', titles: ['Name', 'E-mail', 'Hourly rate', 'Payroll id'] },
  tr: { name: 'personel-listesi', titles: ['Ad Soyad', 'E-posta', 'Saatlik Ücret', 'Sicil No'] },
};

export const getImportTemplate: UseCase<'getImportTemplate'> = async (_, { query }) => {
  const { name, titles } = TEMPLATES[query.language];
  const header = titles.map((value) => ({ value, fontWeight: 'bold' as const }));
  const columns = [32, 36, 16, 16].map((width) => ({ width }));
  const content = await writeExcelFile([header], { columns, stickyRowsCount: 1 }).toBuffer();
  return { name: `${name}.xlsx`, content };
};
