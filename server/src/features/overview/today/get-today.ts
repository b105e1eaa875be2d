import { addDays, monthOf, rangeOfMonth } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { presentShift, shiftsDuring } from '../../clock/shifts';
import { zonesInUse } from '../../company/zones';
import { figuresOfMember } from '../../payroll/figures';
import { readPlannedDays } from './read-planned-days';

const DAYS_AHEAD = 14;

export const getToday: UseCase<'getToday'> = async ({ db, clock }, { caller }) => {
  const { companyId, memberId } = caller;
  const company = await readCompany(db, companyId);
  const wallClock = wallClockOf(company.timeZone);
  const today = wallClock.dateAt(clock());
  const month = monthOf(today);
  const range = { from: addDays(today, -1), to: addDays(today, DAYS_AHEAD) };

  const [shifts, days, zones, { totals }] = await Promise.all([
    shiftsDuring(db, caller, wallClock.spanOf(range)),
    readPlannedDays(db, caller, wallClock, range),
    zonesInUse(db, [companyId]),
    figuresOfMember(db, company, rangeOfMonth(month), memberId),
  ]);
  return {
    memberId,
    shifts: shifts.map(presentShift),
    days,
    zones,
    month: { month, pay: totals.pay },
  };
};
