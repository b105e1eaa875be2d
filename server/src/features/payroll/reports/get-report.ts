import { may, pricedSumOf, rangeOf, type Report, type ReportRow } from '@attendance/contract';
import { datesIn } from '@attendance/domain/calendar';
import { sumTotals, Tally } from '@attendance/domain/pay';
import { readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { readAttendance } from '../../clock/attendance';
import { teamsOfMembers } from '../../company/teams';
import { describePeriod, peopleSought, sumsOf } from '../figures';
import { GrossParts } from './gross-parts';

export const getReport: UseCase<'getReport'> = async ({ db, clock }, { caller, query }) => {
  const company = await readCompany(db, caller.companyId);
  const range = rangeOf(query);
  const among = await peopleSought(db, company, range, caller.reach.memberIds, query.search);

  const rows: ReportRow[] = [];
  const parts = new GrossParts(await teamsOfMembers(db, company.id));
  const tallies = new Map(datesIn(range).map((date) => [date, new Tally()]));
  const everyone = sumsOf(db, company, range, among);
  for await (const { member, totals, days, joined } of everyone) {
    const { id: memberId, displayName: employee, payrollId } = member;
    rows.push({ memberId, employee, payrollId, ...totals });
    parts.add(memberId, joined ?? days);
    for (const day of days) tallies.get(day.date)?.add(day);
  }

  const shown = rows.slice(0, query.limit);
  async function describePage(): Promise<Report['page']> {
    const ids = shown.map(({ memberId }) => memberId);
    return {
      matching: rows.length,
      priced: may(caller, 'payroll.read')
        ? { pay: pricedSumOf(rows, 'pay'), gross: pricedSumOf(rows, 'gross') }
        : undefined,
      attendance: await readAttendance(db, company, range, clock(), ids),
    };
  }

  const days = [...tallies].map(([date, tally]) => ({ date, ...tally.totals() }));
  return {
    ...(await describePeriod(db, company, range)),
    ...sumTotals([...tallies.values()].map((tally) => tally.totals())),
    ...parts.present(),
    rows: shown,
    page: query.search || shown.length < rows.length ? await describePage() : undefined,
    days,
  };
};
