import { datesIn } from '../../calendar';
import type { CalendarDay } from '../calendar-day';
import type { Ledger } from '../ledger';
import { leaveDaysOf, type LeaveTaken, type PayDay } from '../pay-day';
import { payItemOf } from '../pay-item';
import { newLine, priceLine, type PayLine } from '../pay-line';
import type { PayLeave } from '../person-records';
import { minutesAwayOn } from '../time/minutes-away';
import type { Wage } from '../wages';

const PAID_HOLIDAY = payItemOf({ kind: 'paid_holiday' });
const PAID_REST_DAY = payItemOf({ kind: 'paid_rest_day' });

/** Leave, the time that a holiday frees, and the rest day. */
export function addTimeOffLines(
  ledger: Ledger,
  day: CalendarDay,
  figures: PayDay,
  wage: Wage,
): void {
  const { lines } = figures;
  const leave = ledger.records.leaveOn?.(day.date);
  if (leave) {
    figures.leave = leaveTakenOn(ledger, day, figures, leave);
    if (figures.leave.minutes > 0) lines.push(leaveLineOf(leave, figures.leave, wage));
  }

  // With no wage, such as an owner has, nothing is owed for time that nobody asked for or worked.
  const { baseRate, salary } = wage;
  if (!baseRate || leave?.pay === 'unpaid') return;
  const { paidHolidays, restDayMinutes } = day.policy;
  const { freedMinutes } = ledger.timetable.planOf(day);
  if (paidHolidays && freedMinutes > 0)
    lines.push(priceLine(newLine(PAID_HOLIDAY, freedMinutes, baseRate), salary && 'in_salary'));
  if (restDayMinutes > 0 && figures.isRestDay && !salary && !missedADayBefore(ledger, day))
    lines.push(priceLine(newLine(PAID_REST_DAY, restDayMinutes, baseRate)));
}

function leaveTakenOn(
  ledger: Ledger,
  day: CalendarDay,
  { workedMinutes }: PayDay,
  leave: PayLeave,
): LeaveTaken {
  const minutes = leaveMinutesOn(ledger, day, leave);
  const isWholeDay = leave.minutes === undefined && workedMinutes === 0;
  const share = leaveDaysOf(
    minutes,
    ledger.timetable.planOf(day).minutes || Math.max(minutes, leave.wholeDayMinutes ?? 0),
  );
  const days = isWholeDay && leave.counts === 'calendar_days' ? 1 : share;
  return { code: leave.code, name: leave.name, pay: leave.pay, minutes, days, isWholeDay };
}

function leaveMinutesOn(
  { timetable, time, records }: Ledger,
  day: CalendarDay,
  leave: PayLeave,
): number {
  if (leave.minutes === undefined) return minutesAwayOn(timetable, day, time.onTheClock);
  const hasBlocks = datesIn(leave).some((date) => records.blocksOn(date).length > 0);
  return hasBlocks ? Math.min(leave.minutes, timetable.dueMinutesOn(day)) : leave.minutes;
}

function leaveLineOf(
  { code, name, pay }: PayLeave,
  { minutes, isWholeDay }: LeaveTaken,
  { baseRate, salary }: Wage,
): PayLine {
  // A whole day away is cut by earning no salary, and a part of one by this line.
  const cutsSalary = pay === 'unpaid' && salary !== null && !isWholeDay;
  const item = payItemOf({ kind: 'leave', code, name, factor: cutsSalary ? '-1' : '1' });
  const line = newLine(item, minutes, baseRate);
  if (pay === 'payroll') return priceLine(line, 'by_payroll');
  if (pay === 'paid') return priceLine(line, salary && 'in_salary');
  return priceLine(line, cutsSalary ? null : 'unpaid');
}

/** Whether an earlier day of the week had due minutes, no work, and no leave but unpaid. */
function missedADayBefore({ calendar, timetable, days }: Ledger, day: CalendarDay): boolean {
  for (let index = day.index - day.daysIntoWeek; index < day.index; index++) {
    const earlier = days[index];
    const dueMinutes = earlier?.dueMinutes ?? timetable.dueMinutesOn(calendar.day(index));
    const isExcused = (earlier?.leave?.pay ?? 'unpaid') !== 'unpaid';
    if (dueMinutes > 0 && !earlier?.workedMinutes && !isExcused) return true;
  }
  return false;
}
