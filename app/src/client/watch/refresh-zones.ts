import { SECOND } from '@attendance/domain/calendar';
import { isClearOf, type LocationFix } from '@attendance/domain/zones';
import type { Parts } from '../parts';

/** What a background task can spare between taking its fix and sending the exit. */
const TIME_LIMIT = 2.5 * SECOND;

/** A zone may have grown or been added since the last reply, so it is read again before anyone is held to be outside. */
export async function refreshZonesIfOutside(
  { api, work }: Parts,
  fix: LocationFix | null,
): Promise<void> {
  if (!fix || !isClearOf(work.get()?.today?.zones ?? [], fix)) return;
  let timer: ReturnType<typeof setTimeout> | undefined;
  await Promise.race([
    api.refresh('getToday').catch(() => undefined),
    new Promise<void>((resolve) => (timer = setTimeout(resolve, TIME_LIMIT))),
  ]);
  clearTimeout(timer);
}
