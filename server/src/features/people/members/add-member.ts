import { MAX_MEMBERS } from '@attendance/contract';
import { eq } from 'drizzle-orm';
import { members, newId, readCompany, type Queryable } from '#db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { addMembers } from '../../company/memberships';
import { assertTeams } from '../../company/teams';
import { changeTerms } from '../../terms/dated-terms';
import { putRates } from '../../terms/rates';
import { assertHiredFirst, endAccess, OFF_PAYROLL } from '../employment';
import { assertDetailsFree } from './assert-details-free';
import { presentMember } from './list-members';

export const addMember: UseCase<'addMember'> = async (services, request) => {
  const { body } = request;
  const { companyId } = request.caller;
  const { hourlyRate, onPayroll = true, ...details } = body;
  const payrollChanges = onPayroll ? null : OFF_PAYROLL;
  assertHiredFirst(details);
  const now = services.clock();
  const member = { companyId, memberId: newId(now) };
  const memberId = await changeTerms(services, request, {}, async (tx, today) => {
    await assertRoomFor(tx, companyId, 1);
    await assertDetailsFree(tx, member, details);
    await assertTeams(tx, companyId, [details.teamId]);
    await addMembers(
      tx,
      [{ ...details, payrollChanges, companyId, id: member.memberId, role: 'employee' }],
      now,
    );
    if (hourlyRate) await putRates(tx, [{ ...member, hourlyRate }], today);
    if (details.leftOn) await endAccess(tx, await readCompany(tx, companyId), now);
    return member.memberId;
  });
  return presentMember(services, { companyId, memberId });
};

export async function assertRoomFor(
  db: Queryable,
  companyId: string,
  count: number,
): Promise<void> {
  if ((await db.$count(members, eq(members.companyId, companyId))) + count > MAX_MEMBERS)
    throw new Refusal('too_many_members', { detail: `A company holds ${MAX_MEMBERS} people.` });
}
