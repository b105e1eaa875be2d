import { inTransaction, lockCompany, members } from '#db';
import type { UseCase } from '../../../feature';
import { invalidInput, Refusal } from '../../../refusal';
import { isMember, lockMember } from '../../company/memberships';
import { assertTeams } from '../../company/teams';
import { assertSeen, writeOnce } from '../../identity/writes';
import { assertDetailsFree } from './assert-details-free';
import { changeMembership } from './change-membership';
import { assertDatesMayChange } from './employment-dates';
import { presentMember } from './list-members';

export const updateMember: UseCase<'updateMember'> = async (services, request) => {
  const { caller, params, body } = request;
  const { role: newRole, status, supervises, ...details } = body;
  const member = { companyId: caller.companyId, memberId: params.id };
  await writeOnce(services, request, async (tx) => {
    await lockCompany(tx, member.companyId);
    const before = await lockMember(tx, member);
    assertSeen(before, request);
    if (before.isErased) throw new Refusal('account_deleted');

    await assertDatesMayChange(tx, before, details);
    await assertDetailsFree(tx, member, details);
    await assertTeams(tx, member.companyId, [details.teamId]);
    const { email = before.email } = details;
    const isNamedByManager = before.isNamedByManager || details.displayName !== undefined;
    const keepsClaim = email === before.email && status !== 'removed';
    await tx
      .update(members)
      .set({ ...details, isNamedByManager, claimedAt: keepsClaim ? before.claimedAt : null })
      .where(isMember(member));

    const isRestored = before.status === 'removed' && status === 'active';
    const role = newRole ?? (isRestored ? 'employee' : before.role);
    if (supervises?.length && role !== 'supervisor')
      throw invalidInput({
        field: 'supervises',
        message: 'Only a supervisor has teams to supervise',
      });
    await changeMembership(
      tx,
      before,
      { status, role, supervises },
      { actorId: caller.memberId, now: services.clock() },
    );
  });
  return presentMember(services, member);
};

export const handOver: UseCase<'handOver'> = ({ db, clock }, { caller, params }) =>
  inTransaction(db, async (tx) => {
    const { companyId } = caller;
    await lockCompany(tx, companyId);
    const successor = await lockMember(tx, { companyId, memberId: params.id });
    if (!successor.isActive) throw new Refusal('not_found');
    const context = { actorId: caller.memberId, now: clock() };
    await changeMembership(tx, successor, { role: 'manager' }, context);
    await changeMembership(tx, await lockMember(tx, caller), { role: 'employee' }, context);
  });

export const leaveCompany: UseCase<'leaveCompany'> = async (services, { caller }) => {
  const params = { id: caller.memberId };
  await updateMember(services, { caller, params, body: { status: 'removed' } });
};
