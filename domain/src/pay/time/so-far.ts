import {
  addDays,
  floorToMinute,
  HOUR,
  MINUTE,
  minutesIn,
  type Instant,
  type OpenSpan,
  type WallClock,
} from '../../calendar';
import type { BlocksOn } from '../../schedules';
import { PayCalendar } from '../pay-calendar';
import type { TimeAdjustment } from '../pay-day';
import type { PayShift } from '../person-records';
import type { DatedPolicy, MealRule } from '../rules';
import { countShifts } from './count-shifts';
import { dutiesOf } from './duties';
import { MEAL_MINUTES, timeInDuty } from './meals';
import { shareAmongDays } from './share-among-days';
import { Timetable } from './timetable';
import { workedTimeOf } from './worked-time';

/** One person's latest shifts, oldest first, of which the last may be open. */
export interface WorkSoFar {
  /** From `calendarAround`. */
  calendar: PayCalendar;
  blocksOn: BlocksOn;
  shifts: readonly OpenSpan[];
  now: Instant;
}

export interface PaidTime {
  minutes: number;
  adjustments: TimeAdjustment[];
}

export interface NextMeal {
  /** 1 for the first. */
  meal: number;
  /** The last minute in which it may begin. */
  dueAt: Instant;
}

export function calendarAround(
  now: Instant,
  wallClock: WallClock,
  policies: readonly DatedPolicy[],
): PayCalendar {
  const today = wallClock.dateAt(now);
  const terms = { wallClock, policies, holidays: [], hasNoSalaries: true };
  return new PayCalendar(terms, { from: addDays(today, -1), to: today });
}

/** What pay would count of the shifts that began at or after `since`, were the person to stop now. */
export function paidTimeSoFar(work: WorkSoFar, since: Instant): PaidTime {
  const { calendar, blocksOn, now } = work;
  const { counted } = workedTimeOf(new Timetable(calendar, blocksOn), endedAt(now, work));
  const days = shareAmongDays(
    calendar,
    counted.filter(({ shift }) => shift.startAt >= since),
  );
  return {
    minutes: minutesIn(days.flatMap((day) => day?.worked ?? [])),
    adjustments: days.flatMap((day) => day?.adjustments ?? []),
  };
}

/** The meal that the latest duty has yet to have. Null if its hours end before it needs one. */
export function nextMealOf(work: WorkSoFar): NextMeal | null {
  const { calendar, blocksOn, shifts, now } = work;
  const latest = shifts.at(-1);
  if (!latest || !calendar.hasDuties) return null;

  const timetable = new Timetable(calendar, blocksOn);
  // In its first minute a shift has no length, and would not yet end the meal before it.
  const counted = countShifts(timetable, endedAt(Math.max(now, latest.startAt + MINUTE), work));
  const last = counted.at(-1);
  const duties = dutiesOf(calendar, counted);
  const index = duties.findIndex((each) => each?.at(-1) === last);
  const duty = duties[index];
  if (!last || !duty) return null;

  const { dutyMinutes, takenAfter } = timeInDuty(duty);
  const rule = mealsOfWeek(calendar, index)[takenAfter.length];
  if (!rule) return null;
  const dueAt = last.punchedOut + (rule.byMinutes - dutyMinutes) * MINUTE;

  const toCome = timetable
    .planAt(index)
    .placed.filter(({ endAt }) => endAt >= last.punchedOut)
    .map(({ startAt, endAt }, place) => ({ startAt: place ? startAt : last.punchedOut, endAt }));
  const isNeeded = toCome[0]
    ? dueAt < toCome[0].endAt && dutyMinutes + minutesIn(toCome) > rule.overMinutes
    : dutyMinutes <= rule.byMinutes || dutyMinutes > rule.overMinutes;
  return isNeeded ? { meal: takenAfter.length + 1, dueAt } : null;
}

/** Whether it is time to plan for a meal. */
export function isMealNear(dueAt: Instant, now: Instant): boolean {
  return dueAt - now <= HOUR;
}

/** The first minute in which someone can come back from a break and have had a meal. */
export function mealEndOf(breakStartAt: Instant): Instant {
  return floorToMinute(breakStartAt) + MEAL_MINUTES * MINUTE;
}

/** A missed meal is judged by the settings of its week's last day. */
function mealsOfWeek(calendar: PayCalendar, index: number): MealRule[] {
  const day = calendar.day(index);
  return calendar.policyOn(addDays(day.date, 6 - day.daysIntoWeek)).meals;
}

function endedAt(end: Instant, { shifts }: WorkSoFar): PayShift[] {
  return shifts.map((shift, place) => ({
    ...shift,
    id: String(place),
    endAt: shift.endAt ?? Math.max(shift.startAt, end),
    needsReview: false,
  }));
}
