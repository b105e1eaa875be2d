import type { Instant } from '@attendance/domain/calendar';
import { alerts, insertAll, newId, type AlertRow, type Transaction } from '#db';
import { supervisionOf } from '../../company/teams';
import { queuePushes, type NewPush } from '../pushes';
import { isForManagers, isForSupervisors, isOwnDoing } from './audiences';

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
  const supervision = await supervisionOf(
    tx,
    newAlerts.filter(({ kind }) => isForSupervisors(kind)),
  );
  const rows = newAlerts.map((alert) => ({
    ...alert,
    id: newId(now),
    raisedAt: now,
    forManagers: isForManagers(alert.kind),
    teamId: isForSupervisors(alert.kind) ? (supervision.get(alert.memberId)?.teamId ?? null) : null,
  }));
  await insertAll(tx, alerts, rows);
  await queuePushes(tx, rows.flatMap(pushesOf), now);
}

function pushesOf(alert: AlertRow): NewPush[] {
  const { companyId, id, kind, memberId, forManagers, teamId, details } = alert;
  const push = { companyId, memberId, topic: 'alert' as const, subjectIds: [id] };
  if (details.issueId)
    return [{ ...push, topic: 'issueUpdated', subjectIds: [details.issueId], audience: 'member' }];
  const pushes: NewPush[] = [];
  if (!isOwnDoing(kind)) pushes.push({ ...push, audience: 'member' });
  if (forManagers) {
    const groupKey = kind === 'auto_exit' ? `${kind}:${details.zoneId ?? ''}` : kind;
    pushes.push({
      ...push,
      audience: teamId ? 'other_supervisors' : 'other_managers',
      teamId,
      groupKey,
    });
  }
  return pushes;
}
