import type { DateRange, LocalDate } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import type { DayCheck } from '@attendance/domain/timesheets';
import { and, between, gte, type Column, type SQL } from 'drizzle-orm';
import {
  excusedNoShows,
  inList,
  leaveRecords,
  matching,
  mealWaivers,
  punches,
  shiftRequests,
  type CompanyRow,
  type Queryable,
} from '#db';
import { groupByMember } from '../../../lib/group-by';
import { isOpenRefusal } from '../../clock/punches';
import { isOpenRequest } from '../../clock/requests';

/** One that Review waits for or, for any other check, one that has been made. */
export interface DayDecision {
  memberId: string;
  date: LocalDate;
  check: DayCheck;
}

/** What a day's figures do not tell of it, by member. */
export async function readDecisions(
  db: Queryable,
  { id: companyId, timeZone }: CompanyRow,
  range: DateRange,
  memberIds?: readonly string[],
): Promise<Map<string, DayDecision[]>> {
  const wallClock = wallClockOf(timeZone);
  const isTheirs = (table: { memberId: Column }): SQL | undefined =>
    memberIds && inList(table.memberId, memberIds);
  const decidedIn = (
    table: typeof mealWaivers | typeof excusedNoShows,
  ): Promise<Omit<DayDecision, 'check'>[]> =>
    db
      .select({ memberId: table.memberId, date: table.date })
      .from(table)
      .where(
        matching(table, { companyId }, isTheirs(table), between(table.date, range.from, range.to)),
      );

  const [requests, refused, leave, waived, excused] = await Promise.all([
    db
      .select({
        memberId: shiftRequests.memberId,
        at: shiftRequests.at,
        punchAt: shiftRequests.punchAt,
      })
      .from(shiftRequests)
      .where(and(isOpenRequest(companyId), isTheirs(shiftRequests))),
    db
      .select({ memberId: punches.memberId, at: punches.happenedAt })
      .from(punches, { forceIndex: 'by_review' })
      .where(and(isOpenRefusal(companyId), isTheirs(punches))),
    db
      .select({ memberId: leaveRecords.memberId, from: leaveRecords.from })
      .from(leaveRecords)
      .where(
        matching(
          leaveRecords,
          { companyId, status: 'open' },
          isTheirs(leaveRecords),
          gte(leaveRecords.to, range.from),
        ),
      ),
    decidedIn(mealWaivers),
    decidedIn(excusedNoShows),
  ]);

  const on = (date: LocalDate, memberId: string, check: DayCheck): DayDecision => ({
    memberId,
    date,
    check,
  });
  return groupByMember([
    ...requests.map((row) => on(wallClock.dateAt(row.punchAt ?? row.at), row.memberId, 'request')),
    ...refused.map((row) => on(wallClock.dateAt(row.at), row.memberId, 'refused_punch')),
    ...leave.map((row) =>
      on(row.from < range.from ? range.from : row.from, row.memberId, 'request'),
    ),
    ...excused.map((row) => on(row.date, row.memberId, 'no_show')),
    ...waived.map((row) => on(row.date, row.memberId, 'missed_meal')),
  ]);
}
