import type { Feature } from '../../../feature';
import { getPayrollCsv } from './get-payroll-csv';
import { getReportCsv } from './get-report-csv';
import { getWorkbook } from './get-workbook';
import { printTimesheet, printTimesheets } from './print-timesheets';

export const exportsFeature: Feature = {
  useCases: { getReportCsv, getPayrollCsv, getWorkbook, printTimesheet, printTimesheets },
};

export { writeWorkbook } from './xlsx/write-workbook';
