import { eq } from 'drizzle-orm';
import { inTransaction, newId, signInCodes, users } from '#db';
import type { UseCase } from '../../../feature';
import { sameSecret } from '../../../lib/secrets';
import { Refusal } from '../../../refusal';
import { countIfAllowed, uncount } from '../rate-limits';
import { giveTurnBack, isInvited } from './newcomers';
import { openSession } from './open-session';
import { failuresOf, hashAddress, hashCode, stillWorks, unusedCodesOf } from './sign-in-code';

export const verifyCode: UseCase<'verifyCode'> = async (services, { body }) => {
  const { email, code, displayName, inviteCode, language = 'en' } = body;
  const addressHash = hashAddress(services.secret, email);
  const ofAddress = eq(signInCodes.addressHash, addressHash);
  const typedHash = hashCode(services.secret, email, code);
  // A hash covers the address too, and gives away neither the code's digits nor its length.
  const { reviewer } = services;
  const isReviewer =
    reviewer && sameSecret(hashCode(services.secret, reviewer.email, reviewer.code), typedHash);

  const outcome = await inTransaction(services.db, async (tx) => {
    const now = services.clock();
    const [sent] = await tx.select().from(signInCodes).where(ofAddress).for('update');
    const isRight =
      isReviewer || (sent && stillWorks(sent, now) && sameSecret(sent.codeHash, typedHash));
    if (!isRight) {
      if (sent && sent.triesLeft > 0)
        await tx
          .update(signInCodes)
          .set({ triesLeft: sent.triesLeft - 1 })
          .where(ofAddress);
      await countIfAllowed(tx, failuresOf(addressHash), now);
      return new Refusal('code_invalid');
    }

    const [known] = await tx
      .select({ id: users.id })
      .from(users)
      .where(eq(users.email, email))
      .for('update');
    const userId = known?.id ?? newId(now);
    if (!known) {
      if (!(await isInvited(services, tx, { email, addressHash, inviteCode }, now)))
        return new Refusal('invite_invalid', {
          errors: [
            {
              field: 'inviteCode',
              reason: 'invite_invalid',
              message: 'That invite code is wrong or has expired.',
            },
          ],
        });
      if (!displayName) throw new Refusal('no_account');
      await tx.insert(users).values({ id: userId, email, displayName, language, createdAt: now });
    }

    await tx.delete(signInCodes).where(ofAddress);
    return { isNew: !known, session: await openSession(tx, userId, now) };
  });
  // Thrown only now, so that the wrong try stays counted.
  if (outcome instanceof Refusal) throw outcome;
  await uncount(services.db, unusedCodesOf(addressHash));
  if (outcome.isNew) await giveTurnBack(services);
  return outcome.session;
};
