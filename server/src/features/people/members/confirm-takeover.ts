import { eq } from 'drizzle-orm';
import { members, users } from '#db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { isMember } from '../../company/memberships';
import { writeOnce } from '../../identity/writes';
import { changeMembership } from './change-membership';
import { presentMember } from './list-members';
import { lockSeenMember } from './lock-seen-member';

export const confirmTakeover: UseCase<'confirmTakeover'> = async (services, request) => {
  const { caller, params } = request;
  const member = { companyId: caller.companyId, memberId: params.id };
  await writeOnce(services, request, async (tx) => {
    const row = await lockSeenMember(tx, member, request);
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
