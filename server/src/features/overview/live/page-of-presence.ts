import {
  headCountsOf,
  LIVE_FILTERS,
  type LivePerson,
  type ParsedInput,
  type Reply,
  type Routes,
} from '@attendance/contract';
import { groupBy } from '../../../lib/group-by';
import { firstByName, readMatching } from '../../company/memberships';

type Presence = Reply<'getPresence'>;

/** Keeps the first people by name of those who are asked for, and counts the rest. */
export async function pageOfPresence(
  presence: Presence,
  { limit = Infinity, search, show }: ParsedInput<Routes['getPresence']>['query'],
): Promise<Presence> {
  const { zones, offShift, dueLater } = presence;
  const everyone = [zones.flatMap(({ members }) => members), offShift, dueLater ?? []].flat<
    LivePerson[][]
  >();
  const shown = show ? everyone.filter(LIVE_FILTERS[show]) : everyone;
  const matching = new Set(await readMatching(shown, search, ({ displayName }) => displayName));
  if (Math.min(limit, matching.size) === everyone.length) return presence;

  const kept = new Set(await firstByName(matching, limit));
  const isKept = (person: LivePerson): boolean => kept.has(person);
  const sizesOf = (groups: Iterable<[string | undefined, LivePerson[]]>): Record<string, number> =>
    Object.fromEntries(
      [...groups].flatMap(([key, people]) =>
        key ? [[key, people.filter((person) => matching.has(person)).length]] : [],
      ),
    );
  const groups = sizesOf([
    ...zones.map(({ id, members }): [string, LivePerson[]] => [id ?? 'no_zone', members]),
    ...groupBy(offShift, ({ state }) => state),
    ['due_later', dueLater ?? []],
  ]);
  const resting = sizesOf(groupBy(offShift, ({ zoneId }) => zoneId));
  return {
    ...presence,
    zones: zones.map((zone) => ({ ...zone, members: zone.members.filter(isKept) })),
    offShift: offShift.filter(isKept),
    dueLater: dueLater?.filter(isKept),
    page: { counts: headCountsOf(everyone), matching: matching.size, groups, resting },
  };
}
