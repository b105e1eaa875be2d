import type { Reply } from '@attendance/contract';
import { addDays } from '@attendance/domain/calendar';
import { runsIntoNextDay } from '@attendance/domain/schedules';
import type { Queryable } from '#db';
import { readActiveMembers } from '../../company/memberships';
import { loadSchedules } from '../../scheduling/schedules';
import type { Effect } from './effect-of-change';

/** A warning rather than a refusal, since one person's night must not hold up everyone's hours. */
export async function findOverlap(
  db: Queryable,
  companyId: string,
  { from: date, memberIds, onceSaved }: Effect,
): Promise<Reply<'previewCost'>['overlap']> {
  if (!onceSaved.schedules) return null;
  const [stored, active] = await Promise.all([
    loadSchedules(db, companyId, { from: date, to: date }, memberIds),
    readActiveMembers(db, companyId, memberIds),
  ]);
  const { blocksOf } = onceSaved.schedules(stored);
  const eve = addDays(date, -1);
  let people = 0;
  for await (const { id } of active)
    if (runsIntoNextDay(blocksOf(id)(eve), blocksOf(id)(date))) people++;
  return people > 0 ? { date, people } : null;
}
