import type { EndedSpan, ExpectedDay } from '@attendance/domain/attendance';
import { addDays, daysBetween, type DateRange } from '@attendance/domain/calendar';
import { isInSpells } from '@attendance/domain/pay';
import type { BlocksOn } from '@attendance/domain/schedules';
import { wallClockOf } from '@attendance/domain/time-zones';
import type { CompanyRow, Queryable } from '#db';
import { groupByMember } from '../../../lib/group-by';
import { paced } from '../../../pacing/paced';
import { readPeople, spellsOf, type EmployedPerson } from '../../company/memberships';
import { readShiftSpans } from '../shifts';
import { loadExpectations } from './load-expectations';

/** The shifts of this many person-days are read in a few milliseconds, which a punch may have to wait. */
const DAYS_AT_ONCE = 4000;

interface Employee {
  memberId: string;
  displayName: string;
  blocksOn: BlocksOn;
  /** The range, with one day on either side. */
  days: ExpectedDay[];
  shifts: EndedSpan[];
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
    loadExpectations(db, company, reach, memberIds),
    readPeople(db, company, range, { memberIds }),
  ]);
  const waiting: EmployedPerson[] = [];
  for await (const person of people) if (person.employments.length > 0) waiting.push(person);
  const batchSize = Math.ceil(DAYS_AT_ONCE / daysBetween(reach.from, reach.to));
  const which = { companyId: company.id, ...wallClock.spanOf(reach) };

  while (waiting.length > 0) {
    const batch = waiting.splice(0, batchSize);
    const ids = batch.map(({ id }) => id);
    const shiftsOf = groupByMember(await readShiftSpans(db, { ...which, memberIds: ids }));
    for await (const person of paced(batch)) {
      const { id, displayName, employments } = person;
      const [spells, blocksOn] = [spellsOf(person), schedules.blocksOf(id)];
      yield {
        memberId: id,
        displayName,
        blocksOn: (date) => (isInSpells(spells, date) ? blocksOn(date) : []),
        days: daysOf(id, employments),
        shifts: shiftsOf.get(id) ?? [],
      };
    }
  }
}
