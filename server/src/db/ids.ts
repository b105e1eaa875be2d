import type { Instant } from '@attendance/domain/calendar';
import { encodeTime, monotonicFactory } from 'ulid';

// Ids are no secrets, since every query is confined to the caller's company.
const nextUlid = monotonicFactory(Math.random);

/** Ids sort by time of creation, so they serve as cursors and new rows lie together. */
export function newId(now: Instant): string {
  return nextUlid(now);
}

/** Sorts before every id that was made from then on. */
export const idFloorAt = (at: Instant): string => encodeTime(at);
