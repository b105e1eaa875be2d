import { eq } from 'drizzle-orm';
import { inTransaction, newId, signInCodes, users } from '#db';
import type { UseCase } from '../../../feature';
import { sameSecret } from '../../../lib/secrets';
import { Refusal } from '../../../refusal';
import { countIfAllowed } from '../rate-limits';
import { openSession } from './open-session';
import { failuresOf, hashAddress, hashCode, stillWorks } from './sign-in-code';

export const verifyCode: UseCase<'verifyCode'> = async (services, { body }) => {
  const { email, code, displayName, language = 'en' } = body;
  const addressHash = hashAddress(services.secret, email);
  const ofAddress = eq(signInCodes.addressHash, addressHash);
  const typedHash = hashCode(services.secret, email, code);
  // A hash covers the address too, and gives away neither the code's digits nor its length.
  const { reviewer } = services;
  const isReviewer =
    reviewer && sameSecret(hashCode(services.secret, reviewer.email, reviewer.code), typedHash);

  const session = await inTransaction(services.db, async (tx) => {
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
      return null;
    }

    const [known] = await tx
      .select({ id: users.id })
      .from(users)
      .where(eq(users.email, email))
      .for('update');
    const userId = known?.id ?? newId(now);
    if (!known) {
      if (!displayName) throw new Refusal('no_account');
      await tx.insert(users).values({ id: userId, email, displayName, language, createdAt: now });
    }

    await tx.delete(signInCodes).where(ofAddress);
    return openSession(tx, userId, now);
  });
  if (!session) throw new Refusal('code_invalid');
  return session;
};
