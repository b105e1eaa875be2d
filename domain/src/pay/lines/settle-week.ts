import type { LocalDate } from '../../calendar';
import type { CalendarDay } from '../calendar-day';
import type { Ledger } from '../ledger';
import type { MissedMeal, PayDay } from '../pay-day';
import { itemsOfRule, payItemOf } from '../pay-item';
import { lineOnBasis, newLine, priceLine, type PayLine } from '../pay-line';
import type { MealRule, PayRule } from '../rules';
import { missedMealOf } from '../time/meals';
import type { Wage } from '../wages';
import { averageOf, averageRateLineOf, type ExactAverage } from './week-average';

const MISSED_MEAL = payItemOf({ kind: 'missed_meal' });

/** What depends on a whole week falls on its last day, so that no day depends on later work. */
export function addWeekLines(ledger: Ledger, day: CalendarDay, figures: PayDay, wage: Wage): void {
  if (!day.countsWeek) return;
  const { lines } = figures;
  const { rules, averageRate, meals } = day.policy;
  const week: PayDay[] = [];
  const mealDates: LocalDate[] = [];
  for (let index = firstUnsettledIndex(ledger, day); index <= day.index; index++) {
    const [other, otherFigures] = [ledger.calendar.day(index), ledger.days[index]];
    if (otherFigures) week.push(otherFigures);
    if (missedMealUnder(meals, ledger, other) && !ledger.records.waivedMeals?.includes(other.date))
      mealDates.push(other.date);
  }

  for (const rule of rules) {
    const minutes = minutesToRoundUp(rule, week);
    if (minutes > 0)
      lines.push(priceLine(newLine(itemsOfRule(rule).roundUp, minutes, wage.baseRate)));
  }
  const averagesOvertime = averageRate && week.some(({ overtimeMinutes }) => overtimeMinutes > 0);
  if (!averagesOvertime && mealDates.length === 0) return;
  const average = averageOf(week);
  const onAverage = averagesOvertime && averageRateLineOf(week, average);
  if (onAverage) lines.push(onAverage);
  if (mealDates.length > 0) lines.push(mealLineOf(mealDates, average));
}

/** By the settings of the day that its line will fall on. */
export function missedMealOn(ledger: Ledger, day: CalendarDay): MissedMeal | null {
  if (!ledger.time.duties?.[day.index]) return null;
  let last = day;
  while (!ledger.settlesWeek(last)) last = ledger.calendar.day(last.index + 1);
  return missedMealUnder(last.policy.meals, ledger, day);
}

function missedMealUnder(
  meals: readonly MealRule[],
  { time, wages }: Ledger,
  { index, date }: CalendarDay,
): MissedMeal | null {
  const duty = time.duties?.[index];
  return duty && meals.length > 0 && !wages.on(date).exempt ? missedMealOf(duty, meals) : null;
}

/** A locked day says itself whether it settled its week, whatever has changed since. */
function firstUnsettledIndex({ calendar, days }: Ledger, day: CalendarDay): number {
  let first = day.index;
  for (; first > 0; first--) {
    const { daysIntoWeek, endsWeek } = calendar.day(first - 1);
    if (daysIntoWeek === 6 || (days[first - 1]?.settlesWeek ?? endsWeek)) break;
  }
  return first;
}

function minutesToRoundUp(rule: PayRule, week: readonly PayDay[]): number {
  const { roundUpMinutes: step } = rule;
  if (!step) return 0;
  const { code } = itemsOfRule(rule).overtime;
  let taken = 0;
  for (const { lines } of week)
    for (const { item, workedMinutes } of lines) if (item.code === code) taken += workedMinutes;
  return (step - (taken % step)) % step;
}

/** An hour at the average for each duty, rounded once. */
function mealLineOf(dates: LocalDate[], average: ExactAverage | null): PayLine {
  const minutes = dates.length * 60;
  const cents = average && Number(average.centsPerMinute.times(minutes).rounded());
  const line = lineOnBasis(MISSED_MEAL, cents, { average: average?.shown, dates });
  line.minutes = minutes;
  return line;
}
