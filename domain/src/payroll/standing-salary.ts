import {
  datedIn,
  daysBetween,
  monthOf,
  monthPartsOf,
  rangeOfMonth,
  type DateRange,
} from '../calendar';
import { factorOf, priceOf, toAmount, toCents, type Amount, type Cents } from '../money';
import type { PayDay } from '../pay';

const ONCE = factorOf('1');

const lengthOf = ({ from, to }: DateRange): number => daysBetween(from, to) + 1;

/** What a salary comes to over a period of which every day is paid. A payroll program pays that unasked. */
export function standingSalaryOf(
  monthlySalary: Amount,
  range: DateRange,
  days: readonly PayDay<unknown>[],
): Cents {
  const salary = toAmount(monthlySalary);
  const shares = days.flatMap(({ date, lines: [first] }) =>
    first?.basis?.salary ? { date, cents: first.cents ?? 0, share: first.basis.salary } : [],
  );
  let standing = 0;
  for (const part of monthPartsOf(range)) {
    const month = rangeOfMonth(monthOf(part.from));
    const earned = datedIn(part, shares);
    const ofDays = earned[0]?.share.ofDays ?? lengthOf(month);
    const due = lengthOf(part) + (part.to === month.to ? ofDays - lengthOf(month) : 0);
    const paid = earned.reduce((sum, { share }) => sum + share.days, 0);
    // The lines' own sum, where they are complete, so that rounding never shows as a difference.
    standing +=
      paid === due && earned.every(({ share }) => share.monthlySalary === salary)
        ? earned.reduce((sum, { cents }) => sum + cents, 0)
        : priceOf(due, { numerator: Number(toCents(salary)), denominator: ofDays }, ONCE);
  }
  return standing;
}
