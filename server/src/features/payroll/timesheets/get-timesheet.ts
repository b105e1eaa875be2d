import { rangeOf, type TimesheetDay } from '@attendance/contract';
import type { WallClock } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { presentShift } from '../../clock/shifts';
import { memberInView } from '../../company/memberships';
import { zoneNamesOf } from '../../company/zones';
import { describePeriod, figuresOfMember, type DayFigures } from '../figures';

export const getTimesheet: UseCase<'getTimesheet'> = async ({ db }, { caller, query }) => {
  const { companyId, memberId } = await memberInView(db, caller, query.memberId);
  const company = await readCompany(db, companyId);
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
