import type { Pattern } from '@attendance/contract';
import type { LocalDate } from '@attendance/domain/calendar';
import { and, eq, gte, isNotNull } from 'drizzle-orm';
import { matching, members, schedulePlans, type Queryable } from '#db';
import { ownedBy } from '../schedules';

type Follower = Pattern['members'][number] & { patternId: string | null };

/** Active members who follow any pattern today, or will. */
export async function patternFollowers(
  db: Queryable,
  companyId: string,
  today: LocalDate,
): Promise<Follower[]> {
  const { patternId, from, firstDay } = schedulePlans;
  const rows = await db
    .select({ id: members.id, displayName: members.displayName, patternId, from, firstDay })
    .from(schedulePlans)
    .innerJoin(members, matching(members, { companyId, id: schedulePlans.ownerId }))
    .where(
      and(
        ownedBy({ companyId, scope: 'member' }),
        gte(schedulePlans.to, today),
        isNotNull(patternId),
        eq(members.status, 'active'),
      ),
    );
  return rows.map((row) => ({ ...row, firstDay: row.firstDay ?? row.from }));
}

/** The ids of the patterns that anyone has ever been given. */
export async function usedPatterns(db: Queryable, companyId: string): Promise<Set<string | null>> {
  const rows = await db
    .selectDistinct({ patternId: schedulePlans.patternId })
    .from(schedulePlans)
    .where(ownedBy({ companyId, scope: 'member' }));
  return new Set(rows.map(({ patternId }) => patternId));
}
