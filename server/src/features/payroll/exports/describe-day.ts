import { sumTotals, type PayLine, type PayShift } from '@attendance/domain/pay';
import type { DayFigures } from '../figures';
import type { ExportStrings } from './strings/en';

/** Rows of 8:20 add up to their total, where rows of 8.33 would not. */
export function hoursAndMinutes(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

/** The week's last day may have overtime pay and no shift. */
export function hasShiftOrOvertime({ shifts, lines }: DayFigures<PayShift>): boolean {
  return shifts.length > 0 || lines.some(({ item }) => item.isOvertime);
}

/** Each overtime line as it would be typed on a calculator: "Weekend: 90 min × 100.00 × 2 ÷ 60". */
export function calculationOf({ lines }: DayFigures<PayShift>, strings: ExportStrings): string[] {
  return lines
    .filter(({ item }) => item.isOvertime)
    .map((line) => {
      const sum = arithmeticOf(line, strings.minuteUnit).replaceAll('.', strings.decimalMark);
      return `${titleOf(line, strings)}: ${sum}`;
    });
}

function titleOf(
  { item, job, minutes, workedMinutes, basis }: PayLine,
  strings: ExportStrings,
): string {
  const title = item.rule ? strings.rules[item.rule.kind] : strings.averageRate;
  const remarks = [
    job?.name,
    item.kind === 'round_up' ? strings.roundedUp : minutes > workedMinutes && strings.paidAsDay,
    basis?.week && strings.weekSoFar(hoursAndMinutes(basis.week.minutes)),
  ].filter(Boolean);
  return remarks.length > 0 ? `${title} (${remarks.join(', ')})` : title;
}

function arithmeticOf({ item, minutes, rate, basis }: PayLine, unit: string): string {
  const perHour = (amount = '?', hours?: string | null): string =>
    hours ? `${amount} ÷ ${hours}` : amount;
  if (item.rule)
    return `${minutes} ${unit} × ${perHour(rate?.amount, rate?.hours)} × ${item.factor.decimal} ÷ 60`;
  const terms = basis?.overtime?.map(
    (term) =>
      `${term.minutes} ${unit} × (${basis.average?.rate} − ${perHour(term.rate, term.rateHours)}) × ${term.factor} ÷ 60`,
  );
  return terms?.join(' + ') ?? '?';
}

export function notesOn(day: DayFigures<PayShift>, strings: ExportStrings): string[] {
  const notes = day.adjustments.map((step) => {
    const cause = strings.adjustments[(step.kind === 'break' && step.cause) || step.kind];
    return `${cause} ${step.minutes < 0 ? '−' : '+'}${Math.abs(step.minutes)} ${strings.minuteUnit}`;
  });
  if (day.holiday) notes.push(day.holiday.name);
  if (day.absence) notes.push(strings.absences[day.absence]);
  if (sumTotals([day]).pay === null) notes.push(strings.rateMissing);
  if (day.shifts.some((shift) => shift.needsReview)) notes.push(strings.notReviewed);
  return notes;
}
