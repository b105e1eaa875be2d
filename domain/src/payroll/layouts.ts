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
