import type { WeeklyForecast } from '@attendance/contract';
import { forecastWeek, weeklyThresholdsOf } from '@attendance/domain/attendance';
import { weekOf } from '@attendance/domain/calendar';
import { PayCalendar, policyOn } from '@attendance/domain/pay';
import { wallClockOf } from '@attendance/domain/time-zones';
import { readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { loadHolidays } from '../../terms/holidays';
import { loadPayPolicies } from '../../terms/pay-rules';
import { employeesDuring } from './read-employees';

export const getWeeklyForecast: UseCase<'getWeeklyForecast'> = async (
  { db, clock },
  { caller },
) => {
  const [company, policies] = await Promise.all([
    readCompany(db, caller.companyId),
    loadPayPolicies(db, caller.companyId),
  ]);
  const now = clock();
  const wallClock = wallClockOf(company.timeZone);
  const today = wallClock.dateAt(now);
  const policy = policyOn(policies, today);
  const thresholds = weeklyThresholdsOf(policy);
  if (thresholds.length === 0) return { items: [] };

  const week = weekOf(today, policy.weekStart);
  const holidays = await loadHolidays(db, company.id, week);
  const calendar = new PayCalendar({ wallClock, policies, holidays, hasNoSalaries: true }, week);
  const items: WeeklyForecast[] = [];
  for await (const { memberId, displayName, ...soFar } of employeesDuring(
    db,
    company,
    week,
    caller.reach.memberIds,
  )) {
    const forecast = forecastWeek(calendar, thresholds, soFar, now);
    if (forecast) items.push({ memberId, displayName, ...forecast });
  }
  return { items: items.sort((a, b) => b.minutesExpected - a.minutesExpected) };
};
