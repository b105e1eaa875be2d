import { EARLIEST_DATE } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { readCompany, schedulePatterns } from '#db';
import type { UseCase } from '../../../feature';
import { found, invalidInput, Refusal } from '../../../refusal';
import { nextRevision } from '../../identity/writes';
import { changeSchedules, ownedBy, plansWhere } from '../schedules';
import { usedPatterns } from './pattern-followers';
import { findPattern, isPattern, patternAsOwner, putPatternDays } from './pattern-rows';

export const updatePattern: UseCase<'updatePattern'> = (services, request) => {
  const { caller, params, body } = request;
  return changeSchedules(services, request, body, async (tx, from) => {
    const { companyId, id, ...stored } = await findPattern(tx, caller.companyId, params.id);
    const { name, days } = body;
    const revision = nextRevision(stored, request);
    await tx.update(schedulePatterns).set({ name, revision }).where(isPattern(companyId, id));
    if (!days) return;

    const pattern = patternAsOwner(companyId, id);
    if (!(await usedPatterns(tx, companyId)).has(id))
      return putPatternDays(tx, pattern, EARLIEST_DATE, days);

    const { timeZone } = await readCompany(tx, companyId);
    if (body.from && body.from < wallClockOf(timeZone).dateAt(services.clock()))
      throw invalidInput({
        field: 'from',
        reason: 'date_in_past',
        message: 'A pattern changes from today or later, so that past days stay as they were',
      });
    // Another length would throw every crew onto another day of the cycle.
    if (found(await plansWhere(tx, ownedBy(pattern))).cycle?.length !== days.length)
      throw new Refusal('pattern_length_fixed');
    await putPatternDays(tx, pattern, from, days);
  });
};
