import { and, eq } from 'drizzle-orm';
import { alerts } from '../../../db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';

export const dismissRefusedPunch: UseCase<'dismissRefusedPunch'> = async (
  { db },
  { caller, params },
) => {
  const [{ affectedRows }] = await db
    .update(alerts)
    .set({ needsReview: false })
    .where(
      and(
        eq(alerts.companyId, caller.companyId),
        eq(alerts.id, params.id),
        eq(alerts.kind, 'punch_refused'),
      ),
    );
  if (affectedRows === 0) throw new Refusal('not_found');
};
