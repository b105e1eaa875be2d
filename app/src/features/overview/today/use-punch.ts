import type { Attempt } from '#client';
import { QUEUED, useAction, type Action } from '#runtime';
import { useAnnounce } from './use-announce';

/** Busy only until the punch is saved. Its result is told when it comes. */
export function usePunch<Args extends unknown[]>(
  make: (...args: Args) => Promise<Attempt>,
): Action<Args> {
  const announce = useAnnounce();
  return useAction(async (...args: Args) => {
    const attempt = await make(...args);
    void announce(attempt);
    return 'saved' in attempt && QUEUED;
  });
}
