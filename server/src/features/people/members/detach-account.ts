import { lockCompany, members } from '#db';
import type { UseCase } from '../../../feature';
import { isMember, lockMember } from '../../company/memberships';
import { assertSeen, writeOnce } from '../../identity/writes';
import { changeMembership } from './change-membership';
import { presentMember } from './list-members';

export const detachAccount: UseCase<'detachAccount'> = async (services, request) => {
  const { caller, params } = request;
  const member = { companyId: caller.companyId, memberId: params.id };
  await writeOnce(services, request, async (tx) => {
    await lockCompany(tx, member.companyId);
    const row = await lockMember(tx, member);
    assertSeen(row, request);
    if (!row.userId) return;
    const context = { actorId: caller.memberId, now: services.clock() };
    await changeMembership(tx, row, { userId: null, role: 'employee' }, context);
    // With its address, the row would be offered to the same account again.
    await tx.update(members).set({ email: null }).where(isMember(member));
  });
  return presentMember(services, member);
};
