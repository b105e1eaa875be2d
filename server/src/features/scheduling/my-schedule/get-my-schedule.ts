import { MAX_COLLEAGUES_NAMED, MY_SCHEDULE_DAYS, type OwnDay } from '@attendance/contract';
import { addDays, datesIn, LATEST_DATE, weekOf, type LocalDate } from '@attendance/domain/calendar';
import { policyOn } from '@attendance/domain/pay';
import { blocksOverlap, worksOnHoliday, type Block } from '@attendance/domain/schedules';
import { wallClockOf } from '@attendance/domain/time-zones';
import { max } from 'drizzle-orm';
import { matching, readCompany, scheduleExceptions } from '#db';
import type { UseCase } from '../../../feature';
import { readSpells } from '../../company/memberships';
import { loadPayPolicies } from '../../terms/pay-rules';
import { readCrew, readTeamId, type Crew } from '../cover';
import { rotaDayOf } from '../rota';

export const getMySchedule: UseCase<'getMySchedule'> = async ({ db, clock }, { caller, query }) => {
  const { companyId, memberId } = caller;
  const company = await readCompany(db, companyId);
  const { from = wallClockOf(company.timeZone).dateAt(clock()) } = query;
  const range = { from, to: addDays(from, MY_SCHEDULE_DAYS - 1) };
  const dates = datesIn(range).filter((date) => date <= LATEST_DATE);
  const teamId = await readTeamId(db, caller);
  const [crew, spells, policies, [latest]] = await Promise.all([
    readCrew(db, company, range, { teamId }),
    readSpells(db, caller),
    loadPayPolicies(db, companyId),
    db
      .select({ date: max(scheduleExceptions.date) })
      .from(scheduleExceptions)
      .where(matching(scheduleExceptions, { companyId, memberId })),
  ]);

  const colleaguesOn = await findColleagues(crew, memberId, dates);
  const usualOn = crew.published.usualBlocksOf(memberId);
  const hasUsualHours = dates.some((date) => usualOn(date).length > 0);
  const plannedThrough = latest?.date && weekOf(latest.date, policyOn(policies, from).weekStart).to;
  const days = dates.map((date): OwnDay => {
    const day = rotaDayOf(crew.published, memberId, spells, date);
    const holiday = crew.holidays.find((one) => one.date === date);
    return {
      ...day,
      date,
      isUnusual: day.changed && hasUsualHours,
      isUnplanned: !hasUsualHours && date > (plannedThrough ?? ''),
      holiday: holiday && { ...holiday, comesIn: !day.absence && worksOnHoliday(day.blocks) },
      colleagues: colleaguesOn.get(date),
    };
  });
  return { days, lastPlanned: latest?.date ?? null };
};

/** By date, who is in at the same time and site. Someone on leave is simply not among them. */
async function findColleagues(
  crew: Crew,
  memberId: string,
  dates: readonly LocalDate[],
): Promise<Map<LocalDate, OwnDay['colleagues']>> {
  const working = dates
    .map((date) => ({ date, own: crew.shiftsOf(memberId, date), count: 0, names: [] as string[] }))
    .filter(({ own }) => own.length > 0);
  if (working.length === 0) return new Map();
  for await (const { id, displayName } of crew.everyone())
    for (const day of id === memberId ? [] : working) {
      const isTogether = crew
        .shiftsOf(id, day.date)
        .some((theirs) => day.own.some((own) => areTogether(own, theirs)));
      if (isTogether && ++day.count <= MAX_COLLEAGUES_NAMED) day.names.push(displayName);
    }
  return new Map(
    working.flatMap(({ date, count, names }) => (count > 0 ? [[date, { count, names }]] : [])),
  );
}

function areTogether(one: Block, other: Block): boolean {
  const isApart = one.zoneId && other.zoneId && one.zoneId !== other.zoneId;
  return !isApart && blocksOverlap(one, other);
}
