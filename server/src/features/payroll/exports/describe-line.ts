import { fromCents } from '@attendance/domain/money';
import { amountOf, roundingOf, type PayItem, type PayLine } from '@attendance/domain/pay';
import type { ExportContext } from './export-context';
import type { ExportStrings } from './strings/en';

export type LineContext = Pick<ExportContext, 'strings' | 'reasons'>;

/** Rows of 8:20 add up to their total, where rows of 8.33 would not. */
export function hoursAndMinutes(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

export function titleOfItem(
  { kind, code, name, rule }: Pick<PayItem, 'kind' | 'code' | 'name' | 'rule'>,
  strings: ExportStrings,
): string {
  if (rule) return strings.rules[rule.kind];
  return name ?? (code === 'sick' ? strings.absences.sick : strings.lines[kind]);
}

export function titleOfLine(
  { item, job, minutes, workedMinutes, unpriced, basis }: PayLine,
  { strings, reasons }: LineContext,
): string {
  const title = titleOfItem(item, strings);
  const remarks = [
    job?.name,
    item.kind === 'round_up' && strings.roundedUp,
    item.kind === 'overtime' && minutes > workedMinutes && strings.paidAsDay,
    basis?.week && strings.weekSoFar(hoursAndMinutes(basis.week.minutes)),
    basis?.adjustmentId && reasons.get(basis.adjustmentId),
    unpriced && strings.unpriced[unpriced],
  ].filter(Boolean);
  return remarks.length > 0 ? `${title} (${remarks.join(', ')})` : title;
}

export function arithmeticOf(line: PayLine, strings: ExportStrings): string {
  const cents = roundingOf(line);
  const rounding = cents
    ? ` ${cents < 0 ? '−' : '+'} ${fromCents(Math.abs(cents))} (${strings.dailyRounding})`
    : '';
  return (productOf(line, strings.minuteUnit) + rounding).replaceAll('.', strings.decimalMark);
}

function productOf(line: PayLine, unit: string): string {
  const { item, minutes, rate, unpriced, basis } = line;
  const perHour = (amount = '?', hours?: string | null): string =>
    hours ? `${amount} ÷ ${hours}` : amount;
  if (unpriced) return `${minutes} ${unit}`;
  if (basis?.salary)
    return `${basis.salary.monthlySalary} × ${basis.salary.days} ÷ ${basis.salary.ofDays}`;
  if (basis?.overtime)
    return basis.overtime
      .map(
        (term) =>
          `${term.minutes} ${unit} × (${basis.average?.rate} − ${perHour(term.rate, term.rateHours)}) × ${term.factor} ÷ 60`,
      )
      .join(' + ');
  if (minutes === 0) return amountOf(line) ?? '?';
  const factor = item.rule || item.factor.decimal !== '1' ? ` × ${item.factor.decimal}` : '';
  return `${minutes} ${unit} × ${perHour(rate?.amount ?? basis?.average?.rate, rate?.hours)}${factor} ÷ 60`;
}
