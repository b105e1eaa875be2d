import {
  MAX_NAMED_AT_CLOSING,
  MAX_NAMED_WITHOUT_RATE,
  type PeopleWithoutRate,
  type Unsettled,
} from '@attendance/contract';
import { addDays, EARLIEST_DATE } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { goesBeyondOvertime, lacksRate, negativePeriodsOf } from '@attendance/domain/timesheets';
import { readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { countOpenRequests } from '../../clock/requests';
import { memberInView } from '../../company/memberships';
import { countOpenLeave } from '../../scheduling/leave';
import { briefFiguresOf } from '../figures';
import { countRefusedPunches } from './count-refused-punches';
import { firstUnlockedDate } from './first-unlocked-date';
import { needsEveryRate } from './needs-every-rate';
import { findPaidNoShows } from './paid-no-shows';
import { tallySignOffs } from './tally-sign-offs';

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
  const negativeGross: Unsettled['negativeGross'] = { count: 0, items: [] };
  const among = memberId ? [memberId] : caller.reach.memberIds;
  const everyone = range.from <= range.to ? briefFiguresOf(db, company, range, { among }) : [];
  const signOffs = await tallySignOffs(db, company, range, clock(), among);
  let isBeyondOvertime = false;
  for await (const figures of everyone) {
    const { member, days, totals } = figures;
    shiftsToReview += totals.shiftsToReview;
    signOffs?.add(figures);
    isBeyondOvertime ||= goesBeyondOvertime(days);
    for (const period of negativePeriodsOf(days, company.payCycles ?? []))
      if (++negativeGross.count <= MAX_NAMED_AT_CLOSING)
        negativeGross.items.push({ memberId: member.id, employee: member.displayName, ...period });
    if (totals.gross !== null) continue;
    const unrated = days.flatMap(({ lines }) => lines.filter(lacksRate));
    for (const [list, lines] of [
      [hoursWithoutRate, unrated],
      [overtimeWithoutRate, unrated.filter(({ item }) => item.isOvertime)],
    ] as const) {
      const sumOf = (measure: 'workedMinutes' | 'minutes'): number =>
        lines.reduce((sum, line) => sum + line[measure], 0);
      const minutes = sumOf('workedMinutes') || sumOf('minutes');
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
    negativeGross,
    needsEveryRate: await needsEveryRate(db, company.id, isBeyondOvertime),
    signOffs: signOffs?.counts,
  };
};
