import { may, type Input, type Reply } from '@attendance/contract';
import { datesIn, type Instant } from '@attendance/domain/calendar';
import { type LeaveRecord, type LeaveType } from '@attendance/domain/leave';
import { wallClockOf } from '@attendance/domain/time-zones';
import { leaveRecords, matching, readCompany, type CompanyRow, type Queryable } from '#db';
import type { MemberCaller } from '../../../callers';
import type { UseCase } from '../../../feature';
import { found, invalidInput, Refusal } from '../../../refusal';
import { memberInView } from '../../company/memberships';
import { assertUnlocked } from '../../company/profile';
import { assertMayAskMore, countsTowardLimit } from '../../messaging/decisions';
import { addLeave, showLeave } from '../../scheduling/leave';
import { readLeaveInForce } from '../../scheduling/schedules';
import { changeTerms, daySubject } from '../../terms/dated-terms';
import { readLeaveType } from '../../terms/leave-types';
import { countLeave } from './count-leave';
import { findUnwrittenDays } from './unwritten-days';

interface LeaveDraft {
  company: CompanyRow;
  record: LeaveRecord;
  unwritten: Reply<'previewLeave'>['unwritten'];
}

export const previewLeave: UseCase<'previewLeave'> = async ({ db, clock }, { caller, body }) => {
  const { company, record, unwritten } = await draftLeave(db, caller, body, clock());
  return { ...(await countLeave(db, company, record, clock())), unwritten };
};

export const createLeave: UseCase<'createLeave'> = async (services, request) => {
  const { caller, body } = request;
  const { companyId, memberId } = await memberInView(services.db, caller, body.memberId);
  const days = { from: body.from, memberIds: [memberId], subjects: datesIn(body).map(daySubject) };
  const id = await changeTerms(services, request, days, async (tx) => {
    const now = services.clock();
    const { company, record } = await draftLeave(tx, caller, body, now);
    if (!record.isApproved) {
      const asked = matching(
        leaveRecords,
        { companyId, memberId, wasAsked: true },
        countsTowardLimit(leaveRecords, now),
      );
      assertMayAskMore(await tx.$count(leaveRecords, asked));
      await assertCovered(tx, company, record, now);
    }
    return found(await addLeave(tx, caller, { ...body, records: [record] }, now));
  });
  return showLeave(services.db, companyId, id);
};

async function draftLeave(
  db: Queryable,
  caller: MemberCaller,
  body: Input<'createLeave'>['body'],
  now: Instant,
): Promise<LeaveDraft> {
  const { from, to, minutes = null } = body;
  const { companyId, memberId } = await memberInView(db, caller, body.memberId);
  const [company, type, [other]] = await Promise.all([
    readCompany(db, companyId),
    readLeaveType(db, companyId, body.typeId),
    readLeaveInForce(db, { companyId, memberIds: [memberId], from, to }),
  ]);
  const isApproved = may(caller, 'rota.change', memberId);
  assertOffered(type, isApproved);
  assertUnlocked(company, from);
  if (other)
    throw new Refusal('leave_overlap', {
      detail: `There is leave from ${other.from} to ${other.to} already.`,
    });

  const today = wallClockOf(company.timeZone).dateAt(now);
  const unwritten =
    (await findUnwrittenDays(db, company, [memberId], { type, from, to }, today)).get(memberId) ??
    null;
  // A day off in a rota that is written cannot be claimed as a working day.
  const dates = unwritten?.dates.filter((date) => body.assumed?.dates.includes(date)) ?? [];
  const assumed =
    body.assumed && dates.length > 0 ? { dates, minutes: body.assumed.minutes } : null;
  return { company, unwritten, record: { memberId, type, from, to, minutes, assumed, isApproved } };
}

export function assertOffered({ archived, kind }: LeaveType, mayDecide: boolean): void {
  if (archived || (kind === 'absence' && !mayDecide))
    throw invalidInput({
      field: 'typeId',
      reason: 'type_not_offered',
      message: 'This type of leave is not offered',
    });
}

async function assertCovered(
  db: Queryable,
  company: CompanyRow,
  record: LeaveRecord,
  now: Instant,
): Promise<void> {
  if (!record.type.accrual || record.type.kind === 'sick') return;
  const { balance } = await countLeave(db, company, record, now);
  if (balance?.excess)
    throw new Refusal('over_balance', {
      detail: `With all open and approved leave, it is ${balance.excess} ${balance.unit} too much.`,
    });
}
