import type { PayShift } from '@attendance/domain/pay';
import type { DayFigures } from '../figures';
import type { ExportStrings } from './strings/en';

/** "Weekend: 90 min × 100.00 × 2 ÷ 60", as it would be typed on a calculator. */
export function calculationOf(
  { lines, hourlyRate }: DayFigures<PayShift>,
  strings: ExportStrings,
): string[] {
  const local = (decimal: string): string => decimal.replace('.', strings.decimalMark);
  return lines.map(
    ({ rule, minutes }) =>
      `${strings.rules[rule.kind]}: ${minutes} ${strings.minuteUnit} × ${local(hourlyRate ?? '?')} × ${local(rule.mult)} ÷ 60`,
  );
}

export function notesOn(day: DayFigures<PayShift>, strings: ExportStrings): string[] {
  const notes = day.adjustments.map(
    ({ kind, minutes }) =>
      `${strings.adjustments[kind]} ${minutes < 0 ? '−' : '+'}${Math.abs(minutes)} ${strings.minuteUnit}`,
  );
  if (day.holiday) notes.push(day.holiday.name);
  if (day.absence) notes.push(strings.absences[day.absence]);
  if (day.pay === null) notes.push(strings.rateMissing);
  if (day.shifts.some((shift) => shift.needsReview)) notes.push(strings.notReviewed);
  return notes;
}
