import { addDays, weekOf, type Instant } from '@attendance/domain/calendar';
import { amountGained, type Amount } from '@attendance/domain/money';
import { policyOn, sumTotals } from '@attendance/domain/pay';
import type { DayException, DayWarning } from '@attendance/domain/schedules';
import type { CompanyRow, Queryable } from '#db';
import { scopeOfDays } from '../../scheduling/schedules';
import { loadPayPolicies } from '../../terms/pay-rules';
import { forecastOf } from './forecast-of';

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

/** By member. It looks a week past the days, since a night or a run of days reaches into that. */
export async function priceDays(
  db: Queryable,
  company: CompanyRow,
  days: readonly DayException[],
  { now, withDrafts }: { now: Instant; withDrafts: boolean },
): Promise<Map<string, DaysPrice>> {
  const prices = new Map<string, DaysPrice>();
  if (days.length === 0) return prices;
  const { range, memberIds } = scopeOfDays(days);
  const { weekStart } = policyOn(await loadPayPolicies(db, company.id), range.from);
  const week = weekOf(range.from, weekStart);
  const weeks = { from: week.from, to: weekOf(addDays(range.to, 7), weekStart).to };

  const scope = { now, memberIds, withDrafts, supposed: days };
  for await (const [before, after] of forecastOf(db, company, weeks, scope)) {
    if (!before || !after) continue;
    const [was, is] = [before.figures.totals, after.figures.totals];
    prices.set(before.figures.member.id, {
      cost: was.gross && is.gross && amountGained(was.gross, is.gross),
      workedMinutes: is.workedMinutes - was.workedMinutes,
      overtimeMinutes: is.overtimeMinutes - was.overtimeMinutes,
      weekMinutes: sumTotals(before.figures.days.slice(0, 7)).workedMinutes,
      warnings: after.warnings.filter(
        (warning) => !before.warnings.some((earlier) => isNoWorse(warning, earlier)),
      ),
    });
  }
  return prices;
}

function isNoWorse({ kind, date, value = 0 }: DayWarning, earlier: DayWarning): boolean {
  if (kind !== earlier.kind || date !== earlier.date) return false;
  return kind === 'short_rest' ? value >= (earlier.value ?? 0) : value <= (earlier.value ?? 0);
}
