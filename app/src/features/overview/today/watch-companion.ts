import { MINUTE } from '@attendance/domain/calendar';
import { useQuery } from '#runtime';

/** A shift may start or end elsewhere while another screen is in view, and the zone watch must follow. */
export function WatchCompanion(): null {
  useQuery('getToday', undefined, { everyMs: 5 * MINUTE });
  return null;
}
