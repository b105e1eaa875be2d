import { addDays, type DateRange, type Instant, type WallClock } from '@attendance/domain/calendar';
import { placeBlock, type PlacedBlock } from '@attendance/domain/schedules';
import { and, between } from 'drizzle-orm';
import {
  memberValuesOf,
  ofMembers,
  prepared,
  scheduleExceptions,
  type MemberSlots,
  type Queryable,
  type Slots,
} from '#db';
import type { MemberKey } from '../../../callers';
import { groupByMember } from '../../../lib/group-by';

const readDays = prepared((db, { from, to, ...which }: MemberSlots & Slots<keyof DateRange>) => {
  const { memberId, date, blocks } = scheduleExceptions;
  return db
    .select({ memberId, date, blocks })
    .from(scheduleExceptions, { forceIndex: 'PRIMARY' })
    .where(and(ofMembers(which, scheduleExceptions), between(date, from, to)));
});

const utcDateOf = (at: Instant): string => new Date(at).toISOString().slice(0, 10);

/**
 * The blocks around some instants that can name a job, which only a one-day change does. It is one
 * query for people of any companies, since punches wait for it.
 */
export async function loadJobBlocks(
  db: Queryable,
  people: readonly MemberKey[],
  instants: readonly Instant[],
): Promise<(memberId: string, wallClock: WallClock) => PlacedBlock[]> {
  if (people.length === 0) return () => [];
  const daysOf = await readDays(db, {
    ...memberValuesOf(people),
    // A day on either side for the time zone, and one before for a night.
    from: addDays(utcDateOf(Math.min(...instants)), -2),
    to: addDays(utcDateOf(Math.max(...instants)), 1),
  }).then(groupByMember);
  return (memberId, wallClock) => {
    const days = daysOf.get(memberId) ?? [];
    if (!days.some(({ blocks }) => blocks.some(({ jobId }) => jobId))) return [];
    return days.flatMap(({ date, blocks }) =>
      blocks.map((block) => placeBlock(wallClock, date, block)),
    );
  };
}
