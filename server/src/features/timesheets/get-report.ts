import { rangeOf, type ReportRow } from '@attendance/contract';
import { datesIn } from '@attendance/domain/calendar';
import { sumTotals, Tally } from '@attendance/domain/pay';
import type { UseCase } from '../../feature';
import { readCompanyUpToDate } from '../shifts';
import { describePeriod } from './describe-period';
import { briefFiguresOf } from './figures-of';

export const getReport: UseCase<'getReport'> = async (services, { caller, query }) => {
  const { db } = services;
  const company = await readCompanyUpToDate(services, caller.companyId);
  const range = rangeOf(query);

  const rows: ReportRow[] = [];
  const tallies = new Map(datesIn(range).map((date) => [date, new Tally()]));
  for await (const { member, totals, days } of briefFiguresOf(db, company, range)) {
    const { id: memberId, displayName: employee, payrollId } = member;
    rows.push({ memberId, employee, payrollId, ...totals });
    for (const day of days) tallies.get(day.date)?.add(day);
  }

  const days = [...tallies].map(([date, tally]) => ({ date, ...tally.totals() }));
  return { ...(await describePeriod(db, company, range)), ...sumTotals(days), rows, days };
};
