import { setTimeout as sleep } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import { signInCodes } from '#db';
import { onceEach } from '../../../lib/once-each';
import type { Mail } from '../../../ports/mailer';
import type { Services } from '../../../services';
import { giveTurnBack, takeTurnToMail } from './newcomers';
import { hashAddress, NEVER_MAILED } from './sign-in-code';

const latestMailOf = onceEach(() => ({ tookMs: 0 }));

/** A mail that is held back takes as long as the last real one, or speed would tell who has an account. */
export async function mailCode(services: Services, mail: Mail): Promise<void> {
  const { db, secret, mailer, log } = services;
  const latest = latestMailOf(mailer);
  const turn = await takeTurnToMail(services, mail.to);
  if (turn === 'used_up') {
    log.warn('A code was not mailed to a new address: NEWCOMER_CODES_A_DAY is used up');
    const ofAddress = eq(signInCodes.addressHash, hashAddress(secret, mail.to));
    await Promise.all([
      db.update(signInCodes).set({ codeHash: NEVER_MAILED }).where(ofAddress),
      sleep(latest.tookMs),
    ]);
    return;
  }

  const startedAt = performance.now();
  try {
    await mailer.send(mail);
    latest.tookMs = performance.now() - startedAt;
  } catch (error) {
    if (turn === 'taken') await giveTurnBack(services);
    throw error;
  }
}
