import { planOf, type ScheduleChange } from '@attendance/domain/schedule';
import type { MemberKey } from '../../callers';
import type { UseCase } from '../../feature';
import type { Services } from '../../services';
import { changeSchedules } from './change-schedules';
import { findPattern } from './pattern-rows';
import { dropPlan, ownersOf, putPlans } from './plan-rows';

export const setSchedule: UseCase<'setSchedule'> = (services, { caller, body }) =>
  saveWeek(services, caller, body);

export const setMemberSchedule: UseCase<'setMemberSchedule'> = (
  services,
  { caller, params, body },
) => saveWeek(services, caller, { ...body, memberIds: [params.id] });

export const assignPattern: UseCase<'assignPattern'> = (services, { caller, params, body }) =>
  changeSchedules(services, caller, body, async (tx, from) => {
    const { id } = await findPattern(tx, caller.companyId, params.id);
    const plan = planOf({ pattern: { id, firstDay: body.firstDay ?? from } });
    await putPlans(tx, ownersOf(caller.companyId, body.memberIds), from, plan);
  });

export const removeSchedule: UseCase<'removeSchedule'> = (services, { caller, params, query }) => {
  const memberIds = query.memberId ? [query.memberId] : undefined;
  return changeSchedules(services, caller, { memberIds, from: params.from }, (tx) =>
    dropPlan(tx, ownersOf(caller.companyId, memberIds), params.from),
  );
};

function saveWeek(
  services: Services,
  manager: MemberKey,
  change: Partial<ScheduleChange>,
): Promise<void> {
  return changeSchedules(services, manager, change, (tx, from) =>
    putPlans(tx, ownersOf(manager.companyId, change.memberIds), from, planOf(change)),
  );
}
