import { WallClock, type Instant } from '@attendance/domain/calendar';
import {
  calendarAround,
  mealEndOf,
  nextMealOf,
  type NextMeal,
  type WorkSoFar,
} from '@attendance/domain/pay';
import { justEnded } from '@attendance/domain/workday';
import { knownShifts, openShiftOf } from './known-shifts';
import type { Work } from './work';

export interface KnownMeal extends NextMeal {
  /** During a break, when it will have been long enough to be this meal. */
  breakCountsAt: Instant | null;
}

/** What the pay rules need to count the person's time, with the punches that still wait. */
export function workSoFar(work: Work, now: Instant): WorkSoFar {
  const { days = [], payRules = [] } = work.today ?? {};
  const wallClock = new WallClock(work.me.company?.utcOffsets ?? []);
  return {
    calendar: calendarAround(now, wallClock, payRules),
    blocksOn: (date) => days.find((day) => day.date === date)?.hours ?? [],
    shifts: knownShifts(work, now),
    now,
  };
}

/** The meal that someone on shift or on a break has yet to have. It needs no network. */
export function knownMeal(work: Work, now: Instant): KnownMeal | null {
  const { today } = work;
  if (today?.exempt || !today?.payRules.some(({ meals }) => meals.length > 0)) return null;

  const shifts = knownShifts(work, now);
  const ended = justEnded(shifts, now);
  const breakCountsAt = ended?.endMethod === 'break' ? mealEndOf(ended.endAt) : null;
  const meal = (breakCountsAt !== null || openShiftOf(shifts)) && nextMealOf(workSoFar(work, now));
  return meal ? { ...meal, breakCountsAt } : null;
}
