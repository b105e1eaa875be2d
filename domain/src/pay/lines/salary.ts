import { priceOf, toCents, type Cents } from '../../money';
import type { CalendarDay } from '../calendar-day';
import type { PayDay } from '../pay-day';
import { payItemOf } from '../pay-item';
import { lineOnBasis } from '../pay-line';
import type { Wage } from '../wages';

const SALARY = payItemOf({ kind: 'salary' });

/**
 * One person's running total of salary, which takes the days in order. A day's amount is the
 * month's rounded total less the day before's, so that a whole month is the salary to the cent.
 */
export class SalaryMonth {
  private firstDayIndex = -Infinity;
  private paidDays = 0;
  /** What the month's first paid day was divided by. With two divisors, its days would not add up to the salary. */
  private ofDays = 0;
  /** In cents. Both 30 and the month's length divide its denominator. */
  private readonly earned = { numerator: 0, denominator: 1 };

  addLocked(day: CalendarDay, figures: PayDay | undefined): void {
    const share = figures?.lines.find(({ basis }) => basis?.salary)?.basis?.salary;
    if (!share) return;
    this.turnTo(day);
    this.earn(Number(toCents(share.monthlySalary)), share.days, share.ofDays);
  }

  /** For a day of employment. */
  addLine(day: CalendarDay, { lines, leave }: PayDay, { salary }: Wage): void {
    if (!salary || (leave?.pay === 'unpaid' && leave.isWholeDay)) return;
    this.turnTo(day);
    const ofDays = this.ofDays || (day.policy.partMonth === 'thirtieths' ? 30 : day.daysInMonth);
    const endsWholeMonth = this.paidDays === day.daysInMonth - 1;
    const days = endsWholeMonth ? ofDays - this.paidDays : 1;
    const cents = this.earn(salary.cents, days, ofDays);
    const share = { monthlySalary: salary.amount, days, ofDays };
    lines.unshift(lineOnBasis(SALARY, cents, { salary: share }));
  }

  private turnTo({ index, dayOfMonth, daysInMonth }: CalendarDay): void {
    if (index - dayOfMonth + 1 === this.firstDayIndex) return;
    this.firstDayIndex = index - dayOfMonth + 1;
    this.paidDays = this.ofDays = 0;
    this.earned.numerator = 0;
    this.earned.denominator = 30 * daysInMonth;
  }

  private earn(salary: Cents, days: number, ofDays: number): Cents {
    const { earned } = this;
    const before = priceOf(1, earned, SALARY.factor);
    earned.numerator += salary * days * (earned.denominator / ofDays);
    this.paidDays++;
    this.ofDays = ofDays;
    return priceOf(1, earned, SALARY.factor) - before;
  }
}
