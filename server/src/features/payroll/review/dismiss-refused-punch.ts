import { isNotNull } from 'drizzle-orm';
import { matching, punches } from '#db';
import type { UseCase } from '../../../feature';
import { found } from '../../../refusal';
import { assertInReach } from '../../company/memberships';

export const dismissRefusedPunch: UseCase<'dismissRefusedPunch'> = async (
  { db },
  { caller, params },
) => {
  const isIt = matching(
    punches,
    { companyId: caller.companyId, id: params.id },
    isNotNull(punches.review),
  );
  assertInReach(
    caller,
    found(await db.select({ memberId: punches.memberId }).from(punches).where(isIt)).memberId,
  );
  await db.update(punches).set({ review: 'closed' }).where(isIt);
};
