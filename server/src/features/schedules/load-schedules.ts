import { addDays, type DateRange } from '@attendance/domain/calendar';
import { Schedules } from '@attendance/domain/schedule';
import { and, between, eq, gte, inArray, lte } from 'drizzle-orm';
import { scheduleExceptions, schedulePlans, type Queryable } from '../../db';
import { ownedBy, plansWhere } from './plan-rows';

/**
 * Everyone's schedules, or those of the members named, in three queries. They are right for the
 * range and for one day on either side, since a night reaches into the next day.
 */
export async function loadSchedules(
  db: Queryable,
  companyId: string,
  range: DateRange,
  memberIds?: readonly string[],
): Promise<Schedules> {
  const [from, to] = [addDays(range.from, -1), addDays(range.to, 1)];
  const { memberId, date, blocks, absence } = scheduleExceptions;
  const [sharedPlans, memberPlans, exceptions] = await Promise.all([
    plansWhere(
      db,
      eq(schedulePlans.companyId, companyId),
      inArray(schedulePlans.scope, ['company', 'pattern']),
    ),
    // Left to itself, MariaDB reads everyone's whole history by the primary key.
    db
      .select()
      .from(schedulePlans, { forceIndex: memberIds ? 'PRIMARY' : 'by_end' })
      .where(
        and(
          ownedBy({ companyId, scope: 'member', ownerIds: memberIds }),
          gte(schedulePlans.to, from),
          lte(schedulePlans.from, to),
        ),
      ),
    db
      .select({ memberId, date, blocks, absence })
      .from(scheduleExceptions)
      .where(
        and(
          eq(scheduleExceptions.companyId, companyId),
          memberIds && inArray(memberId, memberIds),
          between(date, from, to),
        ),
      ),
  ]);
  return new Schedules({ plans: [...sharedPlans, ...memberPlans], exceptions });
}
