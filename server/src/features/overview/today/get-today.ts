import { addDays, DAY, monthOf, rangeOfMonth } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { readLooseEnds } from '../../clock/loose-ends';
import { presentShift, shiftsDuring } from '../../clock/shifts';
import { zonesInUse } from '../../company/zones';
import { figuresOfMember } from '../../payroll/figures';
import { readOwnTerms } from './read-own-terms';
import { readPlannedDays } from './read-planned-days';

const DAYS_AHEAD = 14;
/** Long enough to be seen after a long weekend. */
const DECISION_SHOWN_FOR = 4 * DAY;

export const getToday: UseCase<'getToday'> = async ({ db, clock }, { caller }) => {
  const { companyId, memberId } = caller;
  const company = await readCompany(db, companyId);
  const wallClock = wallClockOf(company.timeZone);
  const today = wallClock.dateAt(clock());
  const month = monthOf(today);
  const range = { from: addDays(today, -1), to: addDays(today, DAYS_AHEAD) };

  const [shifts, days, zones, { totals }, { looseEnds, endRequests, settledIds }, terms] =
    await Promise.all([
      shiftsDuring(db, caller, wallClock.spanOf(range)),
      readPlannedDays(db, caller, wallClock, range),
      zonesInUse(db, [companyId]),
      figuresOfMember(db, company, rangeOfMonth(month), memberId),
      readLooseEnds(db, company, caller, clock()),
      readOwnTerms(db, caller, today, range),
    ]);
  return {
    memberId,
    shifts: shifts.map(presentShift),
    settledShiftIds: shifts.map(({ id }) => id).filter((id) => settledIds.includes(id)),
    looseEnds: looseEnds.filter(
      ({ startAt }) => Date.parse(startAt) < (shifts[0]?.startAt ?? Infinity),
    ),
    endRequests: endRequests.filter(
      ({ decidedAt }) => !decidedAt || clock() - Date.parse(decidedAt) < DECISION_SHOWN_FOR,
    ),
    days,
    zones,
    ...terms,
    month: { month, pay: totals.pay },
  };
};
