import { rangeOf } from '@attendance/contract';
import { toHours } from '@attendance/domain/money';
import { readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { csvHeader, csvRows, figure, type CsvRow } from '../../../files/csv';
import { sumsOf } from '../figures';
import { nameExtent, namePeriod } from './name-period';

const COLUMNS = ['employee', 'month', 'worked_hours', 'overtime_hours', 'pay', 'currency'];

/** Setting the writer up takes longer than writing a row. */
const ROWS_AT_ONCE = 100;

/** At one short row for each person, the file is made whole before any of it is sent. */
export const getReportCsv: UseCase<'getReportCsv'> = async (services, { caller, query }) => {
  const company = await readCompany(services.db, caller.companyId);
  const range = rangeOf(query);
  const month = namePeriod(range, '/');

  let content = csvHeader(COLUMNS);
  const rows: CsvRow[] = [];
  for await (const { member, totals } of sumsOf(
    services.db,
    company,
    range,
    caller.reach.memberIds,
  )) {
    const hours = [totals.workedMinutes, totals.overtimeMinutes].map(toHours);
    rows.push([member.displayName, month, ...hours, figure(totals.pay), company.currency]);
    if (rows.length === ROWS_AT_ONCE) content += csvRows(rows.splice(0));
  }
  content += csvRows(rows);
  return { name: `overtime-${nameExtent(range, caller.reach)}.csv`, content };
};
