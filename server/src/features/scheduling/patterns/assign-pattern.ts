import { planOf } from '@attendance/domain/schedules';
import type { UseCase } from '../../../feature';
import { changeSchedules, ownersOf, putPlans } from '../schedules';
import { findPattern } from './pattern-rows';

export const assignPattern: UseCase<'assignPattern'> = (services, request) => {
  const { caller, params, body } = request;
  return changeSchedules(services, request, { ...body, subjects: ['hours'] }, async (tx, from) => {
    const { id } = await findPattern(tx, caller.companyId, params.id);
    const plan = planOf({ pattern: { id, firstDay: body.firstDay ?? from } });
    await putPlans(tx, ownersOf(caller.companyId, body.memberIds), from, plan);
  });
};
