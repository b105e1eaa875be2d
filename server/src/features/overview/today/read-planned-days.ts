import type { Today } from '@attendance/contract';
import { expectedDaysIn } from '@attendance/domain/attendance';
import { addDays, toIso, type DateRange, type WallClock } from '@attendance/domain/calendar';
import { isInSpells } from '@attendance/domain/pay';
import type { Queryable } from '#db';
import type { MemberKey } from '../../../callers';
import { readSpells } from '../../company/memberships';
import { loadSchedules } from '../../scheduling/schedules';
import { loadHolidays } from '../../terms/holidays';

export async function readPlannedDays(
  db: Queryable,
  { companyId, memberId }: MemberKey,
  wallClock: WallClock,
  range: DateRange,
): Promise<Today['days']> {
  const [spells, schedules, holidays] = await Promise.all([
    readSpells(db, { companyId, memberId }),
    loadSchedules(db, companyId, range, [memberId]),
    loadHolidays(db, companyId, { from: range.from, to: addDays(range.to, 1) }),
  ]);
  const daysOf = expectedDaysIn(range, { wallClock, schedules, holidays, graceMinutesOn: () => 0 });

  return daysOf(memberId, []).map(({ span, blocks, absence, excusedMinutes }) => {
    const date = wallClock.dateAt(span.startAt);
    return {
      date,
      absence,
      leaveMinutes: excusedMinutes,
      blocks: (isInSpells(spells, date) ? blocks : []).map(({ startAt, endAt }) => ({
        startAt: toIso(startAt),
        endAt: toIso(endAt),
      })),
      hours: [...schedules.blocksOf(memberId)(date)],
      holidayName: holidays.find((holiday) => holiday.date === date)?.name ?? null,
    };
  });
}
