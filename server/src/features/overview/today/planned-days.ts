import type { Today } from '@attendance/contract';
import { expectedDaysIn } from '@attendance/domain/attendance';
import { datedIn, toIso, type DateRange, type WallClock } from '@attendance/domain/calendar';
import { isInSpells, type Holiday } from '@attendance/domain/pay';
import type { Schedules } from '@attendance/domain/schedules';
import type { MemberRow } from '#db';
import { spellsOf } from '../../company/memberships';

interface Plans {
  schedules: Schedules;
  holidays: readonly Holiday[];
  wallClock: WallClock;
}

export function plannedDaysOf(
  member: MemberRow,
  { schedules, holidays, wallClock }: Plans,
  range: DateRange,
): Today['days'] {
  const spells = spellsOf(member);
  const inRange = datedIn(range, holidays);
  const blocksOn = schedules.blocksOf(member.id);
  const daysOf = expectedDaysIn(range, { wallClock, schedules, holidays, graceMinutesOn: () => 0 });

  return daysOf(member.id, []).map(({ span, blocks, absence, excusedMinutes }) => {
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
      hours: [...blocksOn(date)],
      holidayName: inRange.find((holiday) => holiday.date === date)?.name ?? null,
    };
  });
}
