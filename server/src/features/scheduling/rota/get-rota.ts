import { may, type Reply, type RotaDay, type RotaMember } from '@attendance/contract';
import { addDays, datesIn, type LocalDate } from '@attendance/domain/calendar';
import { isInSpells, policyOn, type EmploymentSpell } from '@attendance/domain/pay';
import type { Plan, Schedules } from '@attendance/domain/schedules';
import { wallClockOf } from '@attendance/domain/time-zones';
import { readCompany, type Queryable } from '#db';
import type { MemberCaller } from '../../../callers';
import type { UseCase } from '../../../feature';
import { groupByMember } from '../../../lib/group-by';
import { readPeople, sortByName, spellsOf } from '../../company/memberships';
import { teamsOfMembers } from '../../company/teams';
import { daySubject, readTermRevisions } from '../../terms/dated-terms';
import { loadHolidays } from '../../terms/holidays';
import { loadPayPolicies } from '../../terms/pay-rules';
import { patternNames } from '../patterns';
import { loadRota } from '../schedules';
import { readPageOfRota } from './read-page-of-rota';

const NOT_EMPLOYED: RotaDay = { blocks: [], absence: null, changed: false, notEmployed: true };

export const getRota: UseCase<'getRota'> = async ({ db }, { caller, query }) =>
  readPageOfRota(await readRota(db, caller, query.from), query);

export async function readRota(
  db: Queryable,
  caller: MemberCaller,
  from: LocalDate,
): Promise<Reply<'getRota'>> {
  const { companyId, reach } = caller;
  const week = { from, to: addDays(from, 6) };
  const dates = datesIn(week);
  const subjects = dates.map(daySubject);
  const revisionOf = await readTermRevisions(db, companyId, subjects, reach.memberIds);
  const company = await readCompany(db, companyId);
  const { endAt } = wallClockOf(company.timeZone).spanOf(week);
  const [{ published: schedules, drafted, drafts }, names, people, teamOf, holidays, policies] =
    await Promise.all([
      loadRota(db, company, week, reach.memberIds),
      patternNames(db, companyId),
      readPeople(db, company, week, { status: 'active', memberIds: reach.memberIds }),
      teamsOfMembers(db, companyId),
      // The last night may run into one.
      loadHolidays(db, companyId, { ...week, to: addDays(week.to, 1) }),
      loadPayPolicies(db, companyId),
    ]);
  const draftsOf = groupByMember(drafts);
  const teams = new Set<{ id: string; name: string }>();

  // Thousands of people share a handful of different days, so each is sent once.
  const distinctDays: RotaDay[] = [];
  const places = new Map<string, number>();
  function placeOf(day: RotaDay): number {
    const key = JSON.stringify(day);
    const place = places.get(key) ?? distinctDays.push(day) - 1;
    places.set(key, place);
    return place;
  }

  const rows: RotaMember[] = [];
  for await (const person of people) {
    if (!may(person, 'shifts.work') && person.employments.length === 0) continue;
    const { id, displayName } = person;
    const spells = spellsOf(person);
    const plan = schedules.ownPlanOf(id, week.to);
    const team = teamOf.get(id);
    if (team) teams.add(team);
    const draftDates = draftsOf.get(id)?.map(({ date }) => date);
    rows.push({
      id,
      displayName,
      worksShifts: person.joinedAt < endAt ? person.employments.length > 0 : person.worksShifts,
      follows: sourceOf(plan),
      patternName: names.get(plan?.patternId ?? '') ?? null,
      days: dates.map((date) => placeOf(rotaDayOf(schedules, id, spells, date))),
      drafts:
        draftDates &&
        dates.map((date) =>
          draftDates.includes(date) ? placeOf(rotaDayOf(drafted, id, spells, date)) : null,
        ),
      teamId: team?.id ?? null,
      canChange: may(caller, 'rota.change', id),
      revisions: subjects.map((subject) => revisionOf(subject, id)),
    });
  }
  const inOrder = await sortByName([...teams].map((team) => ({ ...team, displayName: team.name })));
  return {
    from: week.from,
    distinctDays,
    members: rows,
    teams: inOrder.map(({ id, name }) => ({ id, name })),
    holidays,
    lockedThrough: company.lockedThrough,
    weekStart: policyOn(policies, week.from).weekStart,
  };
}

export function rotaDayOf(
  schedules: Schedules,
  memberId: string,
  spells: EmploymentSpell[],
  date: LocalDate,
): RotaDay {
  if (!isInSpells(spells, date)) return NOT_EMPLOYED;
  const leave = schedules.leaveOf(memberId, date);
  return {
    blocks: schedules.blocksOf(memberId)(date),
    absence: schedules.absenceOf(memberId, date),
    leave: leave && { typeId: leave.type.id, minutes: leave.minutes, isApproved: leave.isApproved },
    changed: schedules.hasDayChange(memberId, date),
  };
}

function sourceOf(plan: Plan | undefined): RotaMember['follows'] {
  if (plan?.patternId) return 'pattern';
  return plan?.cycle ? 'own' : 'company';
}
