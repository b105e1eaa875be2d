import type { ExpectedDay } from '@attendance/domain/attendance';
import { addDays, type Instant } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import type { CompanyRow, Queryable } from '#db';
import { paced } from '../../../pacing/paced';
import { readPeople } from '../../company/memberships';
import { loadExpectations } from './load-expectations';
import { readRecentShifts, type RecentShift } from './read-recent-shifts';

export interface CurrentAttendance {
  id: string;
  displayName: string;
  /** Yesterday and today. */
  days: ExpectedDay[];
  /** Oldest first, so an open one is last. */
  shifts: RecentShift[];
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
  const [shiftsOf, active, { daysOf }] = await Promise.all([
    readRecentShifts(db, company.id, wallClock.startOf(today), now),
    readPeople(db, company, range, { status: 'active', memberIds }),
    loadExpectations(db, company, range),
  ]);
  for await (const { id, displayName, employments } of paced(active))
    yield { id, displayName, days: daysOf(id, employments), shifts: shiftsOf.get(id) ?? [] };
}
