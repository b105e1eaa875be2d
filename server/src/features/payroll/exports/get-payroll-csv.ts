import { rangeOf } from '@attendance/contract';
import type { WallClock } from '@attendance/domain/calendar';
import { priceOf, toHours, type Amount } from '@attendance/domain/money';
import type { PayRule, PayShift } from '@attendance/domain/pay';
import { wallClockOf } from '@attendance/domain/time-zones';
import { readCompany, type CompanyRow } from '#db';
import type { UseCase } from '../../../feature';
import { briefFiguresOf, type DayFigures, type MemberFigures } from '../figures';
import { absentMinutesOf } from './absent-minutes';
import { csvHeader, csvRows, type CsvRow } from './csv';
import { inChunks } from './in-chunks';
import { nameExtent } from './name-period';
import { renderEach, streamFile } from './stream-file';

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

interface PayrollLine {
  code: string;
  minutes: number;
  mult: string | null;
  amount: Amount | null;
}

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
    content: streamFile(services, company.id, inChunks(parts())),
  };
};

function rowsOf(company: CompanyRow, { member, days }: MemberFigures<PayShift>): CsvRow[] {
  const wallClock = wallClockOf(company.timeZone);
  return days.flatMap((day) =>
    entriesOf(day, wallClock).map(({ code, minutes, mult, amount }) => [
      member.payrollId,
      member.displayName,
      day.date,
      code,
      toHours(minutes),
      minutes,
      day.hourlyRate,
      mult,
      amount,
      company.currency,
      member.id,
    ]),
  );
}

function entriesOf(day: DayFigures<PayShift>, wallClock: WallClock): PayrollLine[] {
  const { ordinaryMinutes, hourlyRate, lines, absence } = day;
  const entries: PayrollLine[] = [];
  if (ordinaryMinutes > 0) {
    const amount = hourlyRate && priceOf(ordinaryMinutes, hourlyRate, '1');
    entries.push({ code: 'ordinary', minutes: ordinaryMinutes, mult: '1', amount });
  }
  for (const { rule, minutes, amount } of lines)
    entries.push({ code: payCodeOf(rule), minutes, mult: rule.mult, amount });

  // What leave and sickness are worth depends on law and contract, so payroll prices them.
  const minutes = absentMinutesOf(day, wallClock);
  if (absence && minutes > 0) entries.push({ code: absence, minutes, mult: null, amount: null });
  return entries;
}

/** The threshold tells one tier of a rule from another. */
function payCodeOf({ kind, afterMinutes }: PayRule): string {
  return afterMinutes ? `overtime_${kind}_${afterMinutes}` : `overtime_${kind}`;
}
