import { lockCompany, members } from '#db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { isMember, lockMember } from '../../company/memberships';
import { assertTeams } from '../../company/teams';
import { assertSeen, watch, writeOnce } from '../../identity/writes';
import { applyMemberChanges } from './apply-member-changes';
import { assertDetailsFree } from './assert-details-free';
import { changeMembership } from './change-membership';
import { presentMember } from './list-members';
import { assertKeyKeepsRoles } from './assert-key-keeps-roles';

/** All that can change once an account is deleted, since a last salary depends on the dates. */
const DATE_FIELDS = ['hiredOn', 'leftOn', 'from'];

export const updateMember: UseCase<'updateMember'> = async (services, request) => {
  const { caller, params, body } = request;
  const { displayName, email, payrollId, teamId } = body;
  const member = { companyId: caller.companyId, memberId: params.id };
  await writeOnce(services, request, async (tx) => {
    await lockCompany(tx, member.companyId);
    const before = await lockMember(tx, member);
    assertKeyKeepsRoles(caller, before, body);
    assertSeen(before, request);
    if (before.isErased && Object.keys(body).some((name) => !DATE_FIELDS.includes(name)))
      throw new Refusal('account_deleted');
    // A later last day would otherwise bring a leaver back.
    const changes = before.isErased ? { ...body, status: before.status } : body;

    await assertDetailsFree(tx, member, body);
    await assertTeams(tx, member.companyId, [teamId]);
    const isNamedByManager = before.isNamedByManager || displayName !== undefined;
    const claimedAt = email === undefined || email === before.email ? before.claimedAt : null;
    await watch(tx, 'member', members, isMember(member));
    await tx
      .update(members)
      .set({ displayName, email, payrollId, teamId, isNamedByManager, claimedAt })
      .where(isMember(member));
    await applyMemberChanges(tx, before, changes, {
      actorId: caller.memberId,
      now: services.clock(),
    });
  });
  return presentMember(services, member);
};

export const handOver: UseCase<'handOver'> = (services, request) =>
  writeOnce(services, request, async (tx) => {
    const { caller, params } = request;
    const { companyId } = caller;
    await lockCompany(tx, companyId);
    const successor = await lockMember(tx, { companyId, memberId: params.id });
    if (!successor.isActive) throw new Refusal('not_found');
    const context = { actorId: caller.memberId, now: services.clock() };
    await changeMembership(tx, successor, { role: 'manager' }, context);
    await changeMembership(tx, await lockMember(tx, caller), { role: 'employee' }, context);
  });

export const leaveCompany: UseCase<'leaveCompany'> = async (services, request) => {
  const params = { id: request.caller.memberId };
  await updateMember(services, { ...request, params, body: { status: 'removed' } });
};
