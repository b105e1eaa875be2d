import type { UseCase } from '../../../feature';
import { changeHours } from '../schedules';
import { findPattern } from './pattern-rows';

export const assignPattern: UseCase<'assignPattern'> = (services, request) => {
  const { caller, params, body } = request;
  const plan = { cycle: null, patternId: params.id, firstDay: body.firstDay ?? null };
  return changeHours(services, request, { ...body, plan }, (tx) =>
    findPattern(tx, caller.companyId, params.id),
  );
};
