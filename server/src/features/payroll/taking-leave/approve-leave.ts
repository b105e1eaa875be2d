import type { LeaveCount } from '@attendance/contract';
import { addDays, type DateRange } from '@attendance/domain/calendar';
import type { LeaveType } from '@attendance/domain/leave';
import { readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { assertUnlocked } from '../../company/profile';
import { closeRequest } from '../../messaging/decisions';
import { leaveRequests, showLeave, splitLeave, type LeavePart } from '../../scheduling/leave';
import { readLeaveType } from '../../terms/leave-types';
import { hasAnySalary } from '../../terms/rates';
import { countLeave } from './count-leave';

export const approveLeave: UseCase<'approveLeave'> = async (services, call) => {
  const { companyId, memberId: deciderId } = call.caller;
  const { note = null, excessTypeId } = call.body;
  await closeRequest(services, call, leaveRequests, 'approved', async (tx, leave, now) => {
    const company = await readCompany(tx, companyId);
    assertUnlocked(company, leave.from);
    if (!excessTypeId || excessTypeId === leave.typeId) return { note };

    const type = await readLeaveType(tx, companyId, leave.typeId);
    const excessType = await readLeaveType(tx, companyId, excessTypeId);
    const count = await countLeave(tx, company, { ...leave, type, isApproved: true }, now);
    // A date has one type. But someone paid by the hour earns nothing for the rest of it anyway.
    const splitsDate =
      excessType.pay === 'unpaid' && !(await hasAnySalary(tx, companyId, [leave.memberId]));
    const approved = { ...leave, note, status: 'approved', decidedAt: now, deciderId } as const;
    return {
      note,
      ...(await splitLeave(tx, approved, partsOf(leave, count, excessType, splitsDate), now)),
    };
  });
  return showLeave(services.db, companyId, call.params.id);
};

/** The days that the balance covers keep their type, and the last ones take the other. */
function partsOf(
  { from, to }: DateRange,
  { dates, balance }: LeaveCount,
  { id: typeId }: LeaveType,
  splitsDate: boolean,
): LeavePart[] {
  if (!balance?.excess) return [{ from, to }];
  let uncovered = balance.excess;
  let runsOutOn = from;
  for (const day of [...dates].reverse()) {
    runsOutOn = day.date;
    uncovered -= day[balance.unit];
    if (uncovered <= 0) break;
  }
  const covered = { from, to: addDays(runsOutOn, -1) };
  const parts =
    splitsDate && balance.unit === 'minutes' && uncovered < 0
      ? [
          covered,
          { from: runsOutOn, to: runsOutOn, minutes: -uncovered },
          { from: addDays(runsOutOn, 1), to, typeId },
        ]
      : [covered, { from: runsOutOn, to, typeId }];
  return parts.filter((part) => part.from <= part.to);
}
