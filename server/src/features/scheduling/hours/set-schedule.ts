import { planOf, type ScheduleChange } from '@attendance/domain/schedules';
import type { TermSubject } from '#db';
import type { MemberCaller } from '../../../callers';
import type { UseCase, WriteRequest } from '../../../feature';
import type { Services } from '../../../services';
import { changeSchedules, dropPlan, ownersOf, putPlans } from '../schedules';

const subjects: TermSubject[] = ['hours'];

export const setSchedule: UseCase<'setSchedule'> = (services, request) =>
  saveWeek(services, request, request.body);

export const setMemberSchedule: UseCase<'setMemberSchedule'> = (services, request) =>
  saveWeek(services, request, { ...request.body, memberIds: [request.params.id] });

export const removeSchedule: UseCase<'removeSchedule'> = (services, request) => {
  const { caller, params, query } = request;
  const memberIds = query.memberId ? [query.memberId] : undefined;
  return changeSchedules(services, request, { ...params, memberIds, subjects }, (tx) =>
    dropPlan(tx, ownersOf(caller.companyId, memberIds), params.from),
  );
};

function saveWeek(
  services: Services,
  request: WriteRequest<MemberCaller>,
  change: Partial<ScheduleChange>,
): Promise<void> {
  return changeSchedules(services, request, { ...change, subjects }, (tx, from) =>
    putPlans(tx, ownersOf(request.caller.companyId, change.memberIds), from, planOf(change)),
  );
}
