import { addDays } from '@attendance/domain/calendar';
import { earliestFirst, sameBlocks, timesOf, type Block } from '@attendance/domain/schedules';
import { wallClockOf } from '@attendance/domain/time-zones';
import { between, count, desc, eq } from 'drizzle-orm';
import {
  insertAll,
  lockCompany,
  matching,
  namedShifts,
  readCompany,
  scheduleExceptions,
  type Queryable,
} from '#db';
import type { Reach } from '../../../callers';
import type { UseCase } from '../../../feature';
import { isInReach } from '../../company/memberships';
import { nextRevision, writeOnce } from '../../identity/writes';
import { assertPlaces } from '../schedules';

const DAYS_LOOKED_AT = 28;
const DISTINCT_DAYS_READ = 200;
const MOST_PROPOSED = 6;

async function readNamedShifts(
  db: Queryable,
  companyId: string,
): Promise<typeof namedShifts.$inferSelect> {
  const [row] = await db.select().from(namedShifts).where(eq(namedShifts.companyId, companyId));
  return row ?? { companyId, items: [], revision: 0 };
}

export const listNamedShifts: UseCase<'listNamedShifts'> = async ({ db, clock }, { caller }) => {
  const { items, revision } = await readNamedShifts(db, caller.companyId);
  const today = wallClockOf((await readCompany(db, caller.companyId)).timeZone).dateAt(clock());
  const unnamed = (await mostUsedHours(db, caller.reach, today)).filter(
    (hours) => !items.some((named) => sameBlocks([named], [hours])),
  );
  return { items, revision, proposed: earliestFirst(unnamed.slice(0, MOST_PROPOSED)) };
};

export const setNamedShifts: UseCase<'setNamedShifts'> = (services, request) =>
  writeOnce(services, request, async (tx) => {
    const { id: companyId } = await lockCompany(tx, request.caller.companyId);
    const { items } = request.body;
    const revision = nextRevision(await readNamedShifts(tx, companyId), request);
    await assertPlaces(tx, companyId, items);
    await insertAll(
      tx,
      namedShifts,
      [{ companyId, items, revision }],
      [namedShifts.items, namedShifts.revision],
    );
  });

/** Those published more than once around today, most used first. */
async function mostUsedHours(db: Queryable, reach: Reach, today: string): Promise<Block[]> {
  const { memberId, date, blocks } = scheduleExceptions;
  const isRecent = between(date, addDays(today, -DAYS_LOOKED_AT), addDays(today, DAYS_LOOKED_AT));
  const days = await db
    .select({ blocks, times: count() })
    .from(scheduleExceptions, { forceIndex: 'by_date' })
    .where(
      matching(
        scheduleExceptions,
        { companyId: reach.companyId },
        isRecent,
        isInReach(memberId, reach),
      ),
    )
    .groupBy(blocks)
    .orderBy(desc(count()))
    .limit(DISTINCT_DAYS_READ);

  const uses = new Map<string, { hours: Block; times: number }>();
  for (const day of days)
    for (const hours of day.blocks.map(timesOf)) {
      const key = JSON.stringify(hours);
      uses.set(key, { hours, times: (uses.get(key)?.times ?? 0) + day.times });
    }
  return [...uses.values()]
    .filter(({ times }) => times > 1)
    .sort((a, b) => b.times - a.times)
    .map(({ hours }) => hours);
}
