import { presentLine, rangeOf } from '@attendance/contract';
import { periodLinesOf } from '@attendance/domain/pay';
import { wallClockOf } from '@attendance/domain/time-zones';
import { readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { groupBy } from '../../../lib/group-by';
import { memberInView } from '../../company/memberships';
import { zoneNamesOf } from '../../company/zones';
import {
  describePeriod,
  figuresOfMember,
  readAdjustments,
  readBreaches,
  readMealWaivers,
} from '../figures';
import { presentDay } from './present-day';

export const getTimesheet: UseCase<'getTimesheet'> = async ({ db, clock }, { caller, query }) => {
  const { companyId, memberId } = await memberInView(db, caller, query.memberId);
  const company = await readCompany(db, companyId);
  const range = rangeOf(query);
  const theirDays = { ...range, companyId, memberIds: [memberId] };
  const [figures, period, zoneNames, adjustments, waivers, breachesOf] = await Promise.all([
    figuresOfMember(db, company, range, memberId),
    describePeriod(db, company, range, memberId),
    zoneNamesOf(db, companyId),
    readAdjustments(db, theirDays),
    readMealWaivers(db, theirDays),
    readBreaches(db, company, range, clock(), [memberId]),
  ]);

  const { member, totals, days, wasThereDuring } = figures;
  const reasons = new Map(adjustments.map(({ id, reason }) => [id, reason]));
  const breachesOn = groupBy(breachesOf.get(memberId) ?? [], ({ date }) => date);
  const wallClock = wallClockOf(company.timeZone);

  return {
    ...period,
    ...totals,
    memberId,
    employee: member.displayName,
    payrollId: member.payrollId,
    payLines: periodLinesOf(days).map((line) => ({ ...line, ...presentLine(line, reasons) })),
    days: days.map((day) => ({
      ...presentDay(day, { wallClock, zoneNames, reasons, waivers }),
      breaches: breachesOn.get(day.date),
      employed: wasThereDuring(wallClock.spanOf({ from: day.date, to: day.date })),
    })),
  };
};
