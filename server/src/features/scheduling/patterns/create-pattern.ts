import { MAX_PATTERNS } from '@attendance/contract';
import { EARLIEST_DATE } from '@attendance/domain/calendar';
import { lockCompany, newId, schedulePatterns } from '#db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { writeOnce } from '../../identity/writes';
import { isPattern, patternAsOwner, putPatternDays } from './pattern-rows';

export const createPattern: UseCase<'createPattern'> = async (services, request) => {
  const { body } = request;
  const { companyId } = request.caller;
  const created = await writeOnce(services, request, async (tx) => {
    await lockCompany(tx, companyId);
    if ((await tx.$count(schedulePatterns, isPattern(companyId))) >= MAX_PATTERNS)
      throw new Refusal('too_many_patterns');
    const id = newId(services.clock());
    await tx.insert(schedulePatterns).values({ companyId, id, name: body.name });
    await putPatternDays(tx, patternAsOwner(companyId, id), EARLIEST_DATE, body.days);
    return id;
  });
  return { id: created };
};
