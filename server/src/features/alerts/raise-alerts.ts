import type { Instant } from '@attendance/domain/calendar';
import { alerts, newId, type AlertRow, type Transaction } from '../../db';

export type NewAlert = Pick<
  AlertRow,
  'companyId' | 'kind' | 'memberId' | 'shiftId' | 'at' | 'details'
>;

/** Call it in the transaction of the cause, so that neither exists without the other. */
export async function raiseAlerts(
  tx: Transaction,
  newAlerts: readonly NewAlert[],
  now: Instant,
): Promise<void> {
  if (newAlerts.length === 0) return;
  await tx
    .insert(alerts)
    .values(
      newAlerts.map((alert) => ({
        ...alert,
        id: newId(now),
        raisedAt: now,
        needsReview: alert.kind === 'punch_refused',
      })),
    );
}
