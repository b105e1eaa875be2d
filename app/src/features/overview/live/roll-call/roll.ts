import type { Reply } from '@attendance/contract';
import { byName } from '@attendance/domain/typed';
import { groupsBySite } from '../live-rows';

export interface RollEntry {
  id: string;
  displayName: string;
  /** The zone's name, if there was one. */
  site: string | null;
  /** Someone who has `left` was on the roll when it began, and has clocked out since. */
  state: 'on_shift' | 'on_break' | 'left' | 'not_arrived';
}

/**
 * Who to look for. Leaving a zone ends a shift, and so does an evacuation: nobody who was at work
 * drops off the roll, whatever the latest list says.
 */
export function rollOf(
  presence: Reply<'getPresence'> | undefined,
  before: readonly RollEntry[],
): RollEntry[] {
  if (!presence) return [...before];
  const roll = new Map(
    before
      .filter(isExpected)
      .map((entry): [string, RollEntry] => [entry.id, { ...entry, state: 'left' }]),
  );

  for (const { kind, zoneName, people } of groupsBySite(presence)) {
    for (const { id, displayName, ...person } of people) {
      const state = 'state' in person ? person.state : 'on_shift';
      if (
        state === 'on_shift' ||
        state === 'on_break' ||
        (state === 'not_arrived' && !roll.has(id))
      )
        roll.set(id, { id, displayName, state, site: (kind === 'zone' && zoneName) || null });
    }
  }

  const sites = [
    ...new Set([
      ...presence.zones.map(({ name }) => name),
      ...before.flatMap(({ site }) => site ?? []),
      null,
    ]),
  ];
  const placeOf = (entry: RollEntry): number =>
    isExpected(entry) ? sites.indexOf(entry.site) : sites.length;
  return [...roll.values()].sort(byName()).sort((a, b) => placeOf(a) - placeOf(b));
}

/** Someone who has not clocked in is listed, in case they forgot, but nobody waits for them. */
export const isExpected = ({ state }: RollEntry): boolean => state !== 'not_arrived';
