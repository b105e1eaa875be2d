import type { PersonOffShift, Reply } from '@attendance/contract';
import { byName } from '@attendance/domain/typed';
import { FILTERS, groupsBySite, type Group, type LivePerson } from '../live-rows';

const hasState =
  (...states: PersonOffShift['state'][]) =>
  (person: LivePerson): boolean =>
    'state' in person && states.includes(person.state);

/** The figures over the table, each of which also narrows it. */
export const HEAD_COUNTS = {
  in: (person: LivePerson): boolean => 'shiftId' in person,
  on_break: hasState('on_break'),
  late: FILTERS.late,
  not_arrived: hasState('not_arrived'),
  due_later: (person: LivePerson): boolean => 'dueAt' in person,
  away: hasState('leave', 'sick'),
};

export type HeadCount = keyof typeof HEAD_COUNTS;

export type DeskGroup = Omit<Group, 'kind'> & { kind: Group['kind'] | 'due_later' };

/** Each zone has those on a break from it too, and those due later come before those who are away. */
export function deskGroupsOf(presence: Reply<'getPresence'>): DeskGroup[] {
  const groups: DeskGroup[] = groupsBySite(presence);
  const people = [...(presence.dueLater ?? [])]
    .sort(byName())
    .sort((a, b) => Date.parse(a.dueAt) - Date.parse(b.dueAt));
  const place = groups.findIndex(({ kind }) => kind === 'leave');
  groups.splice(place, 0, { key: 'due_later', kind: 'due_later', people });
  return groups;
}
