import { countAttendance } from '@attendance/domain/attendance';
import type { DateRange, Instant, LocalDate } from '@attendance/domain/calendar';
import { includesDate } from '@attendance/domain/leave';
import { between, gt } from 'drizzle-orm';
import { inList, lockedAttendance, matching, type CompanyRow, type Queryable } from '#db';
import { groupByMember } from '../../../lib/group-by';
import { lockedPartOf, unlockedPartOf } from '../../company/profile';
import { readLeaveInForce } from '../../scheduling/schedules';
import { employeesDuring } from './read-employees';

/** A day on which someone was due, and has neither work nor leave. */
export interface NoShow {
  memberId: string;
  date: LocalDate;
}

/** Everyone's, or those of the members named. A day with an open request is left to its decision. */
export async function readNoShows(
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
  now: Instant,
  memberIds?: readonly string[],
): Promise<NoShow[]> {
  const { id: companyId } = company;
  const [locked, unlocked] = [lockedPartOf(company, range), unlockedPartOf(company, range)];
  const { memberId, date, absences } = lockedAttendance;
  const absent = locked
    ? await db
        .select({ memberId, date })
        .from(lockedAttendance)
        .where(
          matching(
            lockedAttendance,
            { companyId },
            between(date, locked.from, locked.to),
            gt(absences, 0),
            memberIds && inList(memberId, memberIds),
          ),
        )
    : [];
  for await (const person of unlocked ? employeesDuring(db, company, unlocked, memberIds) : [])
    for (const day of countAttendance(person.days, person.shifts, now))
      if (day.absences > 0) absent.push({ memberId: person.memberId, date: day.date });
  if (absent.length === 0) return [];

  const leaveOf = groupByMember(await readLeaveInForce(db, { ...range, companyId, memberIds }));
  return absent.filter(
    (day) => !leaveOf.get(day.memberId)?.some((leave) => includesDate(leave, day.date)),
  );
}
