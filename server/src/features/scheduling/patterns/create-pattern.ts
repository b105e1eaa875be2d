import { MAX_PATTERNS } from '@attendance/contract';
import { EARLIEST_DATE } from '@attendance/domain/calendar';
import { inTransaction, lockCompany, newId, schedulePatterns } from '#db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { isPattern, patternAsOwner, putPatternDays } from './pattern-rows';

export const createPattern: UseCase<'createPattern'> = (
  { db, clock },
  { caller: { companyId }, body },
) =>
  inTransaction(db, async (tx) => {
    await lockCompany(tx, companyId);
    if ((await tx.$count(schedulePatterns, isPattern(companyId))) >= MAX_PATTERNS)
      throw new Refusal('too_many_patterns');
    const id = newId(clock());
    await tx.insert(schedulePatterns).values({ companyId, id, name: body.name });
    await putPatternDays(tx, patternAsOwner(companyId, id), EARLIEST_DATE, body.days);
    return { id };
  });
