import { randomInt } from 'node:crypto';
import { HOUR, MINUTE } from '@attendance/domain/calendar';
import { inTransaction, signInCodes } from '#db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { countOrRefuse, uncount } from '../rate-limits';
import { CODE_MINUTES, hashAddress, hashCode, TRIES_PER_CODE } from './sign-in-code';
import { signInMail } from './sign-in-mail';

/** It never looks for an account, so neither its answer nor its speed tells whether there is one. */
export const requestCode: UseCase<'requestCode'> = async (
  { db, clock, secret, mailer, log },
  { body },
) => {
  const { email, language = 'en' } = body;
  const addressHash = hashAddress(secret, email);
  const sends = { key: `code-sends:${addressHash}`, times: 5, withinMs: HOUR };
  const code = String(randomInt(1_000_000)).padStart(6, '0');

  await inTransaction(db, async (tx) => {
    await countOrRefuse(tx, sends, clock());
    const set = {
      codeHash: hashCode(secret, email, code),
      triesLeft: TRIES_PER_CODE,
      expiresAt: clock() + CODE_MINUTES * MINUTE,
    };
    await tx
      .insert(signInCodes)
      .values({ addressHash, ...set })
      .onDuplicateKeyUpdate({ set });
  });

  try {
    await mailer.send({ to: email, ...signInMail[language](code) });
  } catch (error) {
    log.error({ error }, 'A sign-in code could not be mailed');
    await uncount(db, sends);
    throw new Refusal('unavailable', { detail: 'The mail server did not take the message.' });
  }
};
