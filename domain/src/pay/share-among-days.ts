import {
  daysBetween,
  MINUTE,
  minutesIn,
  overlapOf,
  without,
  type LocalDate,
  type Span,
} from '../calendar';
import type { CountedShift } from './count-shifts';
import type { CalendarDay, PayCalendar } from './pay-calendar';
import type { Adjustment, PayDay, PayShift } from './pay-day';
import { unpaidTimeOf } from './unpaid-breaks';

export interface DayWork<Shift> {
  shifts: Shift[];
  /** Earliest first. */
  worked: Span[];
  adjustments: Adjustment[];
}

/** Figures that are final. Later days build on them rather than work them out again. */
export interface LockedDays<Shift = PayShift> {
  through: LocalDate;
  /** A locked date that is not here had no work. */
  days: readonly PayDay<Shift>[];
}

/** Each day's work, at the day's index in the calendar. */
export function shareAmongDays<Shift extends PayShift>(
  calendar: PayCalendar,
  shifts: readonly CountedShift<Shift>[],
  locked?: LockedDays,
): (DayWork<Shift> | undefined)[] {
  const unpaidTime = unpaidTimeOf(shifts);
  const work: (DayWork<Shift> | undefined)[] = [];

  function give(day: CalendarDay, counted: CountedShift<Shift>, part: Span): void {
    const { startAdjustment, endAdjustment } = counted;
    const worked = without(part, unpaidTime);
    const minutes = minutesIn(worked) - (part.endAt - part.startAt) / MINUTE;
    let dayWork = work[day.index];
    dayWork?.shifts.push(counted.shift);
    dayWork?.worked.push(...worked);
    dayWork ??= work[day.index] = { shifts: [counted.shift], worked, adjustments: [] };
    if (startAdjustment && part.startAt === counted.startAt)
      dayWork.adjustments.push(startAdjustment);
    if (minutes < 0) dayWork.adjustments.push({ kind: 'break', minutes });
    if (endAdjustment && part.endAt === counted.endAt) dayWork.adjustments.push(endAdjustment);
  }

  for (const counted of shifts) {
    const keeper = dayThatKeepsWhole(calendar, counted);
    const home = keeper && locked ? besideLock(calendar, locked, counted.shift, keeper) : keeper;
    let { startAt } = counted;
    do {
      const day = home ?? calendar.dayAt(startAt);
      const endAt = home ? counted.endAt : Math.min(counted.endAt, day.endAt);
      give(day, counted, { startAt, endAt });
      startAt = endAt;
    } while (startAt < counted.endAt);
  }
  return work;
}

/** Null for a shift that is split at midnight. */
function dayThatKeepsWhole(
  calendar: PayCalendar,
  { alone, nearbyBlocks }: CountedShift,
): CalendarDay | null {
  const { startAt, endAt } = alone;
  const startDay = calendar.dayAt(startAt);
  // An open shift has no length yet, and still belongs with the block that it started in.
  const span = { startAt, endAt: Math.max(endAt, startAt + MINUTE) };
  let blockDay = startDay;
  let longest = 0;
  for (const block of nearbyBlocks) {
    const overlap = overlapOf(block, span);
    if (overlap <= longest) continue;
    blockDay = block.day;
    longest = overlap;
  }
  // On the night that the setting changes the earlier day decides, so the change stays out of it.
  const earlier = blockDay.index < startDay.index ? blockDay : startDay;
  if (earlier.policy.overnight === 'whole') return blockDay;
  return startDay.policy.overnight === 'whole' ? startDay : null;
}

/** A schedule changed after a lock must not carry a shift across it, to be paid twice or never. */
function besideLock(
  calendar: PayCalendar,
  { through, days }: LockedDays,
  { id }: PayShift,
  keeper: CalendarDay,
): CalendarDay {
  const isPaid = days.some(({ shifts }) => shifts.some((shift) => shift.id === id));
  if (isPaid === keeper.date <= through) return keeper;
  const lastLocked = keeper.index + daysBetween(keeper.date, through);
  return calendar.day(isPaid ? lastLocked : lastLocked + 1);
}
