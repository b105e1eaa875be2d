import { rangeOf, type ReportRow } from '@attendance/contract';
import { datesIn } from '@attendance/domain/calendar';
import { sumTotals, Tally } from '@attendance/domain/pay';
import { readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { teamsOfMembers } from '../../company/teams';
import { briefFiguresOf, describePeriod } from '../figures';
import { GrossParts } from './gross-parts';

export const getReport: UseCase<'getReport'> = async ({ db }, { caller, query }) => {
  const company = await readCompany(db, caller.companyId);
  const range = rangeOf(query);

  const rows: ReportRow[] = [];
  const parts = new GrossParts(await teamsOfMembers(db, company.id));
  const tallies = new Map(datesIn(range).map((date) => [date, new Tally()]));
  for await (const figures of briefFiguresOf(db, company, range, {
    among: caller.reach.memberIds,
  })) {
    const { member, totals, days } = figures;
    const { id: memberId, displayName: employee, payrollId } = member;
    rows.push({ memberId, employee, payrollId, ...totals });
    parts.add(figures);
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
