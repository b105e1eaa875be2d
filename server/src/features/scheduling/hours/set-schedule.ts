import { planOf } from '@attendance/domain/schedules';
import type { UseCase } from '../../../feature';
import { changeHours } from '../schedules';

export const setSchedule: UseCase<'setSchedule'> = (services, request) =>
  changeHours(services, request, { ...request.body, plan: planOf(request.body) });

export const setMemberSchedule: UseCase<'setMemberSchedule'> = (services, request) => {
  const { params, body } = request;
  return changeHours(services, request, { ...body, memberIds: [params.id], plan: planOf(body) });
};

export const setMembersSchedule: UseCase<'setMembersSchedule'> = (services, request) =>
  changeHours(services, request, { ...request.body, plan: planOf(request.body) });

export const removeSchedule: UseCase<'removeSchedule'> = (services, request) => {
  const { memberId, trimOverlaps } = request.query;
  const memberIds = memberId ? [memberId] : undefined;
  return changeHours(services, request, { ...request.params, memberIds, trimOverlaps, plan: null });
};
