import { rangeOf, type RotaForecastRow, type RotaWarning } from '@attendance/contract';
import { datesIn } from '@attendance/domain/calendar';
import { sumTotals, Tally } from '@attendance/domain/pay';
import { readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { forecastOf } from './forecast-of';

export const getRotaForecast: UseCase<'getRotaForecast'> = async (
  { db, clock },
  { caller, query },
) => {
  const range = rangeOf(query);
  const company = await readCompany(db, caller.companyId);
  const memberIds = query.memberIds ?? caller.reach.memberIds;
  const rows: RotaForecastRow[] = [];
  const warnings: RotaWarning[] = [];
  const tallies = datesIn(range).map(() => new Tally());

  const scope = { now: clock(), memberIds, withDrafts: true };
  for await (const [forecast] of forecastOf(db, company, range, scope)) {
    if (!forecast?.hasRow) continue;
    const { member, totals, days } = forecast.figures;
    rows.push({ ...totals, memberId: member.id, days: days.map((day) => sumTotals([day])) });
    days.forEach((day, index) => tallies[index]?.add(day));
    for (const warning of forecast.warnings) warnings.push({ ...warning, memberId: member.id });
  }
  return { rows, days: tallies.map((tally) => tally.totals()), totals: sumTotals(rows), warnings };
};
