import type { DateRange, LocalDate } from '@attendance/domain/calendar';
import { forOvertimeAlone, PayCalendar, type Totals } from '@attendance/domain/pay';
import { wallClockOf } from '@attendance/domain/time-zones';
import type { CompanyRow, MemberRow, Queryable } from '#db';
import type { SharedTerms } from '../../clock/shared-terms';
import { loadSchedules } from '../../scheduling/schedules';
import { loadJobRates, loadRates } from '../../terms/rates';
import { calculatorFor } from './calculate-figures';
import { readStoredDays } from './locked-days';
import type { MemberFigures } from './member-figures';
import { toEmployment } from './read-employment';
import { readPayShifts } from './read-pay-shifts';

/** With the schedules and wages that it rests on, which then need no second read. */
export type Overtime = Pick<Totals, 'pay'> & Pick<MemberFigures, 'schedules' | 'terms'>;

/**
 * One person's overtime pay, from the one pipeline. Everyone who opens the app asks for it, so it reads
 * nothing that only other lines rest on: adjustments, waived meals, and when their record began.
 *
 * @param schedulesThrough For a caller who goes on to read later days from the schedules.
 */
export async function readOvertime(
  db: Queryable,
  { company, membership: member }: { company: CompanyRow; membership: MemberRow },
  { policies, holidays, jobs, plans }: SharedTerms,
  range: DateRange,
  schedulesThrough: LocalDate = range.to,
): Promise<Overtime> {
  const wallClock = wallClockOf(company.timeZone);
  const calendar = new PayCalendar(
    { wallClock, policies: forOvertimeAlone(policies), holidays, jobs },
    range,
  );
  const { reach, shiftSpan } = calendar;
  const to = schedulesThrough > reach.to ? schedulesThrough : reach.to;
  const [companyId, memberIds] = [company.id, [member.id]];
  const [schedules, shiftsOf, ratesOf, jobRatesOf, storedDaysOf] = await Promise.all([
    loadSchedules(db, companyId, { from: reach.from, to }, memberIds, { followedAmong: plans }),
    readPayShifts(db, { companyId, memberIds, ...shiftSpan }),
    loadRates(db, companyId, memberIds),
    calendar.hasJobs ? loadJobRates(db, companyId, memberIds) : null,
    readStoredDays(db, company, calendar, memberIds),
  ]);
  const calculate = calculatorFor(company, calendar, schedules);
  const { totals, terms } = calculate({
    member,
    shifts: shiftsOf(member.id),
    rates: ratesOf.get(member.id) ?? [],
    jobRates: jobRatesOf?.get(member.id),
    employment: toEmployment(member, reach.from, wallClock),
    employments: [],
    adjustments: undefined,
    waivedMeals: undefined,
    storedDays: storedDaysOf(member.id),
  }).figures;
  return { pay: totals.pay, schedules, terms };
}
