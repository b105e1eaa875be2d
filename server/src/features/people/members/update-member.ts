import { lockCompany, members } from '#db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { isMember, lockMember } from '../../company/memberships';
import { assertSeen, writeOnce } from '../../identity/writes';
import { assertDetailsFree } from './assert-details-free';
import { changeMembership } from './change-membership';
import { presentMember } from './list-members';

export const updateMember: UseCase<'updateMember'> = async (services, request) => {
  const { caller, params, body } = request;
  const { role, status, ...details } = body;
  const member = { companyId: caller.companyId, memberId: params.id };
  await writeOnce(services, request, async (tx) => {
    await lockCompany(tx, member.companyId);
    const before = await lockMember(tx, member);
    assertSeen(before, request);
    if (before.isErased) throw new Refusal('account_deleted');

    await assertDetailsFree(tx, member, details);
    const { email = before.email } = details;
    const isNamedByManager = before.isNamedByManager || details.displayName !== undefined;
    const keepsClaim = email === before.email && status !== 'removed';
    await tx
      .update(members)
      .set({ ...details, isNamedByManager, claimedAt: keepsClaim ? before.claimedAt : null })
      .where(isMember(member));

    const isRestored = before.status === 'removed' && status === 'active';
    await changeMembership(
      tx,
      before,
      { status, role: role ?? (isRestored ? 'employee' : before.role) },
      { actorId: caller.memberId, now: services.clock() },
    );
  });
  return presentMember(services, member);
};

export const leaveCompany: UseCase<'leaveCompany'> = async (services, { caller }) => {
  const params = { id: caller.memberId };
  await updateMember(services, { caller, params, body: { status: 'removed' } });
};
