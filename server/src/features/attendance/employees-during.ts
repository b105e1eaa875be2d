import type { ExpectedDay, OpenSpan } from '@attendance/domain/attendance';
import { addDays, daysBetween, type DateRange } from '@attendance/domain/calendar';
import type { BlocksOn } from '@attendance/domain/schedule';
import { wallClockOf } from '@attendance/domain/time-zones';
import { and, eq, inArray } from 'drizzle-orm';
import { members, shifts, type CompanyRow, type Queryable } from '../../db';
import { groupByMember } from '../../group-by-member';
import { overlapping } from '../shifts';
import { loadExpectations } from './load-expectations';
import { readPeople } from './read-people';

/** A batch of this many person-days takes a few milliseconds, so punches never wait long behind one. */
const DAYS_AT_ONCE = 4000;

interface Employee {
  memberId: string;
  displayName: string;
  blocksOn: BlocksOn;
  /** The range, with one day on either side. */
  days: ExpectedDay[];
  shifts: OpenSpan[];
}

/** What was expected of everyone employed in a range, or of those named, and their shifts. */
export async function* employeesDuring(
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
  memberIds?: readonly string[],
): AsyncGenerator<Employee> {
  const wallClock = wallClockOf(company.timeZone);
  const reach = { from: addDays(range.from, -1), to: addDays(range.to, 1) };
  const [{ schedules, daysOf }, people] = await Promise.all([
    loadExpectations(db, company, reach),
    readPeople(
      db,
      company.id,
      wallClock.spanOf(range),
      memberIds && inArray(members.id, memberIds),
    ),
  ]);
  const waiting = people.filter(({ employments }) => employments.length > 0);
  const batchSize = Math.ceil(DAYS_AT_ONCE / daysBetween(reach.from, reach.to));
  const { companyId, memberId, startAt, endAt } = shifts;

  while (waiting.length > 0) {
    const batch = waiting.splice(0, batchSize);
    const ids = batch.map(({ id }) => id);
    const shiftsOf = await db
      .select({ memberId, startAt, endAt })
      .from(shifts, { forceIndex: 'PRIMARY' })
      .where(
        and(
          eq(companyId, company.id),
          inArray(memberId, ids),
          overlapping(wallClock.spanOf(reach)),
        ),
      )
      .orderBy(companyId, memberId, startAt)
      .then(groupByMember);
    for (const { id, displayName, employments } of batch) {
      yield {
        memberId: id,
        displayName,
        blocksOn: schedules.blocksOf(id),
        days: daysOf(id, employments),
        shifts: shiftsOf.get(id) ?? [],
      };
    }
  }
}
