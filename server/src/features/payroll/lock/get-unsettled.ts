import { MAX_NAMED_WITHOUT_RATE, type PeopleWithoutRate } from '@attendance/contract';
import { addDays, EARLIEST_DATE } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { countOpenRequests } from '../../clock/requests';
import { memberInView } from '../../company/memberships';
import { countOpenLeave } from '../../scheduling/leave';
import { briefFiguresOf } from '../figures';
import { countRefusedPunches } from './count-refused-punches';
import { firstUnlockedDate } from './first-unlocked-date';
import { findPaidNoShows } from './paid-no-shows';

export const getUnsettled: UseCase<'getUnsettled'> = async ({ db, clock }, { caller, query }) => {
  const { memberId } = query;
  if (memberId) await memberInView(db, caller, memberId);
  const company = await readCompany(db, caller.companyId);
  const wallClock = wallClockOf(company.timeZone);
  // A night kept whole may belong to the day after its start.
  const tomorrow = addDays(wallClock.dateAt(clock()), 1);
  const range = {
    from: query.from ?? (await firstUnlockedDate(db, company)),
    to: query.to < tomorrow ? query.to : tomorrow,
  };

  let shiftsToReview = 0;
  const hoursWithoutRate: PeopleWithoutRate = { count: 0, people: [] };
  const overtimeWithoutRate: PeopleWithoutRate = { count: 0, people: [] };
  const among = memberId ? [memberId] : caller.reach.memberIds;
  const everyone = range.from <= range.to ? briefFiguresOf(db, company, range, { among }) : [];
  for await (const { member, days, totals } of everyone) {
    shiftsToReview += totals.shiftsToReview;
    const unrated = days.filter(({ hourlyRate, onPayroll }) => onPayroll && hourlyRate === null);
    for (const [list, measure] of [
      [hoursWithoutRate, 'workedMinutes'],
      [overtimeWithoutRate, 'overtimeMinutes'],
    ] as const) {
      const minutes = unrated.reduce((sum, day) => sum + day[measure], 0);
      if (minutes > 0 && ++list.count <= MAX_NAMED_WITHOUT_RATE)
        list.people.push({ memberId: member.id, employee: member.displayName, minutes });
    }
  }

  const span = wallClock.spanOf(range);
  const asked = query.from ? span : { ...span, startAt: 0 };
  const openLeave = await countOpenLeave(
    db,
    { companyId: company.id, memberIds: among },
    { from: query.from ?? EARLIEST_DATE, to: query.to },
  );
  return {
    shiftsToReview,
    openRequests: openLeave + (await countOpenRequests(db, company.id, asked, among)),
    noShows: (await findPaidNoShows(db, company, range, clock(), among)).length,
    refusedPunches: await countRefusedPunches(db, company, span, clock(), among),
    hoursWithoutRate,
    overtimeWithoutRate,
  };
};
