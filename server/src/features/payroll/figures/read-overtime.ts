import { isDuring, type DateRange, type Span } from '@attendance/domain/calendar';
import { rangeAround } from '@attendance/domain/leave';
import { forOvertimeAlone, PayCalendar, type Totals } from '@attendance/domain/pay';
import { MAX_SHIFT_LENGTH } from '@attendance/domain/shifts';
import { wallClockOf } from '@attendance/domain/time-zones';
import type { CompanyRow, MemberRow, Queryable } from '#db';
import type { SharedTerms } from '../../clock/shared-terms';
import { loadSchedules } from '../../scheduling/schedules';
import { loadJobRates, loadRates } from '../../terms/rates';
import { calculatorFor } from './calculate-figures';
import { readStoredDays } from './locked-days';
import type { MemberFigures } from './member-figures';
import { toEmployment } from './read-employment';
import { readPayShifts, type BriefShift } from './read-pay-shifts';

/** With the records that it rests on, which then need no second read. */
export type Overtime = Pick<Totals, 'pay'> &
  Pick<MemberFigures<BriefShift>, 'schedules' | 'terms' | 'shifts'>;

/**
 * One person's overtime pay, from the one pipeline. Everyone who opens the app asks for it, so it reads
 * nothing that only other lines rest on: adjustments, waived meals, and when their record began.
 *
 * @param alsoDuring For a caller who goes on to use this span's shifts, and the schedules of their days.
 */
export async function readOvertime(
  db: Queryable,
  { company, membership: member }: { company: CompanyRow; membership: MemberRow },
  { policies, holidays, jobs, plans }: SharedTerms,
  range: DateRange,
  alsoDuring?: Span,
): Promise<Overtime> {
  const wallClock = wallClockOf(company.timeZone);
  const calendar = new PayCalendar(
    { wallClock, policies: forOvertimeAlone(policies), holidays, jobs },
    range,
  );
  const { reach, shiftSpan } = calendar;
  const { startAt, endAt } = alsoDuring ?? shiftSpan;
  const span = {
    startAt: Math.min(startAt, shiftSpan.startAt),
    endAt: Math.max(endAt, shiftSpan.endAt),
  };
  const days = wallClock.datesOf({ startAt: startAt - MAX_SHIFT_LENGTH, endAt });
  const [companyId, memberIds] = [company.id, [member.id]];
  const [schedules, shiftsOf, ratesOf, jobRatesOf, storedDaysOf] = await Promise.all([
    loadSchedules(db, companyId, rangeAround(reach, [days]), memberIds, { followedAmong: plans }),
    readPayShifts(db, { companyId, memberIds, ...span }),
    loadRates(db, companyId, memberIds),
    calendar.hasJobs ? loadJobRates(db, companyId, memberIds) : null,
    readStoredDays(db, company, calendar, memberIds),
  ]);
  const shifts = shiftsOf(member.id);
  const calculate = calculatorFor(company, calendar, schedules);
  const { totals, terms } = calculate({
    member,
    shifts: shifts.filter((shift) => isDuring(shiftSpan, shift)),
    rates: ratesOf.get(member.id) ?? [],
    jobRates: jobRatesOf?.get(member.id),
    employment: toEmployment(member, reach.from, wallClock),
    employments: [],
    adjustments: undefined,
    waivedMeals: undefined,
    storedDays: storedDaysOf(member.id),
  }).figures;
  return { pay: totals.pay, schedules, terms, shifts };
}
