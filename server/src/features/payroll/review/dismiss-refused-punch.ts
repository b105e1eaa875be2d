import { isNotNull } from 'drizzle-orm';
import { matching, punches } from '#db';
import type { UseCase } from '../../../feature';
import { found } from '../../../refusal';
import { assertInReach } from '../../company/memberships';
import { record, writeOnce } from '../../identity/writes';

export const dismissRefusedPunch: UseCase<'dismissRefusedPunch'> = (services, request) => {
  const { caller, params } = request;
  const isIt = matching(
    punches,
    { companyId: caller.companyId, id: params.id },
    isNotNull(punches.review),
  );
  return writeOnce(services, request, async (tx) => {
    const { companyId, memberId, id, happenedAt, review } = found(
      await tx.select().from(punches).where(isIt).for('update'),
    );
    assertInReach(caller, memberId);
    if (review === 'closed') return;
    await tx.update(punches).set({ review: 'closed' }).where(isIt);
    record(tx, 'refused_punch', { companyId, memberId, id, punchAt: happenedAt });
  });
};
