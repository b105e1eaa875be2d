import { sql } from 'drizzle-orm';
import { alertReads, alerts, matching } from '#db';
import type { UseCase } from '../../../feature';
import { found } from '../../../refusal';

export const markAlertsRead: UseCase<'markAlertsRead'> = async ({ db }, { caller, params }) => {
  const { companyId, memberId } = caller;
  const { id } = found(
    await db
      .select({ id: alerts.id })
      .from(alerts)
      .where(matching(alerts, { companyId, id: params.id })),
  );
  await db
    .insert(alertReads)
    .values({ companyId, memberId, throughAlertId: id })
    .onDuplicateKeyUpdate({
      set: { throughAlertId: sql`greatest(${alertReads.throughAlertId}, ${id})` },
    });
};
