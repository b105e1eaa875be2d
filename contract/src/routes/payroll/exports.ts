import { monthOf, rangeOfMonth, type DateRange } from '@attendance/domain/calendar';
import { field } from '../../fields';
import { type Period } from '../../period';
import { defineRoutes } from '../../route';
import { memberPeriodQuery } from '../clock/shifts';
import { teamPeriodQuery } from '../company/teams';

/** Active members × days: a little over a month of 5,000 people. */
export const MAX_PRINTED_DAYS = 200_000;

/** A range that is a whole month goes by that month, on a screen and in a file alike. */
export function periodOf({ from, to }: DateRange): Period {
  const month = monthOf(from);
  const whole = rangeOfMonth(month);
  return whole.from === from && whole.to === to ? { month } : { from, to };
}

const CSV = 'text/csv; charset=utf-8';
const HTML = 'text/html; charset=utf-8';
export const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** By default the language of the caller's account. */
const inLanguage = { language: field.language.optional() };

export const exportsRoutes = defineRoutes({
  getReportCsv: {
    method: 'GET',
    path: '/reports/csv',
    summary: 'A row for each person: employee, month, worked_hours, overtime_hours, pay, currency',
    access: 'payroll.read',
    audit: 'report_csv.downloaded',
    query: teamPeriodQuery,
    download: CSV,
  },
  getPayrollCsv: {
    method: 'GET',
    path: '/reports/payroll',
    summary: 'A row for each person, day and pay code, with ordinary hours, leave and sickness',
    access: 'payroll.read',
    audit: 'payroll_csv.downloaded',
    query: teamPeriodQuery,
    download: CSV,
  },
  getWorkbook: {
    method: 'GET',
    path: '/reports/xlsx',
    summary: 'An Excel workbook with a summary, every day and every shift',
    access: 'payroll.read',
    audit: 'workbook.downloaded',
    query: teamPeriodQuery.safeExtend(inLanguage),
    download: XLSX,
  },
  printTimesheets: {
    method: 'GET',
    path: '/reports/timesheets',
    summary: "Everyone's timesheet with signature lines, as one page to print",
    access: 'payroll.read',
    audit: 'timesheets.downloaded',
    query: teamPeriodQuery.safeExtend(inLanguage),
    download: HTML,
    refusals: ['too_many_pages'],
  },
  printTimesheet: {
    method: 'GET',
    path: '/timesheet/print',
    summary: "One member's timesheet with signature lines, as a page to print",
    access: 'pay.read',
    audit: 'timesheets.downloaded',
    query: memberPeriodQuery.safeExtend(inLanguage),
    download: HTML,
  },
});
