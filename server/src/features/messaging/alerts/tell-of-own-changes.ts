import { AUDIT_SUBJECTS, may, rolesThatMay, type AlertKind } from '@attendance/contract';
import { ne } from 'drizzle-orm';
import { inList, matching, members } from '#db';
import type { AuditListener, NewAuditEntry } from '../../company/audit';
import { raiseAlerts } from './raise-alerts';

/** Any other field of a member's record is taken to bear on their pay. */
const APART_FROM_PAY = ['email', 'userId', 'role', 'status', 'teamId'];
const MOVE_NO_HOURS = ['timesheet', 'approval', 'cover_request', 'unavailability'];

/** Nobody approves a manager's change to their own pay or hours, so the other managers hear of it. */
export const tellOfOwnChanges: AuditListener = async (tx, caller, entries) => {
  const { companyId, memberId } = caller;
  const own = entries.filter((entry) => entry.memberId === memberId);
  const kinds = new Set(own.flatMap((entry) => kindOf(entry) ?? []));
  if (!own[0] || kinds.size === 0 || !may(caller, 'pay.manage')) return;

  const isAnotherManager = matching(
    members,
    { companyId, status: 'active' },
    inList(members.role, rolesThatMay('pay.manage')),
    ne(members.userId, caller.userId),
  );
  if ((await tx.$count(members, isAnotherManager)) === 0) return;

  const { at } = own[0];
  await raiseAlerts(
    tx,
    [...kinds].map((kind) => ({ companyId, memberId, kind, at, shiftId: null, details: {} })),
    at,
  );
};

function kindOf({ subject, verb, values }: NewAuditEntry): AlertKind | undefined {
  const topic = AUDIT_SUBJECTS[subject];
  if (topic === 'pay' || subject === 'records') return 'own_pay_changed';
  if (MOVE_NO_HOURS.includes(subject)) return undefined;
  if (topic === 'hours') return 'own_hours_changed';
  if (subject !== 'member' || verb === 'left') return undefined;
  const bearsOnPay = Object.keys(values.after ?? {}).some(
    (field) => !APART_FROM_PAY.includes(field),
  );
  return bearsOnPay ? 'own_pay_changed' : undefined;
}
