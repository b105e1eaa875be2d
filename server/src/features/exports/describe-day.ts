import type { PayShift } from '@attendance/domain/pay';
import type { DayFigures } from '../timesheets';
import type { Words } from './words/en';

/** "Weekend: 90 min × 100.00 × 2 ÷ 60", as it would be typed on a calculator. */
export function calculationOf({ lines, hourlyRate }: DayFigures<PayShift>, words: Words): string[] {
  const local = (decimal: string): string => decimal.replace('.', words.decimalMark);
  return lines.map(
    ({ rule, minutes }) =>
      `${words.rules[rule.kind]}: ${minutes} ${words.minuteUnit} × ${local(hourlyRate ?? '?')} × ${local(rule.mult)} ÷ 60`,
  );
}

export function notesOn(day: DayFigures<PayShift>, words: Words): string[] {
  const notes = day.adjustments.map(
    ({ kind, minutes }) =>
      `${words.adjustments[kind]} ${minutes < 0 ? '−' : '+'}${Math.abs(minutes)} ${words.minuteUnit}`,
  );
  if (day.holiday) notes.push(day.holiday.name);
  if (day.absence) notes.push(words.absences[day.absence]);
  if (day.pay === null) notes.push(words.rateMissing);
  if (day.shifts.some((shift) => shift.needsReview)) notes.push(words.notReviewed);
  return notes;
}
