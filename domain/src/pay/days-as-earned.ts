import type { LocalDate } from '../calendar';
import type { PayDay } from './pay-day';
import type { PayLine } from './pay-line';

type Weights = readonly (readonly [LocalDate, number])[];

/**
 * What each day costs. Pay puts a week's lines on its last day, and this shares their amounts among
 * the days that earned them, so the days add up to the same. It is for showing, never for paying.
 *
 * @param days In order. The share of a day that is not among them stays where it is paid.
 */
export function daysAsEarned<Day extends PayDay<unknown>>(days: readonly Day[]): Day[] {
  const linesOn = new Map(days.map(({ date }) => [date, [] as PayLine[]]));
  let week: Day[] = [];
  for (const day of days) {
    week.push(day);
    const own = linesOn.get(day.date) ?? [];
    for (const line of day.lines) {
      const weights = weightsOf(line, week);
      if (weights.length === 0) own.push(line);
      else
        for (const [date, share] of shared(line, weights)) (linesOn.get(date) ?? own).push(share);
    }
    if (day.settlesWeek) week = [];
  }
  return days.map((day) => ({ ...day, lines: linesOn.get(day.date) ?? [] }));
}

function weightsOf({ item, basis }: PayLine, week: readonly PayDay<unknown>[]): Weights {
  if (item.kind === 'missed_meal') return basis?.dates?.map((date) => [date, 1]) ?? [];
  if (item.kind !== 'round_up' && item.kind !== 'average_rate') return [];
  return week.flatMap(({ date, overtimeMinutes }) =>
    overtimeMinutes > 0 ? [[date, overtimeMinutes]] : [],
  );
}

/** Each share is the rounded running total less the one before, so no cent is lost. */
function shared(line: PayLine, weights: Weights): [LocalDate, PayLine][] {
  const whole = weights.reduce((sum, [, weight]) => sum + weight, 0);
  let soFar = 0;
  return weights.map(([date, weight]) => {
    const [before, after] = [soFar, (soFar += weight)];
    const shareOf = (amount: number): number =>
      Math.round((amount * after) / whole) - Math.round((amount * before) / whole);
    const cents = line.cents && shareOf(line.cents);
    const basis = line.basis?.dates ? { ...line.basis, dates: [date] } : line.basis;
    return [date, { ...line, minutes: shareOf(line.minutes), cents, basis }];
  });
}
