import type { Zone } from '@attendance/contract';
import { SECOND } from '@attendance/domain/calendar';
import { isClearOf, type LocationFix } from '@attendance/domain/zones';
import type { Api } from '../api';

/** What a background task can spare between taking its fix and sending the exit. */
const TIME_LIMIT = 2.5 * SECOND;

/** A zone may have grown or been added, so they are read again before anyone is held to be outside. */
export function zonesToJudge(api: Api, known: Zone[], fix: LocationFix | null): Promise<Zone[]> {
  if (!fix || !isClearOf(known, fix)) return Promise.resolve(known);
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(known), TIME_LIMIT);
    void api
      .refresh('getToday')
      .then(
        ({ zones }) => resolve(zones),
        () => resolve(known),
      )
      .finally(() => clearTimeout(timer));
  });
}
