import type { TimesheetLine } from '@attendance/contract';
import type { Format } from '#i18n';
import { strings } from './strings';

type Term = Pick<TimesheetLine, 'minutes' | 'rate' | 'rateHours' | 'factor'>;
type Write = (figure: string) => string;

interface Explanation {
  /** Where the quantities come from. */
  facts: string[];
  /** "2 h × ₺100.00 × 1.5 = ₺300.00". An adjustment has none. */
  equation: string | null;
  footnotes: string[];
}

/** Writes out the server's own figures, and works out none. */
export function explainLine(format: Format, line: TimesheetLine, showsPay: boolean): Explanation {
  const t = format.strings(strings);
  const { duration, money, decimal } = format;
  const { kind, minutes, workedMinutes, amount, unpriced, week, average, salary, dates } = line;
  const terms: Term[] = line.overtime ?? [line];

  function ownRate({ rate, rateHours }: Term, write: Write): string | null {
    return rate && (rateHours ? `${write(rate)} ÷ ${decimal(rateHours)}` : write(rate));
  }
  function paidRate(term: Term, write: Write): string {
    const [own, mean] = [ownRate(term, write), average?.rate && write(average.rate)];
    return own && mean ? `(${mean} − ${own})` : (own ?? mean ?? t.missingRate);
  }
  function product(
    quantity: string,
    rate: string | null,
    { factor }: Term,
    statesOnce = line.isOvertime,
  ): string {
    return [quantity, showsPay && rate, (statesOnce || factor !== '1') && decimal(factor)]
      .filter(Boolean)
      .join(' × ');
  }

  const earned = average?.earnings
    .map((term) => product(duration(term.minutes), ownRate(term, money), term, false))
    .join(' + ');
  const facts = [
    salary && t.daysOf(salary.days, salary.ofDays),
    kind === 'overtime' &&
      minutes > workedMinutes &&
      t.paidAs(duration(workedMinutes), duration(minutes)),
    week && t.weekSoFar(duration(week.minutes), duration(week.earlierMinutes)),
    dates && t.missedOn(dates.map(format.day).join(', ')),
    average?.rate &&
      t.average(`(${earned}) ÷ ${duration(average.workedMinutes)} = ${money(average.rate)}`),
    line.reason,
  ].flatMap((fact) => fact || []);
  if (kind === 'adjustment') return { facts, equation: null, footnotes: [] };
  if (unpriced)
    return { facts, equation: `${duration(minutes)}, ${t.unpriced[unpriced]}`, footnotes: [] };

  const sum = salary?.monthlySalary
    ? `${money(salary.monthlySalary)} × ${salary.days} ÷ ${salary.ofDays}`
    : terms.map((term) => product(duration(term.minutes), paidRate(term, money), term)).join(' + ');
  if (!amount) return { facts, equation: sum, footnotes: [] };

  const rounding = Number(line.rounding) === 0 ? null : line.rounding?.replace('-', '');
  const plusRounding = (write: Write): string =>
    rounding ? ` ${Number(line.rounding) < 0 ? '−' : '+'} ${write(rounding)}` : '';
  const keys = terms
    .map((term) => `${product(String(term.minutes), paidRate(term, decimal), term)} ÷ 60`)
    .join(' + ');
  const footnotes = [
    terms.some((term) => term.minutes % 60 !== 0) && t.onCalculator(keys + plusRounding(decimal)),
    rounding && t.rounding(money(rounding)),
  ].flatMap((note) => note || []);
  return { facts, equation: `${sum}${plusRounding(money)} = ${money(amount)}`, footnotes };
}
