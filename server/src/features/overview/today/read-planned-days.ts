import type { Today } from '@attendance/contract';
import { expectedDaysIn } from '@attendance/domain/attendance';
import { toIso, type DateRange, type WallClock } from '@attendance/domain/calendar';
import { isInSpells } from '@attendance/domain/pay';
import type { Schedules } from '@attendance/domain/schedules';
import type { MemberRow, Queryable } from '#db';
import { spellsOf } from '../../company/memberships';
import { loadHolidays } from '../../terms/holidays';

export async function readPlannedDays(
  db: Queryable,
  member: MemberRow,
  schedules: Schedules,
  wallClock: WallClock,
  range: DateRange,
): Promise<Today['days']> {
  const { companyId, id: memberId } = member;
  const spells = spellsOf(member);
  const holidays = await loadHolidays(db, companyId);
  const daysOf = expectedDaysIn(range, { wallClock, schedules, holidays, graceMinutesOn: () => 0 });

  return daysOf(memberId, []).map(({ span, blocks, absence, excusedMinutes }) => {
    const date = wallClock.dateAt(span.startAt);
    return {
      date,
      absence,
      leaveMinutes: excusedMinutes,
      blocks: (isInSpells(spells, date) ? blocks : []).map(({ startAt, endAt, jobId }) => ({
        jobId,
        startAt: toIso(startAt),
        endAt: toIso(endAt),
      })),
      hours: [...schedules.blocksOf(memberId)(date)],
      holidayName: holidays.find((holiday) => holiday.date === date)?.name ?? null,
    };
  });
}
