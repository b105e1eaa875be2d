import type { Reply } from '@attendance/contract';
import { addDays, datesIn, daysBetween, type DateRange } from '@attendance/domain/calendar';
import { isInSpells, policyOn } from '@attendance/domain/pay';
import { copyWeek, type DayException } from '@attendance/domain/schedules';
import { lockCompany, readCompany, type CompanyRow, type Queryable } from '#db';
import type { Reach } from '../../../callers';
import type { UseCase } from '../../../feature';
import { readActiveMembers, readPeople, spellsOf } from '../../company/memberships';
import { assertUnlocked } from '../../company/profile';
import { narrowedToTeam } from '../../company/teams';
import { everyZoneOf } from '../../company/zones';
import { writeOnce } from '../../identity/writes';
import { loadJobs } from '../../terms/jobs';
import { loadPayPolicies } from '../../terms/pay-rules';
import { loadRota, saveDrafts } from '../schedules';

interface CopyPlan extends Pick<Reply<'copyRota'>, 'skipped'> {
  days: DayException[];
}

const weekFrom = (from: string): DateRange => ({ from, to: addDays(from, 6) });

export const copyRota: UseCase<'copyRota'> = async (services, request) => {
  const { db } = services;
  const { caller, body } = request;
  const reach = body.teamId ? await narrowedToTeam(db, caller.reach, body.teamId) : caller.reach;
  let plan: CopyPlan | undefined;
  await writeOnce(services, request, async (tx) => {
    const company = await lockCompany(tx, caller.companyId);
    assertUnlocked(company, weekFrom(body.to).to);
    plan = await planCopy(tx, company, reach, body);
    await saveDrafts(tx, company, plan.days);
  });
  const company = await readCompany(db, caller.companyId);
  const { skipped } = plan ?? (await planCopy(db, company, reach, body));
  const { drafts } = await loadRota(db, company, weekFrom(body.to), reach.memberIds);
  return { drafts: drafts.length, skipped };
};

async function planCopy(
  db: Queryable,
  company: CompanyRow,
  { memberIds }: Reach,
  { from, to, replaceDrafts }: { from: string; to: string; replaceDrafts: boolean },
): Promise<CopyPlan> {
  const source = await loadRota(db, company, weekFrom(from), memberIds);
  const target = await loadRota(db, company, weekFrom(to), memberIds);
  const policies = await loadPayPolicies(db, company.id);
  const places = [...(await everyZoneOf(db, company.id)), ...(await loadJobs(db, company.id))];
  const kept = new Set(
    replaceDrafts ? [] : target.drafts.map(({ memberId, date }) => memberId + date),
  );
  const copying = {
    source: source.drafted,
    target: target.drafted,
    dates: datesIn(weekFrom(to)).map((date) => ({
      date,
      sourceDate: addDays(date, daysBetween(to, from)),
    })),
    lockedThrough: company.lockedThrough,
    archivedIds: new Set(places.filter(({ archived }) => archived).map(({ id }) => id)),
    paysHolidayOn: (date: string): boolean => policyOn(policies, date).paidHolidays,
    isKept: (memberId: string, date: string): boolean => kept.has(memberId + date),
  };

  const plan: CopyPlan = { days: [], skipped: [] };
  const active = new Set<string>();
  for await (const { id } of await readActiveMembers(db, company.id, memberIds)) active.add(id);
  for await (const person of await readPeople(db, company, weekFrom(from), { memberIds })) {
    const { id, displayName } = person;
    const spells = spellsOf(person);
    const { days, skipped } = copyWeek(copying, id, {
      wasOnRota: (date) =>
        isInSpells(spells, date) && (active.has(id) || person.employments.length > 0),
      isEmployedOn: (date) => active.has(id) && isInSpells(spells, date),
    });
    plan.days.push(...days);
    plan.skipped.push(...skipped.map((day) => ({ ...day, memberId: id, displayName })));
  }
  return plan;
}
