import { rangeOf, type AttendanceRow } from '@attendance/contract';
import {
  countAttendance,
  sumAttendance,
  type AttendanceCounts,
} from '@attendance/domain/attendance';
import type { DateRange, Instant } from '@attendance/domain/calendar';
import { readCompany, type CompanyRow, type Queryable } from '#db';
import type { UseCase } from '../../../feature';
import { readPeople } from '../../company/memberships';
import { lockedPartOf, unlockedPartOf } from '../../company/profile';
import { readLockedAttendance } from './locked-attendance';
import { employeesDuring } from './read-employees';

export const getAttendance: UseCase<'getAttendance'> = async ({ db, clock }, { caller, query }) => {
  const company = await readCompany(db, caller.companyId);
  const { memberIds } = caller.reach;
  return { items: await readAttendance(db, company, rangeOf(query), clock(), memberIds) };
};

export async function readAttendance(
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
  now: Instant,
  memberIds?: string[],
): Promise<AttendanceRow[]> {
  const [locked, unlocked] = [lockedPartOf(company, range), unlockedPartOf(company, range)];

  const countsOf = new Map<string, AttendanceCounts>();
  function add(memberId: string, parts: AttendanceCounts[]): void {
    countsOf.set(memberId, sumAttendance(parts.concat(countsOf.get(memberId) ?? [])));
  }

  if (locked) {
    const people = await readPeople(db, company, range, { memberIds });
    for await (const { id, employments } of people) if (employments.length > 0) add(id, []);
    for (const row of await readLockedAttendance(db, company.id, locked, memberIds))
      add(row.memberId, [row]);
  }
  if (unlocked) {
    for await (const { memberId, days, shifts } of employeesDuring(
      db,
      company,
      unlocked,
      memberIds,
    ))
      add(memberId, countAttendance(days, shifts, now));
  }
  return [...countsOf].map(([memberId, counts]) => ({ memberId, ...counts }));
}
