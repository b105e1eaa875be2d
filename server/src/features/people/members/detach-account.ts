import { members } from '#db';
import type { UseCase } from '../../../feature';
import { isMember } from '../../company/memberships';
import { writeOnce } from '../../identity/writes';
import { changeMembership } from './change-membership';
import { presentMember } from './list-members';
import { lockSeenMember } from './lock-seen-member';
import { assertKeyKeepsRoles } from './assert-key-keeps-roles';

export const detachAccount: UseCase<'detachAccount'> = async (services, request) => {
  const { caller, params } = request;
  const member = { companyId: caller.companyId, memberId: params.id };
  await writeOnce(services, request, async (tx) => {
    const row = await lockSeenMember(tx, member, request);
    if (!row.userId) return;
    assertKeyKeepsRoles(caller, row, { userId: null });
    const context = { actorId: caller.memberId, now: services.clock() };
    await changeMembership(tx, row, { userId: null, role: 'employee' }, context);
    // With its address, the row would be offered to the same account again.
    await tx.update(members).set({ email: null }).where(isMember(member));
  });
  return presentMember(services, member);
};
