import type { Reply } from '@attendance/contract';
import { byName } from '@attendance/domain/typed';
import { groupsBySite, type Group } from '../live-rows';

/** The figures over the table, each of which also narrows it. */
export const HEAD_COUNTS = ['in', 'on_break', 'late', 'not_arrived', 'due_later', 'away'] as const;

export type HeadCount = (typeof HEAD_COUNTS)[number];

export type DeskGroup = Omit<Group, 'kind'> & { kind: Group['kind'] | 'due_later' };

/** Each zone has those on a break from it too, and those due later come before those who are away. */
export function deskGroupsOf(presence: Reply<'getPresence'>): DeskGroup[] {
  const groups: DeskGroup[] = groupsBySite(presence);
  const people = [...(presence.dueLater ?? [])]
    .sort(byName())
    .sort((a, b) => Date.parse(a.dueAt) - Date.parse(b.dueAt));
  const place = groups.findIndex(({ kind }) => kind === 'leave');
  groups.splice(place, 0, {
    key: 'due_later',
    kind: 'due_later',
    people,
    size: presence.page?.groups.due_later,
  });
  return groups;
}
