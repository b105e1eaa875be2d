import { eq } from 'drizzle-orm';
import { lockCompanyEvenIfDeleted, members, sessions, signInCodes, users } from '#db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { endingSessions, hashAddress } from '../../identity/sign-in';
import { record, recordingChanges } from '../../identity/writes';
import { changeMembership } from '../members';
import { eraseAccount, eraseMember } from '../personal-data';
import { companyIdsOf, memberRowsOf } from './memberships';

export const deleteAccount: UseCase<'deleteAccount'> = (services, { caller: { userId }, audit }) =>
  endingSessions(services, eq(sessions.userId, userId), async (tx) => {
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('update');
    if (!user) throw new Refusal('unauthenticated');

    for (const companyId of await companyIdsOf(tx, userId)) {
      await lockCompanyEvenIfDeleted(tx, companyId);
      await recordingChanges(tx, { audit }, async () => {
        for (const row of await memberRowsOf(tx, userId, companyId)) {
          const context = { actorId: row.id, now: services.clock() };
          await changeMembership(tx, row, { status: 'removed' }, context);
          await eraseMember(tx, { companyId, memberId: row.id });
          if (row.userId) record(tx, 'account', { companyId, memberId: row.id });
        }
      });
    }

    await tx
      .update(members)
      .set({ email: null, claimedAt: null })
      .where(eq(members.email, user.email));
    await tx
      .delete(signInCodes)
      .where(eq(signInCodes.addressHash, hashAddress(services.secret, user.email)));
    await eraseAccount(tx, userId);
  });
