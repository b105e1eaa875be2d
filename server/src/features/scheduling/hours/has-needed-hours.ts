import { datesIn, type DateRange } from '@attendance/domain/calendar';
import { policyOn } from '@attendance/domain/pay';
import { and, eq, exists, isNotNull, ne, notExists, or } from 'drizzle-orm';
import {
  matching,
  members,
  prepared,
  scheduleExceptions,
  schedulePlans,
  shifts,
  type Queryable,
  type Slots,
} from '#db';
import { loadPayPolicies } from '../../terms/pay-rules';
import { ownedBy } from '../schedules';

const readCompanyPlan = prepared((db, { companyId }: Slots<'companyId'>) =>
  db
    .select({ from: schedulePlans.from })
    .from(schedulePlans)
    .where(ownedBy({ companyId, scope: 'company' }))
    .limit(1),
);

/**
 * False while every hour of some employee, or of the member named, is day-off overtime because
 * nobody has entered hours for them. Where there is a rota, those who are not on it yet count only
 * once they have worked.
 */
export async function hasNeededHours(
  db: Queryable,
  companyId: string,
  range: DateRange,
  memberId?: string,
): Promise<boolean> {
  if ((await readCompanyPlan(db, { companyId })).length > 0) return true;

  const policies = await loadPayPolicies(db, companyId);
  const paysDaysOff = datesIn(range).some((date) =>
    policyOn(policies, date).rules.some(({ kind }) => kind === 'day_off'),
  );
  return !paysDaysOff || allHaveOwnHours(db, companyId, memberId);
}

async function allHaveOwnHours(
  db: Queryable,
  companyId: string,
  memberId?: string,
): Promise<boolean> {
  const isAsked = and(
    eq(members.companyId, companyId),
    memberId
      ? eq(members.id, memberId)
      : matching(members, { status: 'active', worksShifts: true }),
  );
  const ownPlans = db
    .select()
    .from(schedulePlans)
    .where(and(ownedBy({ companyId, scope: 'member' }), eq(schedulePlans.ownerId, members.id)));
  const dayChanges = db
    .select()
    .from(scheduleExceptions)
    .where(
      matching(
        scheduleExceptions,
        { companyId, memberId: members.id },
        isNotNull(scheduleExceptions.blocks),
      ),
    );
  const theirShifts = db
    .select({ id: shifts.id })
    .from(shifts)
    .where(matching(shifts, { companyId, memberId: members.id, voided: false }));
  const hasHours = or(exists(ownPlans), exists(dayChanges));
  const [asked, withHours, [rota]] = await Promise.all([
    db.$count(members, isAsked),
    db.$count(members, and(isAsked, hasHours)),
    db
      .select({ date: scheduleExceptions.date })
      .from(scheduleExceptions)
      .where(matching(scheduleExceptions, { companyId }, ne(scheduleExceptions.blocks, [])))
      .limit(1),
  ]);
  if (withHours > 0 && withHours === asked) return true;
  if (!rota) return false;
  return (
    (await db.$count(
      members,
      and(isAsked, notExists(ownPlans), notExists(dayChanges), exists(theirShifts)),
    )) === 0
  );
}
