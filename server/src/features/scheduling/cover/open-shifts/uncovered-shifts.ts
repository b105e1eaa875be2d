import { rangeOf, type Period } from '@attendance/contract';
import { addDays, datesIn, type Instant, type LocalDate } from '@attendance/domain/calendar';
import { asHandedOver, shiftsAmong, withoutNotes, type Block } from '@attendance/domain/schedules';
import { wallClockOf } from '@attendance/domain/time-zones';
import { and, eq } from 'drizzle-orm';
import {
  lockCompany,
  matching,
  openShifts,
  readCompany,
  type CompanyRow,
  type Queryable,
} from '#db';
import type { UseCase } from '../../../../feature';
import { found } from '../../../../refusal';
import { writeOnce } from '../../../identity/writes';
import { loadSchedules } from '../../schedules';
import { readCrew, readTeamId } from '../read-crew';
import { newOpenShift } from './change-open-shifts';
import { mayTake, tellOfOffers } from './offer-open-shifts';
import {
  hasEnded,
  insertOpenShifts,
  isOnDays,
  presentOpenShift,
  readOpenShifts,
} from './open-shift-rows';
import { readAbsentees } from './read-absentees';

/** Of a longer leave, the first so many. The rest can be opened as they draw near. */
const DAYS_OPENED = 62;
/** A leaver's usual hours would go on for ever. */
const USUAL_DAYS_AFTER_LEAVING = 14;

interface UncoveredShift {
  date: LocalDate;
  block: Block;
  teamId: string | null;
}

export const listUncoveredShifts: UseCase<'listUncoveredShifts'> = async (
  { db, clock },
  { caller, query },
) => {
  const company = await readCompany(db, caller.companyId);
  const { shifts, ...person } = await findUncovered(db, company, query, clock());
  const [first, last] = [shifts[0], shifts.at(-1)];
  if (!first || !last) return { ...person, items: [] };

  const crew = await readCrew(
    db,
    company,
    { from: first.date, to: last.date },
    { memberIds: caller.reach.memberIds, teamId: first.teamId ?? undefined },
  );
  const items = shifts.map((shift) => ({ ...shift, freeCount: 0 }));
  for await (const { id: memberId } of crew.everyone())
    for (const item of items) if (mayTake(crew, memberId, item)) item.freeCount++;
  return { ...person, items };
};

export const openUncoveredShifts: UseCase<'openUncoveredShifts'> = async (services, request) => {
  const { caller, body } = request;
  await writeOnce(services, request, async (tx) => {
    const now = services.clock();
    const company = await lockCompany(tx, caller.companyId);
    const rows = (await findUncovered(tx, company, body, now)).shifts.map((shift) => ({
      ...newOpenShift(company, shift, body, now),
      absenteeId: body.memberId,
      absentFrom: shift.block.start,
    }));
    await insertOpenShifts(tx, company, rows, now);
    await tellOfOffers(tx, company, rows, caller.memberId, now);
  });
  const rows = await readOpenShifts(
    services.db,
    await readCompany(services.db, caller.companyId),
    and(isOnDays(rangeOf(body)), eq(openShifts.absenteeId, body.memberId)),
  );
  return { items: rows.map((row) => presentOpenShift(row)) };
};

/** The whole team will see them, so they come without the notes that were written for one person. */
async function findUncovered(
  db: Queryable,
  company: CompanyRow,
  { memberId, ...period }: Period & { memberId: string },
  now: Instant,
): Promise<{ displayName: string; hasLeft: boolean; shifts: UncoveredShift[] }> {
  const companyId = company.id;
  const teamId = await readTeamId(db, { companyId, memberId });
  const asked = rangeOf(period);
  const yesterday = addDays(wallClockOf(company.timeZone).dateAt(now), -1);
  const from = asked.from > yesterday ? asked.from : yesterday;
  const range = { from, to: addDays(from, DAYS_OPENED - 1) };
  const crew = await readCrew(db, company, range, { memberIds: [memberId] });
  const opened = await db
    .select()
    .from(openShifts)
    .where(matching(openShifts, { companyId, absenteeId: memberId }, isOnDays(range)));

  const person = found(await readAbsentees(db, companyId, [memberId]));
  // A crew has nobody who was removed.
  const published = crew.people.has(memberId)
    ? crew.published
    : await loadSchedules(db, companyId, range, [memberId]);
  const isOnLeave = (date: LocalDate): boolean =>
    published.absenceOf(memberId, date) !== null && crew.isOnRota(memberId, date);
  const { status, leftOn, worksShifts, displayName } = person;
  // Someone who was removed comes no more, though they may be paid until a later last day.
  const isLeftBehind = (date: LocalDate): boolean =>
    leftOn !== null &&
    (status !== 'active' || date > leftOn) &&
    (published.hasDayChange(memberId, date) ||
      (worksShifts && date <= addDays(leftOn, USUAL_DAYS_AFTER_LEAVING)));

  const blocksOn = published.blocksOf(memberId);
  const shifts = datesIn(range)
    .filter((date) => date <= asked.to && (isOnLeave(date) || isLeftBehind(date)))
    .flatMap((date) =>
      withoutNotes(shiftsAmong(blocksOn(date), date, crew.holidays)).map((block) => ({
        date,
        teamId,
        block: asHandedOver(block, date, crew.holidays),
      })),
    )
    .filter(
      (shift) =>
        !hasEnded(company, shift, now) &&
        !opened.some(
          ({ date, absentFrom }) => date === shift.date && absentFrom === shift.block.start,
        ),
    );
  return { displayName, hasLeft: shifts.some(({ date }) => isLeftBehind(date)), shifts };
}
