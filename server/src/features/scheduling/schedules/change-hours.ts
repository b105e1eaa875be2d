import { addDays, type LocalDate } from '@attendance/domain/calendar';
import { ownersOf, type PlanEdit } from '@attendance/domain/schedules';
import { and, eq } from 'drizzle-orm';
import { matching, schedulePatterns, schedulePlans, type Transaction } from '#db';
import type { MemberCaller } from '../../../callers';
import type { WriteRequest } from '../../../feature';
import { invalidInput } from '../../../refusal';
import type { Services } from '../../../services';
import { changeSchedules } from './change-schedules';
import { ownedBy, savePlans } from './plan-rows';

interface HoursEdit extends Pick<PlanEdit, 'from' | 'replaces' | 'plan'> {
  /** The company, if left out. */
  memberIds?: string[];
  trimOverlaps?: boolean;
}

/** Saves or removes an entry in the hours of the company or of members, unless `check` refuses. */
export function changeHours(
  services: Services,
  request: WriteRequest<MemberCaller>,
  hours: HoursEdit,
  check?: (tx: Transaction) => Promise<unknown>,
): Promise<void> {
  const { companyId } = request.caller;
  const edit = { ...hours, ...ownersOf(hours.memberIds) };
  return changeSchedules(
    services,
    request,
    { ...hours, subjects: ['hours'] },
    async (tx, today) => {
      await check?.(tx);
      await assertRevivesNoPattern(tx, companyId, edit, today);
      await savePlans(tx, companyId, edit, today);
    },
  );
}

/** An entry that is removed or postponed leaves its days to the one before it. */
async function assertRevivesNoPattern(
  tx: Transaction,
  companyId: string,
  edit: PlanEdit,
  today: LocalDate,
): Promise<void> {
  const { plan, from = today, replaces = from } = edit;
  if (plan && replaces >= from) return;
  const isDeleted = { companyId, id: schedulePlans.patternId, archived: true };
  const [deleted] = await tx
    .select({ id: schedulePatterns.id })
    .from(schedulePlans)
    .innerJoin(schedulePatterns, matching(schedulePatterns, isDeleted))
    .where(and(ownedBy({ ...edit, companyId }), eq(schedulePlans.to, addDays(replaces, -1))))
    .limit(1);
  if (deleted)
    throw invalidInput({
      field: 'from',
      reason: 'pattern_deleted',
      message: 'The entry before this one is a deleted pattern, so correct this one instead',
    });
}
