import { minutesIn, type Instant } from '../calendar';
import { priceOf, sumAmounts, type Amount } from '../money';
import type { BlocksOn } from '../schedules';
import { applyRules, type DayContext } from './apply-rules';
import { countShifts } from './count-shifts';
import type { CalendarDay, PayCalendar } from './pay-calendar';
import { weeklyMinutesOf, type PayDay, type PayLine, type PayShift } from './pay-day';
import { rateOn, type Rate } from './rates';
import { shareAmongDays, type DayWork, type LockedDays } from './share-among-days';
import { Timetable } from './timetable';

export interface PersonRecords<Shift = PayShift> {
  /** Earliest first, without voided ones. */
  shifts: readonly Shift[];
  blocksOn: BlocksOn;
  /** In the order they were entered. */
  rates: readonly Rate[];
  locked?: LockedDays;
}

/**
 * The one way from shifts to money: worked minutes, days, rule lines, amounts. It returns each
 * date of the calendar's range that is not locked.
 */
export function calculatePay<Shift extends PayShift>(
  calendar: PayCalendar,
  { shifts, blocksOn, rates, locked }: PersonRecords<Shift>,
): PayDay<Shift>[] {
  const { range, shiftSpan } = calendar;
  if (locked && locked.through >= range.to) return [];
  const timetable = new Timetable(calendar, blocksOn);
  const lastLockedStart = locked ? calendar.wallClock.startOf(locked.through) : -Infinity;
  const since = Math.max(shiftSpan.startAt, lastLockedStart);
  const bearing = shifts.filter(
    ({ startAt, endAt }) => startAt < shiftSpan.endAt && (endAt ?? startAt) >= since,
  );
  const work = shareAmongDays(calendar, countShifts(timetable, bearing), locked);

  const lockedOn = new Map(locked?.days.map((day) => [day.date, day]));
  const earlier: (PayDay | undefined)[] = [];
  const days: PayDay<Shift>[] = [];
  for (const day of calendar.countedDays) {
    if (locked && day.date <= locked.through) {
      earlier.push(lockedOn.get(day.date));
      continue;
    }
    const dayWork = work[day.index] ?? { shifts: [], worked: [], adjustments: [] };
    const context = contextOf(timetable, day, earlier);
    const hourlyRate = rateOn(rates, day.date);
    const lines = linesOf(day, applyRules(day, context, dayWork.worked), hourlyRate);
    const workedMinutes = minutesIn(dayWork.worked);
    const overtimeMinutes = lines.reduce((sum, line) => sum + line.minutes, 0);
    const payDay: PayDay<Shift> = {
      date: day.date,
      blocks: timetable.planOf(day).blocks,
      holiday: day.holiday,
      scheduledMinutes: context.scheduledMinutes,
      workedMinutes,
      ordinaryMinutes: workedMinutes - overtimeMinutes,
      overtimeMinutes,
      hourlyRate,
      pay: payOf(lines),
      lines,
      adjustments: dayWork.adjustments,
      shifts: dayWork.shifts,
      shiftsToReview: countNewToReview(dayWork.shifts, days.at(-1)?.shifts),
      nightEndsAt: nightEndOf(timetable, day, work),
    };
    earlier.push(payDay);
    if (day.date >= range.from) days.push(payDay);
  }
  return days;
}

function contextOf(
  timetable: Timetable,
  day: CalendarDay,
  earlier: readonly (PayDay | undefined)[],
): DayContext {
  const scheduledMinutes = timetable.scheduledMinutesOn(day);
  const context = { scheduledMinutes, weeklyMinutes: 0, daysWorked: 0 };
  for (let daysAgo = 1; daysAgo <= day.daysIntoWeek; daysAgo++) {
    const other = earlier.at(-daysAgo);
    if (!other?.workedMinutes) continue;
    context.weeklyMinutes += weeklyMinutesOf(other);
    context.daysWorked++;
  }
  return context;
}

function linesOf(day: CalendarDay, taken: readonly number[], rate: Amount | null): PayLine[] {
  const lines: PayLine[] = [];
  day.policy.rules.forEach((rule, index) => {
    const minutes = taken[index];
    if (!minutes) return;
    lines.push({ rule, minutes, amount: rate === null ? null : priceOf(minutes, rate, rule.mult) });
  });
  return lines;
}

function payOf(lines: readonly PayLine[]): Amount | null {
  if (lines.length > 1) return sumAmounts(lines.map((line) => line.amount));
  return lines[0] ? lines[0].amount : '0.00';
}

function countNewToReview(shifts: readonly PayShift[], dayBefore?: readonly PayShift[]): number {
  let count = 0;
  for (const shift of shifts) if (shift.needsReview && !dayBefore?.includes(shift)) count++;
  return count;
}

function nightEndOf(
  timetable: Timetable,
  day: CalendarDay,
  work: readonly (DayWork<PayShift> | undefined)[],
): Instant | null {
  if (day.policy.overnight === 'split') return null;
  const blockEnd = timetable.planOf(day).placed.at(-1)?.endAt ?? -Infinity;
  const lastOwnStart = work[day.index]?.shifts.at(-1)?.startAt ?? -Infinity;
  const nextDaysStart = work[day.index + 1]?.shifts[0]?.startAt ?? Infinity;
  const endsAt = Math.max(Math.min(blockEnd, nextDaysStart), lastOwnStart + 1);
  return endsAt > day.endAt ? endsAt : null;
}
