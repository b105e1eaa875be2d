import { wallClockOf } from '@attendance/domain/time-zones';
import { lockCompany, schedulePatterns } from '#db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { nextRevision, writeOnce } from '../../identity/writes';
import { patternFollowers } from './pattern-followers';
import { findPattern, isPattern } from './pattern-rows';

export const archivePattern: UseCase<'archivePattern'> = (services, request) => {
  const { params } = request;
  const { companyId } = request.caller;
  return writeOnce(services, request, async (tx) => {
    const { timeZone } = await lockCompany(tx, companyId);
    const { id, ...pattern } = await findPattern(tx, companyId, params.id);
    const revision = nextRevision(pattern, request);
    const followers = await patternFollowers(
      tx,
      companyId,
      wallClockOf(timeZone).dateAt(services.clock()),
    );
    if (followers.some(({ patternId }) => patternId === id)) throw new Refusal('pattern_in_use');
    await tx
      .update(schedulePatterns)
      .set({ archived: true, revision })
      .where(isPattern(companyId, id));
  });
};
