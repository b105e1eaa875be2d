import { rangeOf, type ReportRow } from '@attendance/contract';
import { datesIn } from '@attendance/domain/calendar';
import { sumTotals, Tally } from '@attendance/domain/pay';
import { readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { teamsOfMembers } from '../../company/teams';
import { describePeriod, sumsOf } from '../figures';
import { GrossParts } from './gross-parts';

export const getReport: UseCase<'getReport'> = async ({ db }, { caller, query }) => {
  const company = await readCompany(db, caller.companyId);
  const range = rangeOf(query);

  const rows: ReportRow[] = [];
  const parts = new GrossParts(await teamsOfMembers(db, company.id));
  const tallies = new Map(datesIn(range).map((date) => [date, new Tally()]));
  const everyone = sumsOf(db, company, range, caller.reach.memberIds);
  for await (const { member, totals, days, paid } of everyone) {
    const { id: memberId, displayName: employee, payrollId } = member;
    rows.push({ memberId, employee, payrollId, ...totals });
    parts.add(memberId, paid);
    for (const day of days) tallies.get(day.date)?.add(day);
  }

  const days = [...tallies].map(([date, tally]) => ({ date, ...tally.totals() }));
  return {
    ...(await describePeriod(db, company, range)),
    ...sumTotals(days),
    ...parts.present(),
    rows,
    days,
  };
};
