import { addDays, oldestFirst, type DateRange } from '@attendance/domain/calendar';
import { Schedules } from '@attendance/domain/schedules';
import { and, between, eq, gte, inArray, lte } from 'drizzle-orm';
import {
  inList,
  prepared,
  scheduleExceptions,
  schedulePlans,
  type Queryable,
  type Slots,
} from '#db';
import { ownedBy } from './plan-rows';

type ScheduleSlots = Slots<'companyId' | keyof DateRange, 'memberIds'>;

const readSharedPlans = prepared((db, { companyId }: Slots<'companyId'>) =>
  db
    .select()
    .from(schedulePlans)
    .where(
      and(
        eq(schedulePlans.companyId, companyId),
        inArray(schedulePlans.scope, ['company', 'pattern']),
      ),
    ),
);

const readMemberPlans = prepared((db, { companyId, memberIds, from, to }: ScheduleSlots) =>
  db
    .select()
    // Left to itself, MariaDB reads everyone's whole history by the primary key.
    .from(schedulePlans, { forceIndex: memberIds ? 'PRIMARY' : 'by_end' })
    .where(
      and(
        ownedBy({ companyId, scope: 'member', ownerIds: memberIds }),
        gte(schedulePlans.to, from),
        lte(schedulePlans.from, to),
      ),
    ),
);

const readExceptions = prepared((db, { companyId, memberIds, from, to }: ScheduleSlots) => {
  const { memberId, date, blocks, absence } = scheduleExceptions;
  return db
    .select({ memberId, date, blocks, absence })
    .from(scheduleExceptions)
    .where(
      and(
        eq(scheduleExceptions.companyId, companyId),
        memberIds && inList(memberId, memberIds),
        between(date, from, to),
      ),
    );
});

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
  const which = { companyId, memberIds, from: addDays(range.from, -1), to: addDays(range.to, 1) };
  const [sharedPlans, memberPlans, exceptions] = await Promise.all([
    readSharedPlans(db, { companyId }),
    readMemberPlans(db, which),
    readExceptions(db, which),
  ]);
  return new Schedules({ plans: oldestFirst([...sharedPlans, ...memberPlans]), exceptions });
}
