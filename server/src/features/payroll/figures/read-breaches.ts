import { workAsPlanned } from '@attendance/domain/attendance';
import type { DateRange, Instant } from '@attendance/domain/calendar';
import {
  breachesIn,
  hasLimits,
  rangeBearingOnLimits,
  type Breach,
} from '@attendance/domain/limits';
import type { CompanyRow, Queryable } from '#db';
import { paced } from '../../../pacing/paced';
import { readWorkLimits } from '../../scheduling/limits';
import { loadHours } from '../../scheduling/schedules';
import { DAYS_AT_ONCE } from './figures-of';
import { loadCalendar } from './load-calendar';
import { readPayShifts } from './read-pay-shifts';
import { readRoster } from './read-roster';

/** By member, where the time worked so far passes the company's limits. */
export async function readBreaches(
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
  now: Instant,
  among?: readonly string[],
): Promise<Map<string, Breach[]>> {
  const breachesOf = new Map<string, Breach[]>();
  const limits = await readWorkLimits(db, company.id);
  if (!hasLimits(limits)) return breachesOf;

  const [calendar, roster] = await Promise.all([
    loadCalendar(db, company, rangeBearingOnLimits(range, limits), {}, among),
    readRoster(db, company, range, among),
  ]);
  const schedules = await loadHours(db, company.id, calendar.reach, among);
  const batchSize = Math.ceil(DAYS_AT_ONCE / calendar.countedDays.length);
  while (roster.length > 0) {
    const memberIds = roster.splice(0, batchSize).map(({ id }) => id);
    const which = { companyId: company.id, memberIds, ...calendar.shiftSpan };
    const shiftsOf = await readPayShifts(db, which);
    for await (const id of paced(memberIds)) {
      const shifts = workAsPlanned(shiftsOf(id), [], now);
      breachesOf.set(
        id,
        breachesIn(range, limits, calendar, { shifts, blocksOn: schedules.blocksOf(id) }),
      );
    }
  }
  return breachesOf;
}
