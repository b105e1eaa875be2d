import type { Today } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import { needsPunchedBreaks, policyOn } from '@attendance/domain/pay';
import type { DirectionDoubt, KnownShift, LooseEnd } from '@attendance/domain/workday';
import {
  assumedJobId,
  knownDoubt,
  knownLooseEnds,
  knownMeal,
  knownShifts,
  openShiftOf,
  type KnownMeal,
} from '#client';
import { useClient, useMinute, useSignal, useToday, type Query } from '#runtime';
import { useTodayQuery } from './use-today-query';

export interface WorkInView {
  query: Query<unknown>;
  today: Today | null;
  /** With the punches that still wait. */
  shifts: KnownShift[];
  openShift: KnownShift | undefined;
  doubt: DirectionDoubt | null;
  looseEnds: LooseEnd[];
  meal: KnownMeal | null;
  mustPickJob: boolean;
  allowsBreaks: boolean;
  now: Instant;
}

export function useWork(): WorkInView {
  const work = useSignal(useClient().work);
  const now = useMinute();
  const query = useTodayQuery();
  const policy = policyOn(work?.today?.payRules ?? [], useToday());
  const shifts = work ? knownShifts(work, now) : [];
  const openShift = openShiftOf(shifts);
  const doubt = work && knownDoubt(work, now);
  const mayStart = work !== null && (!openShift || doubt !== null);
  return {
    query,
    today: work?.today ?? null,
    shifts,
    openShift,
    doubt,
    looseEnds: work ? knownLooseEnds(work, now) : [],
    meal: work && knownMeal(work, now),
    mustPickJob: mayStart && assumedJobId(work, now) === undefined,
    allowsBreaks: Boolean(work?.me.company?.allowBreaks) || needsPunchedBreaks(policy),
    now,
  };
}
