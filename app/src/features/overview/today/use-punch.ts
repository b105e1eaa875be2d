import type { Attempt } from '#client';
import { useAction, type Action } from '#runtime';
import { useAnnounce } from './use-announce';

/** Busy only until the punch is saved. Its result is told when it comes. */
export function usePunch(make: () => Promise<Attempt>): Action<[]> {
  const announce = useAnnounce();
  return useAction(async () => void announce(await make()));
}
