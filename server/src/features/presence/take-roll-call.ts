import { LONGEST_BREAK, type ExpectedDay } from '@attendance/domain/attendance';
import { addDays, type Instant } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { eq } from 'drizzle-orm';
import { members, type CompanyRow, type Queryable } from '../../db';
import { loadExpectations, readPeople } from '../attendance';
import { readRecentShifts, type RecentShift } from './read-recent-shifts';

export interface RollCall {
  hasSchedule: boolean;
  people: {
    id: string;
    displayName: string;
    /** Yesterday and today. */
    days: ExpectedDay[];
    /** Oldest first, so an open one is last. */
    shifts: RecentShift[];
  }[];
}

/** Every active member, with what is expected of them now and the shifts that bear on it. */
export async function takeRollCall(
  db: Queryable,
  company: Pick<CompanyRow, 'id' | 'timeZone'>,
  now: Instant,
): Promise<RollCall> {
  const wallClock = wallClockOf(company.timeZone);
  const today = wallClock.dateAt(now);
  const range = { from: addDays(today, -1), to: today };
  const [{ schedules, daysOf }, active] = await Promise.all([
    loadExpectations(db, company, range),
    readPeople(db, company.id, wallClock.spanOf(range), eq(members.status, 'active')),
  ]);
  const people: RollCall['people'] = active.map(({ id, displayName, employments }) => ({
    id,
    displayName,
    days: daysOf(id, employments),
    shifts: [],
  }));

  let since = Math.min(wallClock.startOf(today), now - LONGEST_BREAK);
  for (const {
    days: [yesterday],
  } of people) {
    const night = yesterday?.due.at(-1);
    if (night && night.endAt > now) since = Math.min(since, night.startAt);
  }
  const shiftsOf = await readRecentShifts(db, company.id, since);
  for (const person of people) person.shifts = shiftsOf.get(person.id) ?? [];
  return { hasSchedule: schedules.hasSchedule, people };
}
