import type { Reply } from '@attendance/contract';
import { addDays } from '@attendance/domain/calendar';
import { runsIntoNextDay } from '@attendance/domain/schedules';
import { and, eq, inArray } from 'drizzle-orm';
import { members, type Queryable } from '../../../db';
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
    db
      .select({ id: members.id })
      .from(members)
      .where(
        and(
          eq(members.companyId, companyId),
          eq(members.status, 'active'),
          memberIds && inArray(members.id, memberIds),
        ),
      ),
  ]);
  const { blocksOf } = onceSaved.schedules(stored);
  const eve = addDays(date, -1);
  const people = active
    .map(({ id }) => blocksOf(id))
    .filter((blocksOn) => runsIntoNextDay(blocksOn(eve), blocksOn(date))).length;
  return people > 0 ? { date, people } : null;
}
