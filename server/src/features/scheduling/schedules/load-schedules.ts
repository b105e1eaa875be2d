import { addDays, oldestFirst, type DateRange } from '@attendance/domain/calendar';
import { rangeAround } from '@attendance/domain/leave';
import { Schedules, type DatedPlan, type ScheduleRecords } from '@attendance/domain/schedules';
import { and, between, eq, gte, inArray, lte, sql } from 'drizzle-orm';
import {
  companyRead,
  isForEveryone,
  memberRead,
  ofCompany,
  ofMembers,
  scheduleExceptions,
  schedulePlans,
  type CompanySlots,
  type MemberSlots,
  type Queryable,
  type Slots,
} from '#db';
import { readLeaveInForce } from './read-leave-in-force';

type ScheduleSlots = MemberSlots & Slots<keyof DateRange>;

/** Patterns are long. Only schedules that are to be edited need those that nobody named follows. */
type Patterns = 'all' | 'followed' | { followedAmong: SharedPlan[] };

/** An entry of the company's own hours, or of a pattern. */
export interface SharedPlan {
  plan: Omit<DatedPlan, 'cycle'>;
  cycle: string | null;
  /** Once anyone has needed it. */
  parsed?: DatedPlan;
}

type SchedulesLoader = (
  db: Queryable,
  companyId: string,
  range: DateRange,
  memberIds?: readonly string[],
  patterns?: Patterns,
) => Promise<Schedules>;

const { scope, ownerId, cycle, patternId, firstDay } = schedulePlans;
const plan = { scope, ownerId, from: schedulePlans.from, patternId, firstDay };

const readSharedPlans = companyRead((db, which: CompanySlots) =>
  db
    .select({
      companyId: schedulePlans.companyId,
      plan,
      cycle: sql<string | null>`${cycle}`,
    })
    .from(schedulePlans)
    .where(
      and(
        ofCompany(which, schedulePlans.companyId),
        inArray(schedulePlans.scope, ['company', 'pattern']),
      ),
    ),
);

export function loadSharedPlans(db: Queryable, companyId: string): Promise<SharedPlan[]> {
  return readSharedPlans(db, { companyId });
}

const readMemberPlans = memberRead((db, which: ScheduleSlots) => {
  const { companyId, from, to } = schedulePlans;
  return (
    db
      .select({ memberId: ownerId, plan: { cycle, ...plan } })
      // Left to itself, MariaDB reads everyone's whole history by the primary key.
      .from(schedulePlans, { forceIndex: isForEveryone(which) ? 'by_end' : 'PRIMARY' })
      .where(
        and(
          ofMembers(which, { companyId, memberId: ownerId }),
          eq(scope, 'member'),
          gte(to, which.from),
          lte(from, which.to),
        ),
      )
  );
});

const readExceptions = memberRead((db, { from, to, ...which }: ScheduleSlots) => {
  const { memberId, date, blocks } = scheduleExceptions;
  return db
    .select({ memberId, date, blocks })
    .from(scheduleExceptions, { forceIndex: isForEveryone(which) ? 'by_date' : 'PRIMARY' })
    .where(and(ofMembers(which, scheduleExceptions), between(date, from, to)));
});

/**
 * Everyone's hours and leave, or those of the members named. They are right for the range and for
 * one day on either side, since a night reaches into the next day.
 */
export const loadSchedules: SchedulesLoader = async (
  db,
  companyId,
  range,
  memberIds,
  patterns = 'all',
) => {
  const which = { companyId, memberIds, ...withNights(range) };
  const [hours, leave] = await Promise.all([
    readHours(db, which, patterns),
    readLeaveInForce(db, which),
  ]);
  // What leave with its own minutes counts depends on whether any of its dates has a block.
  const longer = leave.filter(
    ({ minutes, from, to }) => minutes && (from < which.from || to > which.to),
  );
  if (longer.length === 0) return new Schedules({ ...hours, leave });

  const theirIds = new Set(longer.map(({ memberId }) => memberId));
  const theirs = await readHours(
    db,
    {
      companyId,
      memberIds: [...theirIds],
      ...rangeAround(which, longer),
    },
    'all',
  );
  const otherPlans = hours.plans.filter(
    ({ scope, ownerId }) => scope === 'member' && !theirIds.has(ownerId),
  );
  return new Schedules({
    plans: [...otherPlans, ...theirs.plans],
    exceptions: [...hours.exceptions, ...theirs.exceptions],
    leave,
  });
};

/** The same without leave, which a punch has no need to wait for. */
export const loadHours: SchedulesLoader = async (
  db,
  companyId,
  range,
  memberIds,
  patterns = 'all',
) => new Schedules(await readHours(db, { companyId, memberIds, ...withNights(range) }, patterns));

const withNights = ({ from, to }: DateRange): DateRange => ({
  from: addDays(from, -1),
  to: addDays(to, 1),
});

async function readHours(
  db: Queryable,
  which: DateRange & { companyId: string; memberIds?: readonly string[] },
  patterns: Patterns,
): Promise<ScheduleRecords> {
  const [sharedRows, memberRows, exceptions] = await Promise.all([
    typeof patterns === 'object' ? patterns.followedAmong : loadSharedPlans(db, which.companyId),
    readMemberPlans(db, which),
    readExceptions(db, which),
  ]);
  const plans: DatedPlan[] = memberRows.map((row) => row.plan);
  const followed = new Set(plans.map(({ patternId }) => patternId));
  for (const row of sharedRows) {
    const { plan, cycle } = row;
    if (patterns === 'all' || plan.scope === 'company' || followed.has(plan.ownerId))
      plans.push((row.parsed ??= { cycle: cycle === null ? null : JSON.parse(cycle), ...plan }));
  }
  return { plans: oldestFirst(plans), exceptions };
}
