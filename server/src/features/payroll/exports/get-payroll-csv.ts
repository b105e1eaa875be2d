import { rangeOf } from '@attendance/contract';
import { hourlyRateOf, toHours } from '@attendance/domain/money';
import { amountOf, type PayLine, type PayShift } from '@attendance/domain/pay';
import { readCompany, type CompanyRow } from '#db';
import type { UseCase } from '../../../feature';
import { csvHeader, csvRows, figure, type CsvRow } from '../../../files/csv';
import { renderEach } from '../../../files/render-each';
import { briefFiguresOf, type MemberFigures } from '../figures';
import { inChunks } from './in-chunks';
import { nameExtent } from './name-period';

const COLUMNS = [
  'payroll_id',
  'employee',
  'date',
  'pay_code',
  'hours',
  'minutes',
  'rate',
  'multiplier',
  'amount',
  'currency',
  'member_id',
];

export const getPayrollCsv: UseCase<'getPayrollCsv'> = async (services, { caller, query }) => {
  const company = await readCompany(services.db, caller.companyId);
  const range = rangeOf(query);

  async function* parts(): AsyncGenerator<string> {
    yield csvHeader(COLUMNS);
    yield* renderEach(
      briefFiguresOf(services.db, company, range, { among: caller.reach.memberIds }),
      (figures) => csvRows(rowsOf(company, figures)),
    );
  }
  return {
    name: `payroll-${nameExtent(range, caller.reach)}.csv`,
    content: inChunks(parts()),
  };
};

function rowsOf(company: CompanyRow, { member, days }: MemberFigures<PayShift>): CsvRow[] {
  return days.flatMap(({ date, lines }) =>
    lines.map((line) => [
      member.payrollId,
      member.displayName,
      date,
      line.item.code,
      ...timeCellsOf(line),
      figure(amountOf(line)),
      company.currency,
      member.id,
    ]),
  );
}

/** Hours, minutes, rate and multiplier, which a salary or an adjustment has none of. */
function timeCellsOf({ item, minutes, rate, unpriced, basis }: PayLine): CsvRow {
  if (minutes === 0) return [null, null, null, null];
  const hourlyRate = rate ? hourlyRateOf(rate) : (basis?.average?.rate ?? null);
  return [toHours(minutes), minutes, hourlyRate, unpriced ? null : figure(item.factor.decimal)];
}
