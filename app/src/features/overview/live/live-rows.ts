import type { PersonDueLater, PersonOffShift, PersonOnShift, Reply } from '@attendance/contract';
import { OFF_SHIFT_STATES } from '@attendance/domain/attendance';
import { byName, filterByText } from '@attendance/domain/typed';

export type LivePerson = PersonOnShift | PersonOffShift | PersonDueLater;

/** A zone, or everyone who is off shift for the same reason. */
export interface Group {
  key: string;
  kind: 'zone' | 'no_zone' | PersonOffShift['state'];
  zoneName?: string;
  people: readonly LivePerson[];
}

/** A group's heading has no person. */
export interface LiveRow {
  group: Group;
  person?: LivePerson;
}

export const FILTERS = {
  all: (): boolean => true,
  late: (person: LivePerson): boolean => 'shiftId' in person && person.minutesLate > 0,
  missing: (person: LivePerson): boolean => 'state' in person && person.state === 'not_arrived',
  away: (person: LivePerson): boolean => 'state' in person && person.state !== 'not_arrived',
};

export type LiveFilter = keyof typeof FILTERS;

const nameOf = ({ displayName }: LivePerson): string => displayName;

export function groupsOf({ zones, offShift }: Reply<'getPresence'>): Group[] {
  return [
    ...zones.map(({ id, name, members }): Group => ({
      key: id ?? 'no_zone',
      kind: id ? 'zone' : 'no_zone',
      zoneName: name,
      people: [...members].sort(byName()),
    })),
    ...OFF_SHIFT_STATES.map((state) => ({
      key: state,
      kind: state,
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
  return groupsOf({ ...presence, offShift }).map((group) => {
    const resting = onSite.filter(({ zoneId }) => zoneId === group.key);
    return resting.length > 0
      ? { ...group, people: [...group.people, ...resting].sort(byName()) }
      : group;
  });
}

/** An empty zone keeps its heading while others have people and nothing is being looked for. */
export function rowsOf(groups: readonly Group[], filter: LiveFilter, search: string): LiveRow[] {
  const showsEmptyZones =
    filter === 'all' &&
    !search &&
    groups.some(({ zoneName, people }) => zoneName && people.length > 0);
  return groups.flatMap((whole) => {
    const people = filterByText(whole.people.filter(FILTERS[filter]), search, nameOf);
    if (people.length === 0 && !(showsEmptyZones && whole.kind === 'zone')) return [];
    const group = { ...whole, people };
    return [{ group }, ...people.map((person) => ({ group, person }))];
  });
}
