import {
  addDays,
  datesIn,
  type Instant,
  type LocalDate,
  type LocalTime,
} from '@attendance/domain/calendar';
import { identicalBlocks, withoutNotes, type Block } from '@attendance/domain/schedules';
import { coverRequests, lockCompany, matching, readCompany } from '#db';
import type { UseCase } from '../../../../feature';
import { Refusal } from '../../../../refusal';
import { sortByName } from '../../../company/memberships';
import { writeOnce } from '../../../identity/writes';
import { raiseAlerts } from '../../../messaging/alerts';
import { scopeOfDays } from '../../schedules';
import { readCrew, readTeamId, type Crew } from '../read-crew';
import { coverAlert, insertCoverRequest } from './cover-rows';
import { showCoverRequest } from './list-cover-requests';
import { findStanding, hasBegun, movesOfSwap, swappableShifts } from './standing-requests';

const DAYS_AROUND = 14;

/** It never says why someone is not free, which may be leave. */
export const listSwapOptions: UseCase<'listSwapOptions'> = async (
  { db, clock },
  { caller, query: { date, start, withMemberId } },
) => {
  const { memberId } = caller;
  const now = clock();
  const company = await readCompany(db, caller.companyId);
  const days = withMemberId ? DAYS_AROUND : 0;
  const range = { from: addDays(date, -days), to: addDays(date, days) };
  const crew = await readCrew(db, company, range, {
    teamId: await readTeamId(db, caller),
    memberIds: withMemberId ? [memberId, withMemberId] : undefined,
  });
  if (withMemberId && !crew.people.has(withMemberId)) throw new Refusal('not_found');

  const blocks = blocksToSwap(crew, memberId, date, start, now);
  const works = (colleagueId: string, inReturn?: { date: LocalDate; block: Block }): boolean =>
    movesOfSwap(
      crew,
      {
        memberId,
        date,
        blocks,
        withMemberId: colleagueId,
        withDate: inReturn?.date ?? null,
        withBlocks: inReturn ? [inReturn.block] : null,
      },
      now,
    ) !== undefined;

  const colleagues = [...crew.people.values()].filter(
    ({ id, userId }) => userId && id !== memberId && crew.isOnRota(id, date),
  );
  return {
    items: (await sortByName(colleagues)).map(({ id, displayName }) => ({
      memberId: id,
      displayName,
      isFree: works(id),
    })),
    inReturn: withMemberId
      ? datesIn(range)
          .flatMap((day) =>
            withoutNotes(crew.shiftsOf(withMemberId, day)).map((block) => ({ date: day, block })),
          )
          .filter((shift) => works(withMemberId, shift))
      : [],
  };
};

export const createSwap: UseCase<'createSwap'> = async (services, request) => {
  const { caller, body } = request;
  const { companyId, memberId } = caller;
  const { date, withMemberId, withDate = null } = body;
  const id = await writeOnce(services, request, async (tx) => {
    const now = services.clock();
    const company = await lockCompany(tx, companyId);
    const { range, memberIds } = scopeOfDays([
      { memberId, date },
      { memberId: withMemberId, date: withDate ?? date },
    ]);
    const teamId = await readTeamId(tx, caller);
    const crew = await readCrew(tx, company, range, { memberIds, teamId });
    const colleague = crew.people.get(withMemberId);
    if (!colleague || colleague.id === memberId) throw new Refusal('not_found');

    const terms = {
      date,
      blocks: blocksToSwap(crew, memberId, date, body.start, now),
      withMemberId,
      withDate,
      withBlocks: withDate ? blocksToSwap(crew, withMemberId, withDate, body.withStart, now) : null,
    };
    if (!movesOfSwap(crew, { ...terms, memberId }, now)) throw new Refusal('not_free');
    if (!colleague.userId) throw new Refusal('no_account_to_ask');
    const waiting = await tx
      .select()
      .from(coverRequests)
      .where(matching(coverRequests, { companyId, memberId, withMemberId, date, status: 'open' }));
    const alike = waiting.filter((earlier) => identicalBlocks(earlier.blocks, terms.blocks));
    if ((await findStanding(tx, company, alike, now)).size > 0) throw new Refusal('already_asked');

    const fields = { ...terms, kind: 'swap' as const, reason: body.note ?? null };
    const swap = await insertCoverRequest(tx, caller, fields, now);
    await raiseAlerts(tx, [coverAlert('swap_asked', withMemberId, swap, now)], now);
    return swap.id;
  });
  return showCoverRequest(services, companyId, id);
};

function blocksToSwap(
  crew: Crew,
  memberId: string,
  date: LocalDate,
  start: LocalTime | undefined,
  now: Instant,
): Block[] {
  const blocks = swappableShifts(crew, memberId, date).filter(
    (block) => !start || block.start === start,
  );
  if (blocks.length === 0) throw new Refusal('no_shift');
  if (hasBegun(crew, date, blocks, now)) throw new Refusal('shift_begun');
  return [...withoutNotes(blocks)];
}
