import type { Input } from '@attendance/contract';
import { datesIn, type Instant } from '@attendance/domain/calendar';
import { rangeWithout, type LeaveRecord, type LeaveType } from '@attendance/domain/leave';
import { wallClockOf } from '@attendance/domain/time-zones';
import { readCompany, type CompanyRow, type Queryable } from '#db';
import type { UseCase } from '../../../feature';
import { groupByMember } from '../../../lib/group-by';
import { assertMembers } from '../../company/memberships';
import { assertUnlocked } from '../../company/profile';
import { addLeave, standsAlone } from '../../scheduling/leave';
import { loadHours, readLeaveInForce } from '../../scheduling/schedules';
import { changeTerms, daySubject } from '../../terms/dated-terms';
import { readLeaveType } from '../../terms/leave-types';
import { countLeaveOfEach } from './count-leave';
import { assertOffered } from './create-leave';
import { nameSome } from './some-people';
import { findUnwrittenDays } from './unwritten-days';

export const previewLeaveForMany: UseCase<'previewLeaveForMany'> = async (
  { db, clock },
  { caller: { companyId }, body },
) => {
  const company = await readCompany(db, companyId);
  await assertMembers(db, companyId, body.memberIds);
  assertUnlocked(company, body.from);
  const { type, records, alreadyOff } = await draftForMany(db, company, body, clock());
  const overdrawn: string[] = [];
  for await (const { memberId, balance } of type.accrual
    ? countLeaveOfEach(db, company, { ...body, type, records }, clock())
    : [])
    if (balance?.excess) overdrawn.push(memberId);
  return {
    overdrawn: await nameSome(db, companyId, overdrawn),
    alreadyOff: await nameSome(db, companyId, alreadyOff),
    withoutRota: await nameSome(
      db,
      companyId,
      records.flatMap(({ memberId, assumed }) => (assumed ? memberId : [])),
    ),
  };
};

export const createLeaveForMany: UseCase<'createLeaveForMany'> = (services, request) => {
  const { caller, body } = request;
  const days = {
    from: body.from,
    memberIds: [...new Set(body.memberIds)],
    subjects: datesIn(body).map(daySubject),
  };
  return changeTerms(services, request, days, async (tx) => {
    const now = services.clock();
    const { records } = await draftForMany(tx, await readCompany(tx, caller.companyId), body, now);
    await addLeave(tx, caller, { ...body, records }, now);
  });
};

async function draftForMany(
  db: Queryable,
  company: CompanyRow,
  { typeId, from, to, minutes, ...body }: Input<'createLeaveForMany'>['body'],
  now: Instant,
): Promise<{ type: LeaveType; records: LeaveRecord[]; alreadyOff: string[] }> {
  const memberIds = [...new Set(body.memberIds)];
  const type = await readLeaveType(db, company.id, typeId);
  assertOffered(type, true);
  const today = wallClockOf(company.timeZone).dateAt(now);
  const [leaveOf, unwrittenOf, hours] = await Promise.all([
    readLeaveInForce(db, { companyId: company.id, memberIds, from, to }).then(groupByMember),
    findUnwrittenDays(db, company, memberIds, { type, from, to }, today),
    loadHours(db, company.id, { from, to }, memberIds),
  ]);
  const records = memberIds.flatMap((memberId) => {
    const assumed = unwrittenOf.get(memberId)?.proposal ?? null;
    const whole = { memberId, type, from, to, minutes: minutes ?? null, assumed, isApproved: true };
    return rangeWithout(whole, leaveOf.get(memberId) ?? [])
      .filter((part) => standsAlone(part, whole, hours))
      .map((part) => ({ ...whole, ...part }));
  });
  return { type, records, alreadyOff: [...leaveOf.keys()] };
}
