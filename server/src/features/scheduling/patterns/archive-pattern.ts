import { wallClockOf } from '@attendance/domain/time-zones';
import { inTransaction, lockCompany, schedulePatterns } from '#db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { patternFollowers } from './pattern-followers';
import { findPattern, isPattern } from './pattern-rows';

export const archivePattern: UseCase<'archivePattern'> = (
  { db, clock },
  { caller: { companyId }, params },
) =>
  inTransaction(db, async (tx) => {
    const { timeZone } = await lockCompany(tx, companyId);
    const { id } = await findPattern(tx, companyId, params.id);
    const followers = await patternFollowers(tx, companyId, wallClockOf(timeZone).dateAt(clock()));
    if (followers.some(({ patternId }) => patternId === id)) throw new Refusal('pattern_in_use');
    await tx.update(schedulePatterns).set({ archived: true }).where(isPattern(companyId, id));
  });
