import { addDays, type LocalDate } from '@attendance/domain/calendar';
import { ownersOf, planOf } from '@attendance/domain/schedules';
import { wallClockOf } from '@attendance/domain/time-zones';
import { and, eq, gt } from 'drizzle-orm';
import { lockCompany, schedulePatterns, schedulePlans, type Transaction } from '#db';
import type { UseCase } from '../../../feature';
import { groupBy } from '../../../lib/group-by';
import { Refusal } from '../../../refusal';
import { nextRevision, watch, writeOnce } from '../../identity/writes';
import { ownedBy, plansWhere, savePlans } from '../schedules';
import { patternFollowers } from './pattern-followers';
import { findPattern, isPattern } from './pattern-rows';

export const archivePattern: UseCase<'archivePattern'> = (services, request) => {
  const { params } = request;
  const { companyId } = request.caller;
  return writeOnce(services, request, async (tx) => {
    const { timeZone } = await lockCompany(tx, companyId);
    const { id, ...pattern } = await findPattern(tx, companyId, params.id);
    const revision = nextRevision(pattern, request);
    const today = wallClockOf(timeZone).dateAt(services.clock());
    const followers = (await patternFollowers(tx, companyId, today)).filter(
      ({ patternId }) => patternId === id,
    );
    if (followers.length > 0) {
      const count = new Set(followers.map((follower) => follower.id)).size;
      throw new Refusal('pattern_in_use', {
        detail: `Members who follow it, or will: ${count}. GET /patterns names them.`,
      });
    }
    await endForRemovedMembers(tx, companyId, id, today);
    await watch(tx, 'pattern', schedulePatterns, isPattern(companyId, id));
    await tx
      .update(schedulePatterns)
      .set({ archived: true, revision })
      .where(isPattern(companyId, id));
  });
};

/** Someone who is brought back must not bring the pattern back with them. */
async function endForRemovedMembers(
  tx: Transaction,
  companyId: string,
  patternId: string,
  today: LocalDate,
): Promise<void> {
  const tomorrow = addDays(today, 1);
  const stillRuns = and(eq(schedulePlans.patternId, patternId), gt(schedulePlans.to, today));
  const plans = await plansWhere(tx, and(ownedBy({ companyId, scope: 'member' }), stillRuns));
  for (const [from, ending] of groupBy(plans, (plan) =>
    plan.from > today ? plan.from : tomorrow,
  )) {
    const owners = ownersOf(ending.map(({ ownerId }) => ownerId));
    await savePlans(tx, companyId, { ...owners, from, plan: planOf({ days: null }) }, today);
  }
}
