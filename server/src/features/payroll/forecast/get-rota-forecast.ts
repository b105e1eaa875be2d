import { rangeOf, type RotaForecastRow, type RotaWarning } from '@attendance/contract';
import { datesIn } from '@attendance/domain/calendar';
import { amountOf, daysAsEarned, sumTotals, Tally, type PayDay } from '@attendance/domain/pay';
import { readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { forecastOf } from './forecast-of';
import { readPageOfForecast } from './read-page-of-forecast';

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
    const { member, totals } = forecast.figures;
    const days = daysAsEarned(forecast.figures.days);
    rows.push({ ...totals, memberId: member.id, days: days.map(describeDay) });
    days.forEach((day, index) => tallies[index]?.add(day));
    for (const warning of forecast.warnings) warnings.push({ ...warning, memberId: member.id });
  }
  const days = tallies.map((tally) => tally.totals());
  const whole = { rows, days, totals: sumTotals(rows), warnings };
  return readPageOfForecast(db, caller, whole, { ...query, from: range.from });
};

function describeDay(day: PayDay): RotaForecastRow['days'][number] {
  const { date, lines, missedMeal } = day;
  const totals = sumTotals([day]);
  const line = lines.find(({ basis }) => basis?.dates?.includes(date));
  return missedMeal && line
    ? { ...totals, missedMeal: { ...missedMeal, premium: amountOf(line) } }
    : totals;
}
