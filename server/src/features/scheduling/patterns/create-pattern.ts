import { MAX_PATTERNS } from '@attendance/contract';
import { THE_START } from '@attendance/domain/calendar';
import { patternEdit } from '@attendance/domain/schedules';
import { lockCompany, newId, schedulePatterns } from '#db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { watch, writeOnce } from '../../identity/writes';
import { savePlans } from '../schedules';
import { isPattern } from './pattern-rows';

export const createPattern: UseCase<'createPattern'> = async (services, request) => {
  const { body } = request;
  const { companyId } = request.caller;
  const created = await writeOnce(services, request, async (tx) => {
    await lockCompany(tx, companyId);
    if ((await tx.$count(schedulePatterns, isPattern(companyId))) >= MAX_PATTERNS)
      throw new Refusal('too_many_patterns');
    const id = newId(services.clock());
    await watch(tx, 'pattern', schedulePatterns, isPattern(companyId, id));
    await tx.insert(schedulePatterns).values({ companyId, id, name: body.name });
    await savePlans(tx, companyId, patternEdit(id, body.days, {}), THE_START);
    return id;
  });
  return { id: created };
};
