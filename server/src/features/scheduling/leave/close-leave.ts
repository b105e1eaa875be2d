import { may } from '@attendance/contract';
import { wallClockOf } from '@attendance/domain/time-zones';
import { leaveRecords, lockCompany, matching, readCompany, type LeaveRow } from '#db';
import type { UseCase } from '../../../feature';
import { found, Refusal } from '../../../refusal';
import { assertInReach } from '../../company/memberships';
import { assertUnlocked } from '../../company/profile';
import { record } from '../../identity/writes';
import { closeRequest, type RequestSubject } from '../../messaging/decisions';
import { readLeaveType } from '../../terms/leave-types';
import { auditedLeave, leaveAlert, reviseDays } from './add-leave';
import { showLeave } from './list-leave';
import { saveLeave } from './split-leave';

export const leaveRequests: RequestSubject<LeaveRow> = {
  async hold(tx, caller, id) {
    const { companyId } = caller;
    await lockCompany(tx, companyId);
    const leave = found(
      await tx.select().from(leaveRecords).where(matching(leaveRecords, { companyId, id })),
    );
    assertInReach(caller, leave.memberId);
    return leave;
  },
  revisionOf: ({ revision }) => revision,
  async save(tx, closed) {
    await saveLeave(tx, closed);
    record(tx, 'leave', auditedLeave(closed));
    await reviseDays(tx, closed);
  },
  alertsOf(closed, isOwn, now) {
    const { status } = closed;
    if (status === 'open' || status === 'withdrawn' || status === 'lapsed') return [];
    if (!isOwn) return [leaveAlert(`leave_${status}`, closed, now)];
    return status === 'cancelled' ? [leaveAlert('leave_given_up', closed, now)] : [];
  },
};

export const declineLeave: UseCase<'declineLeave'> = async (services, call) => {
  await closeRequest(services, call, leaveRequests, 'declined', async () => ({
    note: call.body.note ?? null,
  }));
  return showLeave(services.db, call.caller.companyId, call.params.id);
};

export const cancelLeave: UseCase<'cancelLeave'> = async (services, call) => {
  const { caller, params, body } = call;
  await closeRequest(services, call, leaveRequests, 'cancelled', async (tx, leave, now) => {
    if (leave.status === 'approved') {
      const company = await readCompany(tx, caller.companyId);
      assertUnlocked(company, leave.from);
      const mayDecide = may(caller, 'rota.change', leave.memberId);
      const { kind } = await readLeaveType(tx, company.id, leave.typeId);
      if (kind === 'absence' && !mayDecide) throw new Refusal('forbidden');
      const hasBegun = leave.from <= wallClockOf(company.timeZone).dateAt(now);
      if (hasBegun && !mayDecide)
        throw new Refusal('request_closed', {
          detail: 'It has begun, so only a manager can cancel it.',
        });
    }
    return { note: body.note ?? null };
  });
  return showLeave(services.db, caller.companyId, params.id);
};
