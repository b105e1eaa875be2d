import { rangeOf, type TimesheetDay } from '@attendance/contract';
import type { WallClock } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import type { UseCase } from '../../feature';
import { memberInView } from '../members';
import { presentShift, readCompanyUpToDate } from '../shifts';
import { zoneNamesOf } from '../zones';
import { describePeriod } from './describe-period';
import { figuresOfMember } from './figures-of';
import type { DayFigures } from './member-figures';

export const getTimesheet: UseCase<'getTimesheet'> = async (services, { caller, query }) => {
  const { db } = services;
  const { companyId, memberId } = await memberInView(db, caller, query.memberId);
  const company = await readCompanyUpToDate(services, companyId, memberId);
  const range = rangeOf(query);
  const [{ member, totals, days, wasThereDuring }, period, zoneNames] = await Promise.all([
    figuresOfMember(db, company, range, memberId),
    describePeriod(db, company, range, memberId),
    zoneNamesOf(db, companyId),
  ]);

  const wallClock = wallClockOf(company.timeZone);

  return {
    ...period,
    ...totals,
    memberId,
    employee: member.displayName,
    payrollId: member.payrollId,
    days: days.map((day) => ({
      ...presentDay(day, wallClock, zoneNames),
      employed: wasThereDuring(wallClock.spanOf({ from: day.date, to: day.date })),
    })),
  };
};

function presentDay(
  day: DayFigures,
  wallClock: WallClock,
  zoneNames: ReadonlyMap<string | null, string>,
): Omit<TimesheetDay, 'employed'> {
  return {
    ...day,
    shifts: day.shifts.map((shift) => ({
      ...presentShift(shift),
      zoneName: zoneNames.get(shift.zoneId) ?? null,
    })),
    adjustments: day.adjustments.map((adjustment) =>
      adjustment.kind === 'break'
        ? adjustment
        : {
            ...adjustment,
            punched: wallClock.timeAt(adjustment.punchedAt),
            counted: wallClock.timeAt(adjustment.countedAt),
          },
    ),
  };
}
