import { wallClockOf } from '@attendance/domain/time-zones';
import { readCompany, schedulePatterns } from '#db';
import type { UseCase } from '../../../feature';
import { ownedBy, plansWhere } from '../schedules';
import { patternFollowers, usedPatterns } from './pattern-followers';
import { isPattern } from './pattern-rows';

export const listPatterns: UseCase<'listPatterns'> = async (
  { db, clock },
  { caller: { companyId } },
) => {
  const today = wallClockOf((await readCompany(db, companyId)).timeZone).dateAt(clock());
  const [patterns, plans, followers, used] = await Promise.all([
    db.select().from(schedulePatterns).where(isPattern(companyId)).orderBy(schedulePatterns.id),
    plansWhere(db, ownedBy({ companyId, scope: 'pattern' })),
    patternFollowers(db, companyId, today),
    usedPatterns(db, companyId),
  ]);
  return {
    items: patterns.map(({ id, name, revision }) => {
      const history = plans
        .filter(({ ownerId }) => ownerId === id)
        .map(({ from, cycle }) => ({ from, days: cycle ?? [] }))
        .reverse();
      const [latest] = history;
      return {
        id,
        revision,
        name,
        days: latest?.days ?? [],
        history,
        changesOn: latest && latest.from > today ? latest.from : null,
        everUsed: used.has(id),
        members: followers.filter(({ patternId }) => patternId === id),
      };
    }),
  };
};
