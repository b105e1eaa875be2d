import type { Instant, LocalDate } from '@attendance/domain/calendar';
import {
  asHandedOver,
  identicalBlocks,
  placeBlock,
  withoutNotes,
  type Block,
  type ShiftMove,
} from '@attendance/domain/schedules';
import {
  inList,
  openShifts,
  type CompanyRow,
  type CoverRequestRow,
  type OpenShiftRow,
  type Queryable,
} from '#db';
import { scopeOfDays } from '../../schedules';
import { readCrew, type Crew } from '../read-crew';
import { mayTake } from '../open-shifts/offer-open-shifts';
import { hasEnded, moveTo, readOpenShifts } from '../open-shifts/open-shift-rows';
import { partiesOf } from './cover-rows';

/** An open request that can still be carried out. */
export interface StandingRequest {
  crew: Crew;
  moves: ShiftMove[];
  /** Of a claim. */
  shift?: OpenShiftRow;
}

export type SwapTerms = Pick<
  CoverRequestRow,
  'memberId' | 'date' | 'blocks' | 'withMemberId' | 'withDate' | 'withBlocks'
>;

/** By id. An open request that is not among them has lapsed, whether or not that is stored yet. */
export async function findStanding(
  db: Queryable,
  company: CompanyRow,
  requests: readonly CoverRequestRow[],
  now: Instant,
): Promise<Map<string, StandingRequest>> {
  const standing = new Map<string, StandingRequest>();
  const open = requests.filter(({ status }) => status === 'open');
  if (open.length === 0) return standing;

  const { range, memberIds } = scopeOfDays(
    open.flatMap((request) =>
      partiesOf(request).flatMap((memberId) =>
        [request.date, request.withDate ?? request.date].map((date) => ({ memberId, date })),
      ),
    ),
  );
  const crew = await readCrew(db, company, range, { memberIds });
  const shiftIds = open.flatMap(({ openShiftId }) => openShiftId ?? []);
  const shifts = await readOpenShifts(db, company, inList(openShifts.id, shiftIds));

  for (const request of open) {
    const { id, memberId } = request;
    const shift = shifts.find(({ claimId }) => claimId === id);
    if (shift && !hasEnded(company, shift, now) && mayTake(crew, memberId, shift))
      standing.set(id, { crew, shift, moves: [moveTo(memberId, shift, crew)] });
    const moves = movesOfSwap(crew, request, now);
    if (moves) standing.set(id, { crew, moves });
  }
  return standing;
}

/** Nothing once either shift has changed or begun, either person is not free, or they no longer share a team. */
export function movesOfSwap(crew: Crew, swap: SwapTerms, now: Instant): ShiftMove[] | undefined {
  const { memberId, date, blocks, withMemberId, withDate, withBlocks } = swap;
  const [asker, colleague] = [crew.people.get(memberId), crew.people.get(withMemberId ?? '')];
  if (!asker || !colleague || asker.teamId !== colleague.teamId) return undefined;

  const agreed = [{ fromId: asker.id, toId: colleague.id, date, blocks }];
  if (withDate && withBlocks)
    agreed.push({ fromId: colleague.id, toId: asker.id, date: withDate, blocks: withBlocks });
  const moves: ShiftMove[] = [];
  for (const move of agreed) {
    const held = swappableShifts(crew, move.fromId, move.date).filter((block) =>
      move.blocks.some(({ start }) => start === block.start),
    );
    if (!identicalBlocks(withoutNotes(held), move.blocks) || hasBegun(crew, move.date, held, now))
      return undefined;
    moves.push({ ...move, blocks: held.map((one) => asHandedOver(one, move.date, crew.holidays)) });
  }
  return crew.canMake(moves) ? moves : undefined;
}

/** None on a day with any leave, since what that counts depends on the day's blocks. */
export function swappableShifts(crew: Crew, memberId: string, date: LocalDate): Block[] {
  return crew.published.timeOffOf(memberId, date) ? [] : crew.shiftsOf(memberId, date);
}

export function hasBegun(
  { wallClock }: Crew,
  date: LocalDate,
  blocks: readonly Block[],
  now: Instant,
): boolean {
  return blocks.some((block) => placeBlock(wallClock, date, block).startAt <= now);
}
