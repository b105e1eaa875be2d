import {
  LIVE_FILTERS,
  type LiveFilter,
  type LivePerson,
  type PersonOffShift,
  type Reply,
} from '@attendance/contract';
import { OFF_SHIFT_STATES } from '@attendance/domain/attendance';
import { byName, filterByText } from '@attendance/domain/typed';

export type { LivePerson };

/** A zone, or everyone who is off shift for the same reason. */
export interface Group {
  key: string;
  kind: 'zone' | 'no_zone' | PersonOffShift['state'];
  zoneName?: string;
  people: readonly LivePerson[];
  /** How many there are, where the server has left some out. */
  size?: number;
}

/** A group's heading has no person. */
export interface LiveRow {
  group: Group;
  person?: LivePerson;
}

const nameOf = ({ displayName }: LivePerson): string => displayName;

export function groupsOf({ zones, offShift, page }: Reply<'getPresence'>): Group[] {
  return [
    ...zones.map(({ id, name, members }): Group => ({
      key: id ?? 'no_zone',
      kind: id ? 'zone' : 'no_zone',
      zoneName: name,
      size: page?.groups[id ?? 'no_zone'],
      people: [...members].sort(byName()),
    })),
    ...OFF_SHIFT_STATES.map((state) => ({
      key: state,
      kind: state,
      size: page?.groups[state],
      people: offShift.filter((person) => person.state === state).sort(byName()),
    })),
  ];
}

/** The same, with those on a break still in the zone that they were working in. */
export function groupsBySite(presence: Reply<'getPresence'>): Group[] {
  const isOnSite = ({ zoneId }: PersonOffShift): boolean =>
    presence.zones.some(({ id }) => id === zoneId);
  const onSite = presence.offShift.filter(isOnSite);
  const offShift = presence.offShift.filter((person) => !isOnSite(person));
  const restingIn = (zoneId: string | null): number => presence.page?.resting[zoneId ?? ''] ?? 0;
  const allResting = presence.zones.reduce((sum, { id }) => sum + restingIn(id), 0);
  return groupsOf({ ...presence, offShift }).map((group) => {
    const resting = onSite.filter(({ zoneId }) => zoneId === group.key);
    const moved = group.kind === 'on_break' ? -allResting : restingIn(group.key);
    return {
      ...group,
      people: resting.length > 0 ? [...group.people, ...resting].sort(byName()) : group.people,
      size: group.size === undefined ? undefined : group.size + moved,
    };
  });
}

export function matchingIn(
  { people }: Pick<Group, 'people'>,
  show: LiveFilter | undefined,
  search: string,
): readonly LivePerson[] {
  return filterByText(show ? people.filter(LIVE_FILTERS[show]) : people, search, nameOf);
}

/** An empty zone keeps its heading while others have people and nothing is being looked for. */
export function rowsOf(
  groups: readonly Group[],
  show: LiveFilter | undefined,
  search: string,
): LiveRow[] {
  const showsEmptyZones =
    !show && !search && groups.some(({ zoneName, people }) => zoneName && people.length > 0);
  return groups.flatMap((whole) => {
    const people = matchingIn(whole, show, search);
    if (people.length === 0 && !whole.size && !(showsEmptyZones && whole.kind === 'zone'))
      return [];
    const group = { ...whole, people };
    return [{ group }, ...people.map((person) => ({ group, person }))];
  });
}
