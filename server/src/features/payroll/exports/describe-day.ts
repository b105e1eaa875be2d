import { sumTotals, type PayLine, type PayShift } from '@attendance/domain/pay';
import type { DayFigures } from '../figures';
import { arithmeticOf, titleOfLine, type LineContext } from './describe-line';
import type { ExportStrings } from './strings/en';

/** The week's last day may have overtime pay and no shift. */
export function hasShiftOrOvertime({ shifts, lines }: DayFigures<PayShift>): boolean {
  return shifts.length > 0 || lines.some(({ item }) => item.isOvertime);
}

/** Each as it would be typed on a calculator: "Weekend: 90 min × 100.00 × 2 ÷ 60". */
export function calculationOf(lines: readonly PayLine[], context: LineContext): string[] {
  return lines.map(
    (line) => `${titleOfLine(line, context)}: ${arithmeticOf(line, context.strings)}`,
  );
}

export const isOvertimeLine = ({ item }: PayLine): boolean => item.isOvertime;

export function notesOn(
  day: DayFigures<PayShift>,
  isNoShow: boolean,
  strings: ExportStrings,
): string[] {
  const notes = day.adjustments.map((step) => {
    const cause = strings.adjustments[(step.kind === 'break' && step.cause) || step.kind];
    return `${cause} ${step.minutes < 0 ? '−' : '+'}${Math.abs(step.minutes)} ${strings.minuteUnit}`;
  });
  if (day.holiday) notes.push(day.holiday.name);
  if (day.absence) notes.push(day.leave?.name ?? strings.absences[day.absence]);
  if (isNoShow) notes.push(strings.noShow);
  if (sumTotals([day]).gross === null) notes.push(strings.rateMissing);
  if (day.shifts.some((shift) => shift.needsReview)) notes.push(strings.notReviewed);
  return notes;
}
