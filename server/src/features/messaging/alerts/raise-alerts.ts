import type { Instant } from '@attendance/domain/calendar';
import { alerts, insertAll, newId, type AlertRow, type Transaction } from '#db';
import { queuePushes, type NewPush } from '../pushes';
import { isForManagers, isOwnDoing } from './audiences';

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
  const rows = newAlerts.map((alert) => ({
    ...alert,
    id: newId(now),
    raisedAt: now,
    forManagers: isForManagers(alert.kind),
  }));
  await insertAll(tx, alerts, rows);
  await queuePushes(tx, rows.flatMap(pushesOf), now);
}

function pushesOf({ companyId, id, kind, memberId, forManagers, details }: AlertRow): NewPush[] {
  const push = { companyId, memberId, topic: 'alert' as const, subjectIds: [id] };
  const pushes: NewPush[] = [];
  if (!isOwnDoing(kind)) pushes.push({ ...push, audience: 'member' });
  if (forManagers) {
    const groupKey = kind === 'auto_exit' ? `${kind}:${details.zoneId ?? ''}` : kind;
    pushes.push({ ...push, audience: 'other_managers', groupKey });
  }
  return pushes;
}
