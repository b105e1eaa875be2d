import type { DayCode } from '@attendance/domain/payroll';
import type { PayrollContext } from '../layout';

// The sheet is a Turkish record, whoever takes it.

export const FORMER_EMPLOYEE = 'Eski çalışan';

export const TITLES = {
  payrollId: 'Sicil no',
  employee: 'Adı soyadı',
  overtime: 'Fazla mesai (saat)',
  onRestDays: 'Hafta tatilinde',
  onHolidays: 'Genel tatilde',
  sgkDays: 'SGK günü',
  missingDays: 'Eksik gün',
  sgkCode: 'Eksik gün kodu',
  signature: 'İmza',
};

export const LEGEND: Record<DayCode, string> = {
  N: 'Çalıştı',
  H: 'Hafta tatili',
  T: 'Resmî tatil',
  İ: 'Ücretli izin',
  S: 'Yıllık izin',
  R: 'Raporlu',
  E: 'Eksik gün',
  Y: 'Yarım gün',
};

export function factsOf({ company, range, isDraft }: PayrollContext): [string, string][] {
  const dates = [range.from, range.to].map((date) => date.split('-').reverse().join('.'));
  return [
    ['İşyeri', company.name],
    ['Dönem', dates.join(' – ')],
    ['Durum', isDraft ? 'Taslak' : 'Kilitli'],
  ];
}
