import { MAX_MEMBERS } from '@attendance/contract';
import { eq } from 'drizzle-orm';
import { members, newId, type Queryable } from '#db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { addMembers } from '../../company/memberships';
import { assertTeams } from '../../company/teams';
import { changeTerms } from '../../terms/dated-terms';
import { putRates } from '../../terms/rates';
import { assertDetailsFree } from './assert-details-free';
import { assertHiredFirst } from './employment-dates';
import { presentMember } from './list-members';

export const addMember: UseCase<'addMember'> = async (services, request) => {
  const { body } = request;
  const { companyId } = request.caller;
  const { hourlyRate, ...details } = body;
  assertHiredFirst(details);
  const now = services.clock();
  const member = { companyId, memberId: newId(now) };
  const memberId = await changeTerms(services, request, {}, async (tx, today) => {
    await assertRoomFor(tx, companyId, 1);
    await assertDetailsFree(tx, member, details);
    await assertTeams(tx, companyId, [details.teamId]);
    await addMembers(tx, [{ ...details, companyId, id: member.memberId, role: 'employee' }], now);
    if (hourlyRate) await putRates(tx, [{ ...member, hourlyRate }], today);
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
