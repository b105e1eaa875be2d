import { isNotNull } from 'drizzle-orm';
import { matching, punches } from '#db';
import type { UseCase } from '../../../feature';
import { assertFound } from '../../../refusal';

export const dismissRefusedPunch: UseCase<'dismissRefusedPunch'> = async (
  { db },
  { caller, params },
) => {
  await db
    .update(punches)
    .set({ review: 'closed' })
    .where(
      matching(punches, { companyId: caller.companyId, id: params.id }, isNotNull(punches.review)),
    )
    .then(assertFound);
};
