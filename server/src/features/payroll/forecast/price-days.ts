import { addDays, weekOf, type Instant } from '@attendance/domain/calendar';
import { amountGained, type Amount } from '@attendance/domain/money';
import { policyOn, sumTotals } from '@attendance/domain/pay';
import type { DayException, DayWarning } from '@attendance/domain/schedules';
import type { CompanyRow, Queryable } from '#db';
import { groupBy } from '../../../lib/group-by';
import { scopeOfDays } from '../../scheduling/schedules';
import { loadPayPolicies } from '../../terms/pay-rules';
import { forecastOf, type MemberForecast } from './forecast-of';

/** What some days would add to one person's pay and hours. */
export interface DaysPrice {
  /** Null where they have no rate. */
  cost: Amount | null;
  workedMinutes: number;
  overtimeMinutes: number;
  /** Without the days, in the pay week of the first date. */
  weekMinutes: number;
  /** Those that the days would raise, or make worse. */
  warnings: DayWarning[];
}

/**
 * For each of some alternatives, by member. It looks a week past the days, since a night or a run of
 * days reaches into that. Alternatives in the same weeks share one reading, and one forecast without them.
 */
export async function priceDays(
  db: Queryable,
  company: CompanyRow,
  alternatives: readonly (readonly DayException[])[],
  { now, withDrafts }: { now: Instant; withDrafts: boolean },
): Promise<Map<string, DaysPrice>[]> {
  const prices = alternatives.map(() => new Map<string, DaysPrice>());
  if (alternatives.every((days) => days.length === 0)) return prices;
  const policies = await loadPayPolicies(db, company.id);
  const toPrice = alternatives.flatMap((days, place) => {
    if (days.length === 0) return [];
    const { from, to } = scopeOfDays(days).range;
    const { weekStart } = policyOn(policies, from);
    const weeks = { from: weekOf(from, weekStart).from, to: weekOf(addDays(to, 7), weekStart).to };
    return { days, weeks, prices: prices[place] };
  });

  for (const alike of groupBy(toPrice, ({ weeks }) => weeks.from + weeks.to).values()) {
    const { weeks } = alike[0] as (typeof alike)[number];
    const supposed = alike.map(({ days }) => days);
    const scope = { now, memberIds: scopeOfDays(supposed.flat()).memberIds, withDrafts, supposed };
    for await (const [before, ...afters] of forecastOf(db, company, weeks, scope))
      afters.forEach((after, index) => {
        if (before && after)
          alike[index]?.prices?.set(before.figures.member.id, priceOf(before, after));
      });
  }
  return prices;
}

function priceOf(before: MemberForecast, after: MemberForecast): DaysPrice {
  const [was, is] = [before.figures.totals, after.figures.totals];
  return {
    cost: was.gross && is.gross && amountGained(was.gross, is.gross),
    workedMinutes: is.workedMinutes - was.workedMinutes,
    overtimeMinutes: is.overtimeMinutes - was.overtimeMinutes,
    weekMinutes: sumTotals(before.figures.days.slice(0, 7)).workedMinutes,
    warnings: after.warnings.filter(
      (warning) => !before.warnings.some((earlier) => isNoWorse(warning, earlier)),
    ),
  };
}

function isNoWorse({ kind, date, value = 0 }: DayWarning, earlier: DayWarning): boolean {
  if (kind !== earlier.kind || date !== earlier.date) return false;
  return kind === 'short_rest' ? value >= (earlier.value ?? 0) : value <= (earlier.value ?? 0);
}
