import { rangeOf } from '@attendance/contract';
import { datesIn } from '@attendance/domain/calendar';
import { includesDate, rangeWithout, type AssumedDays } from '@attendance/domain/leave';
import { leaveRecords, type LeaveRow } from '#db';
import type { UseCase } from '../../../feature';
import { recordRows } from '../../identity/writes';
import { raiseAlerts } from '../../messaging/alerts';
import { changeTerms, daySubject } from '../../terms/dated-terms';
import { readLeaveType } from '../../terms/leave-types';
import { isLeaveInForce } from '../schedules';
import { addLeave, auditedLeave, leaveAlert } from './add-leave';
import { saveLeave, splitLeave } from './split-leave';

/** Unlike `createLeave`, it takes the place of whatever leave its days had. */
export const setAbsence: UseCase<'setAbsence'> = (services, request) => {
  const { caller, params, body } = request;
  const { companyId } = caller;
  const { id: memberId } = params;
  const range = rangeOf(body);
  const days = { ...range, companyId, memberIds: [memberId] };
  return changeTerms(
    services,
    request,
    { ...days, subjects: datesIn(range).map(daySubject) },
    async (tx) => {
      const now = services.clock();
      const type = body.kind && (await readLeaveType(tx, companyId, body.typeId ?? body.kind));
      const inForce = await tx
        .select()
        .from(leaveRecords, { forceIndex: 'by_member' })
        .where(isLeaveInForce(days));
      const approved = inForce.filter(({ status }) => status === 'approved');
      const alike = approved.filter(({ typeId, minutes }) => typeId === type?.id && !minutes);
      if (rangeWithout(range, alike).length === 0) return;

      // Taking marks off decides no request.
      for (const leave of type ? inForce : approved) {
        const kept = await splitLeave(tx, leave, rangeWithout(leave, [range]), now);
        const cancelled = {
          status: 'cancelled',
          decidedAt: now,
          deciderId: caller.memberId,
          note: null,
        } as const;
        await saveLeave(tx, { ...leave, ...(kept ?? cancelled) });
        const after = kept ? [auditedLeave({ ...leave, ...kept })] : [];
        recordRows(tx, 'leave', { key: ['id'], before: [auditedLeave(leave)], after });
      }
      if (type) {
        const record = {
          ...range,
          memberId,
          type,
          minutes: null,
          assumed: assumedIn(inForce),
          isApproved: true,
        };
        await addLeave(tx, caller, { ...range, records: [record] }, now);
      } else if (approved.length > 0 && memberId !== caller.memberId) {
        await raiseAlerts(
          tx,
          [leaveAlert('leave_cancelled', { ...range, companyId, memberId }, now)],
          now,
        );
      }
    },
  );
};

/** A day with no rota keeps its hours when its type is changed. */
function assumedIn(replaced: readonly LeaveRow[]): AssumedDays | null {
  const minutes = replaced.find(({ assumed }) => assumed)?.assumed?.minutes;
  const dates = replaced.flatMap(
    (leave) => leave.assumed?.dates.filter((date) => includesDate(leave, date)) ?? [],
  );
  return minutes ? { dates, minutes } : null;
}
