import type { Reply } from '@attendance/contract';
import { addDays, datesIn, type LocalDate } from '@attendance/domain/calendar';
import { findingOverlaps, type OverlappingDay } from '@attendance/domain/schedules';
import type { Queryable } from '#db';
import { readActiveMembers } from '../../company/memberships';
import { findOverlaps, loadHours, reachOfChange } from '../../scheduling/schedules';
import type { Effect } from './effect-of-change';

const NAMES_GIVEN = 3;
const LATER_DATES_TRIED = 14;

/** The days for which saving would be refused, and what to tell the manager about them. */
export async function findOverlap(
  db: Queryable,
  companyId: string,
  { from, to, memberIds, planEdit, onceSaved }: Effect,
  today: LocalDate,
): Promise<{ days: OverlappingDay[]; overlap: Reply<'previewCost'>['overlap'] }> {
  if (!onceSaved.schedules) return { days: [], overlap: null };
  const reached = reachOfChange({ from, to }, today);
  const stored = await loadHours(db, companyId, reached, memberIds);
  const active = await readActiveMembers(db, companyId, memberIds);
  const days = await findOverlaps(stored, onceSaved.schedules(stored), reached, active);
  if (!days[0]) return { days, overlap: null };

  const people: { id: string; displayName: string }[] = [];
  for await (const member of await readActiveMembers(db, companyId, memberIds)) people.push(member);

  const start = planEdit?.from ?? today;
  const laterDates = datesIn({ from: addDays(start, 1), to: addDays(start, LATER_DATES_TRIED) });
  const clearFrom = laterDates.find((date) => {
    if (!planEdit?.plan) return false;
    const overlapsOf = findingOverlaps(
      stored,
      stored.withEdit({ ...planEdit, from: date }, today),
      reached,
    );
    return people.every(({ id }) => overlapsOf(id).length === 0);
  });
  const ids = new Set(days.map(({ memberId }) => memberId));
  const names = people.filter(({ id }) => ids.has(id)).map(({ displayName }) => displayName);
  return {
    days,
    overlap: {
      date: days[0].date,
      lastDate: days.at(-1)?.date ?? days[0].date,
      people: ids.size,
      names: names.slice(0, NAMES_GIVEN),
      clearFrom: clearFrom ?? null,
    },
  };
}
