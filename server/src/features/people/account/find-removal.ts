import type { Me } from '@attendance/contract';
import { wallClockOf } from '@attendance/domain/time-zones';
import { desc, eq, sql } from 'drizzle-orm';
import { companies, members, type Queryable } from '#db';

/** Only their last membership counts: a removal is no news to someone who has moved on since. */
export async function findRemoval(db: Queryable, userId: string): Promise<Me['removal']> {
  const [last] = await db
    .select({
      removedAt: members.removedAt,
      leftOn: members.leftOn,
      cause: members.inactiveBecause,
      name: companies.name,
      timeZone: companies.timeZone,
    })
    .from(members)
    .innerJoin(companies, eq(companies.id, members.companyId))
    .where(eq(members.userId, userId))
    .orderBy(desc(sql`coalesce(${members.admittedAt}, ${members.joinedAt})`))
    .limit(1);
  if (!last?.removedAt) return null;
  return {
    companyName: last.name,
    date: wallClockOf(last.timeZone).dateAt(last.removedAt),
    lastDay: (last.cause === 'last_day_passed' && last.leftOn) || undefined,
  };
}
