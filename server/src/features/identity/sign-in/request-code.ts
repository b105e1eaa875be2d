import { HOUR } from '@attendance/domain/calendar';
import { eq } from 'drizzle-orm';
import { inTransaction, signInCodes } from '#db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { countIfAllowed, isUsedUp, uncount } from '../rate-limits';
import { mailCode } from './mail-code';
import { canBeMailed } from './newcomers';
import {
  drawCode,
  failuresOf,
  hashAddress,
  hashCode,
  NEVER_MAILED,
  stillWorks,
  unusedCodesOf,
} from './sign-in-code';
import { signInMail } from './sign-in-mail';

/** Its answer never tells whether the address has an account. */
export const requestCode: UseCase<'requestCode'> = async (services, { body }) => {
  const { db, clock, secret, log, reviewer } = services;
  const { email, language = 'en' } = body;
  // It has a fixed code, and may have no mailbox.
  if (email === reviewer?.email) return;
  const addressHash = hashAddress(secret, email);
  const sends = { key: `code-sends:${addressHash}`, times: 5, withinMs: HOUR };

  const drawn = await inTransaction(db, async (tx) => {
    const now = clock();
    const waitForDay = await countIfAllowed(tx, unusedCodesOf(addressHash), now);
    const wait = Math.max(waitForDay, await countIfAllowed(tx, sends, now));
    if (wait > 0) {
      // Anyone can use up the sends, so they hold only while the owner has a code that works.
      const [last] = await tx
        .select()
        .from(signInCodes)
        .where(eq(signInCodes.addressHash, addressHash));
      const isOwedOne = last?.codeHash === NEVER_MAILED && (await canBeMailed(services, tx, email));
      if (last && stillWorks(last, now) && !isOwedOne)
        throw new Refusal('rate_limited', {
          retryAfterMs: Math.min(wait, last.expiresAt - now),
          detail: 'The code that was mailed last still works.',
        });
    }
    const { code, triesLeft, lastsMs } = drawCode({
      isGuessedAt: await isUsedUp(tx, failuresOf(addressHash), now),
      isFlooded: waitForDay > 0,
    });
    const set = {
      codeHash: hashCode(secret, email, code),
      triesLeft,
      expiresAt: now + lastsMs,
    };
    await tx
      .insert(signInCodes)
      .values({ addressHash, ...set })
      .onDuplicateKeyUpdate({ set });
    return { code, lastsMs };
  });

  try {
    await mailCode(services, { to: email, ...signInMail[language](drawn) });
  } catch (error) {
    log.error({ error }, 'A sign-in code could not be mailed');
    // The code stays good, since a mail server that answered too late may deliver it all the same.
    for (const limit of [sends, unusedCodesOf(addressHash)]) await uncount(db, limit);
    throw new Refusal('unavailable', { detail: 'The mail server did not take the message.' });
  }
};
