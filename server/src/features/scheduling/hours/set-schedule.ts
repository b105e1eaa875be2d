import { planOf, type ScheduleChange } from '@attendance/domain/schedules';
import type { MemberKey } from '../../../callers';
import type { UseCase } from '../../../feature';
import type { Services } from '../../../services';
import { changeSchedules, dropPlan, ownersOf, putPlans } from '../schedules';

export const setSchedule: UseCase<'setSchedule'> = (services, { caller, body }) =>
  saveWeek(services, caller, body);

export const setMemberSchedule: UseCase<'setMemberSchedule'> = (
  services,
  { caller, params, body },
) => saveWeek(services, caller, { ...body, memberIds: [params.id] });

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
