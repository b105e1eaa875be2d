import { eq } from 'drizzle-orm';
import { lockCompany, members, users } from '#db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { isMember, lockMember } from '../../company/memberships';
import { assertSeen, writeOnce } from '../../identity/writes';
import { changeMembership } from './change-membership';
import { presentMember } from './list-members';

export const confirmTakeover: UseCase<'confirmTakeover'> = async (services, request) => {
  const { caller, params } = request;
  const member = { companyId: caller.companyId, memberId: params.id };
  await writeOnce(services, request, async (tx) => {
    await lockCompany(tx, member.companyId);
    const row = await lockMember(tx, member);
    assertSeen(row, request);
    const [claimant] =
      row.email && row.claimedAt !== null
        ? await tx.select().from(users).where(eq(users.email, row.email)).for('update')
        : [];
    if (!claimant) throw new Refusal('not_claimed');
    const context = { actorId: caller.memberId, now: services.clock() };
    await changeMembership(tx, row, { userId: claimant.id }, context);
    await tx.update(members).set({ claimedAt: null }).where(isMember(member));
  });
  return presentMember(services, member);
};
