import type { PresetName } from '../pay';

export const PAYROLL_LAYOUTS = ['summary', 'gusto', 'adp', 'datev', 'puantaj'] as const;

export type PayrollLayout = (typeof PAYROLL_LAYOUTS)[number];

/** The file that most payrolls take where a preset applies. */
export const PRESET_LAYOUTS: Partial<Record<PresetName, PayrollLayout>> = {
  turkiye: 'puantaj',
  us_federal: 'gusto',
  california: 'gusto',
  germany: 'datev',
};

export const PAYROLL_FORMATS = ['csv', 'txt', 'xlsx', 'html'] as const;

export type PayrollFormat = (typeof PAYROLL_FORMATS)[number];

/** The usual one first. */
export const FORMATS_OF_LAYOUT: Record<PayrollLayout, [PayrollFormat, ...PayrollFormat[]]> = {
  summary: ['csv', 'xlsx'],
  gusto: ['csv'],
  adp: ['csv'],
  datev: ['txt'],
  puantaj: ['xlsx', 'html'],
};

/** The columns of Gusto's template that take wages as an amount. */
export const GUSTO_EARNINGS = ['bonus', 'commission', 'correction_payment'] as const;

/** A company has one list of codes, so one that was entered for another program may not do. */
export function isCodeOf(layout: PayrollLayout, code: string): boolean {
  if (layout === 'gusto') return GUSTO_EARNINGS.some((column) => column === code);
  return layout !== 'datev' || /^\d{1,4}$/.test(code);
}

export function isPayrollIdOf(layout: PayrollLayout, payrollId: string): boolean {
  if (layout === 'adp') return /^[a-z\d][\w.-]*$/i.test(payrollId);
  return layout !== 'datev' || /^0*\d{1,5}$/.test(payrollId);
}

/** What the program knows the company by. */
export const NUMBERS_OF_LAYOUT: Partial<
  Record<PayrollLayout, ('companyCode' | 'consultantNo' | 'clientNo')[]>
> = {
  adp: ['companyCode'],
  datev: ['consultantNo', 'clientNo'],
};
