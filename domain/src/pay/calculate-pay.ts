import { inForceOn, type Instant } from '../calendar';
import { toCents } from '../money';
import type { CalendarDay } from './calendar-day';
import { Ledger } from './ledger';
import { addWorkedLines } from './lines/apply-rules';
import { addPremiumLines } from './lines/premiums';
import { SalaryMonth } from './lines/salary';
import { addWeekLines, missedMealOn } from './lines/settle-week';
import { addTimeOffLines } from './lines/time-off';
import type { PayCalendar } from './pay-calendar';
import type { LockedDays, PayDay } from './pay-day';
import { payItemOf } from './pay-item';
import { lineOnBasis } from './pay-line';
import { isEmployedOn, type PayShift, type PersonRecords } from './person-records';
import type { Wage } from './wages';

const ADJUSTMENT = payItemOf({ kind: 'adjustment' });
const NONE: readonly never[] = [];

/**
 * The one way from shifts to money: worked minutes, days, lines, amounts. It returns each date of
 * the calendar's range that is not locked.
 */
export function calculatePay<Shift extends PayShift>(
  companyCalendar: PayCalendar,
  records: PersonRecords<Shift>,
  locked?: LockedDays,
): PayDay<Shift>[] {
  const { range } = companyCalendar;
  if (locked && locked.through >= range.to) return [];
  const calendar = companyCalendar.forWages(records.rates);
  const ledger = new Ledger(calendar, records, locked);
  const salaryMonth = new SalaryMonth();

  const days: PayDay<Shift>[] = [];
  for (const day of calendar.countedDays) {
    if (locked && day.date <= locked.through) {
      salaryMonth.addLocked(day, ledger.days[day.index]);
      continue;
    }
    const figures = calculateDay(ledger, day, salaryMonth);
    if (days.length === 0 && day.date < range.from) continue;
    figures.shiftsToReview = countNewToReview(figures.shifts, days.at(-1)?.shifts);
    days.push(figures);
  }
  return days;
}

function calculateDay<Shift extends PayShift>(
  ledger: Ledger<Shift>,
  day: CalendarDay,
  salaryMonth: SalaryMonth,
): PayDay<Shift> {
  const { employment, adjustments = NONE } = ledger.records;
  const wage = ledger.wages.on(day.date);
  const figures = (ledger.days[day.index] = dayWithNoLines(ledger, day, wage));
  const { lines } = figures;

  const worked = ledger.time.work[day.index]?.worked;
  if (worked) {
    addWorkedLines(ledger, day, figures, wage, worked);
    addPremiumLines(ledger, day, figures, wage, worked);
  }
  if (!employment || isEmployedOn(employment, day.date)) {
    addTimeOffLines(ledger, day, figures, wage);
    if (figures.onPayroll) salaryMonth.addLine(day, figures, wage);
  }
  if (figures.settlesWeek) addWeekLines(ledger, day, figures, wage);
  // Off the payroll, time has no amount and needs no rate. What a manager enters by hand is still paid.
  if (!figures.onPayroll)
    for (const line of lines) [line.cents, line.rate, line.unpriced] = [null, null, 'off_payroll'];
  for (const { id, date, amount } of adjustments)
    if (date === day.date)
      lines.push(lineOnBasis(ADJUSTMENT, Number(toCents(amount)), { adjustmentId: id }));
  return figures;
}

function dayWithNoLines<Shift extends PayShift>(
  ledger: Ledger<Shift>,
  day: CalendarDay,
  { baseRate, salary }: Wage,
): PayDay<Shift> {
  const { timetable, time, records } = ledger;
  const work = time.work[day.index];
  return {
    date: day.date,
    blocks: timetable.planOf(day).blocks,
    holiday: day.holiday,
    scheduledMinutes: timetable.scheduledMinutesOn(day),
    dueMinutes: timetable.dueMinutesOn(day),
    workedMinutes: 0,
    ordinaryMinutes: 0,
    overtimeMinutes: 0,
    hourlyRate: baseRate && !salary ? baseRate.amount : null,
    lines: [],
    adjustments: work?.adjustments ?? NONE,
    shifts: work?.shifts ?? NONE,
    shiftsToReview: 0,
    nightEndsAt: nightEndOf(ledger, day),
    leave: null,
    missedMeal: missedMealOn(ledger, day),
    isRestDay: ledger.isRestDay(day),
    onPayroll: inForceOn(records.employment?.onPayroll ?? NONE, day.date)?.onPayroll ?? true,
    settlesWeek: ledger.settlesWeek(day),
  };
}

function countNewToReview(shifts: readonly PayShift[], dayBefore?: readonly PayShift[]): number {
  let count = 0;
  for (const shift of shifts) if (shift.needsReview && !dayBefore?.includes(shift)) count++;
  return count;
}

function nightEndOf({ timetable, time: { work } }: Ledger, day: CalendarDay): Instant | null {
  if (day.policy.overnight === 'split') return null;
  const blockEnd = timetable.planOf(day).placed.at(-1)?.endAt ?? -Infinity;
  const lastOwnStart = work[day.index]?.shifts.at(-1)?.startAt ?? -Infinity;
  const nextDaysStart = work[day.index + 1]?.shifts[0]?.startAt ?? Infinity;
  const endsAt = Math.max(Math.min(blockEnd, nextDaysStart), lastOwnStart + 1);
  return endsAt > day.endAt ? endsAt : null;
}
