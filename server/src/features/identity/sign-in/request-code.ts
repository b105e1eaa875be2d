import { CODE_MINUTES } from '@attendance/contract';
import { HOUR, MINUTE } from '@attendance/domain/calendar';
import { eq } from 'drizzle-orm';
import { inTransaction, signInCodes } from '#db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { countIfAllowed, isUsedUp, uncount } from '../rate-limits';
import { drawCode, failuresOf, hashAddress, hashCode, stillWorks } from './sign-in-code';
import { signInMail } from './sign-in-mail';

/** It never looks for an account, so neither its answer nor its speed tells whether there is one. */
export const requestCode: UseCase<'requestCode'> = async (
  { db, clock, secret, mailer, log, reviewer },
  { body },
) => {
  const { email, language = 'en' } = body;
  // It has a fixed code, and may have no mailbox.
  if (email === reviewer?.email) return;
  const addressHash = hashAddress(secret, email);
  const sends = { key: `code-sends:${addressHash}`, times: 5, withinMs: HOUR };

  const drawn = await inTransaction(db, async (tx) => {
    const now = clock();
    const wait = await countIfAllowed(tx, sends, now);
    if (wait > 0) {
      // Anyone can use up the sends, so they hold only while the owner has a code that works.
      const [last] = await tx
        .select()
        .from(signInCodes)
        .where(eq(signInCodes.addressHash, addressHash));
      if (last && stillWorks(last, now))
        throw new Refusal('rate_limited', {
          retryAfterMs: Math.min(wait, last.expiresAt - now),
          detail: 'The code that was mailed last still works.',
        });
    }
    const { code, triesLeft } = drawCode(await isUsedUp(tx, failuresOf(addressHash), now));
    const set = {
      codeHash: hashCode(secret, email, code),
      triesLeft,
      expiresAt: now + CODE_MINUTES * MINUTE,
    };
    await tx
      .insert(signInCodes)
      .values({ addressHash, ...set })
      .onDuplicateKeyUpdate({ set });
    return code;
  });

  try {
    await mailer.send({ to: email, ...signInMail[language](drawn) });
  } catch (error) {
    log.error({ error }, 'A sign-in code could not be mailed');
    // The code stays good, since a mail server that answered too late may deliver it all the same.
    await uncount(db, sends);
    throw new Refusal('unavailable', { detail: 'The mail server did not take the message.' });
  }
};
