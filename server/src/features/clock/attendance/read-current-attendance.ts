import { isOnBreak, type ExpectedDay } from '@attendance/domain/attendance';
import { addDays, type Instant } from '@attendance/domain/calendar';
import { calendarAround, nextMealOf, type NextMeal } from '@attendance/domain/pay';
import { wallClockOf } from '@attendance/domain/time-zones';
import type { CompanyRow, Queryable } from '#db';
import { readPeople } from '../../company/memberships';
import { exemptOn } from '../../terms/rates';
import { loadExpectations } from './load-expectations';
import { readRecentShifts, type RecentShift } from './read-recent-shifts';

export interface CurrentAttendance {
  id: string;
  displayName: string;
  /** Yesterday and today. */
  days: ExpectedDay[];
  /** Oldest first, so an open one is last. */
  shifts: RecentShift[];
  /** For someone on shift or on a break. */
  nextMeal: NextMeal | null;
}

/** Every active member, or those named, with what is expected of them now and the shifts that bear on it. */
export async function* readCurrentAttendance(
  db: Queryable,
  company: Pick<CompanyRow, 'id' | 'timeZone'>,
  now: Instant,
  memberIds?: readonly string[],
): AsyncGenerator<CurrentAttendance> {
  const wallClock = wallClockOf(company.timeZone);
  const today = wallClock.dateAt(now);
  const range = { from: addDays(today, -1), to: today };
  const [shiftsOf, active, { daysOf, schedules, policies }] = await Promise.all([
    readRecentShifts(db, company.id, wallClock.startOf(today), now, memberIds),
    readPeople(db, company, range, { status: 'active', memberIds }),
    loadExpectations(db, company, range, memberIds),
  ]);
  const hasMeals = policies.some(({ meals }) => meals.length > 0);
  const calendar = hasMeals && calendarAround(now, wallClock, policies);
  const exempt = hasMeals ? await exemptOn(db, company.id, today, memberIds) : null;

  function nextMealFor(id: string): NextMeal | null {
    const shifts = shiftsOf.get(id);
    if (!calendar || !shifts || exempt?.has(id)) return null;
    const isAtWork = shifts.at(-1)?.endAt === null || isOnBreak(shifts, now);
    return isAtWork
      ? nextMealOf({ calendar, blocksOn: schedules.blocksOf(id), shifts, now })
      : null;
  }

  for await (const { id, displayName, employments } of active)
    yield {
      id,
      displayName,
      days: daysOf(id, employments),
      shifts: shiftsOf.get(id) ?? [],
      nextMeal: nextMealFor(id),
    };
}
