import type { Feature } from '../../../feature';
import { getBalanceCsv } from './get-balance-csv';
import { getPayrollCsv } from './get-payroll-csv';
import { getReportCsv } from './get-report-csv';
import { getWorkbook } from './get-workbook';
import { printTimesheet, printTimesheets } from './print-timesheets';

export const exportsFeature: Feature = {
  useCases: {
    getBalanceCsv,
    getReportCsv,
    getPayrollCsv,
    getWorkbook,
    printTimesheet,
    printTimesheets,
  },
};

export { namePeriod } from './name-period';
export type { Sheet } from './xlsx/sheet';
export { writeWorkbook } from './xlsx/write-workbook';
