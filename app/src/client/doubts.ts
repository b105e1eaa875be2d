import type { ListedLooseEnd } from '@attendance/contract';
import { WallClock, type Instant } from '@attendance/domain/calendar';
import {
  directionDoubt,
  looseEndsOf,
  type DirectionDoubt,
  type LooseEnd,
} from '@attendance/domain/workday';
import { isAnswerWaiting, knownBlocks, knownShifts } from './known-shifts';
import type { Work } from './work';

/** Why the person must say whether they are arriving or leaving. It needs no network. */
export function knownDoubt(work: Work, now: Instant): DirectionDoubt | null {
  const wallClock = new WallClock(work.me.company?.utcOffsets ?? []);
  return directionDoubt(knownShifts(work, now), knownBlocks(work.today), wallClock, now);
}

/** The shifts whose true end the person has yet to give, oldest first. */
export function knownLooseEnds(work: Work, now: Instant): LooseEnd[] {
  const earlier = (work.today?.looseEnds ?? [])
    .map(readLooseEnd)
    .filter((end) => !isAnswerWaiting(work.waiting, end));
  return [...earlier, ...looseEndsOf(knownShifts(work, now), knownBlocks(work.today), now)];
}

export function readLooseEnd({ kind, startAt, endAt, dueAt, backAt }: ListedLooseEnd): LooseEnd {
  return {
    kind,
    startAt: Date.parse(startAt),
    endAt: Date.parse(endAt),
    dueAt: dueAt === null ? null : Date.parse(dueAt),
    backAt: backAt === null ? null : Date.parse(backAt),
  };
}
