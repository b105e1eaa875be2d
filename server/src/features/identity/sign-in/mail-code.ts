import { setTimeout as sleep } from 'node:timers/promises';
import { onceEach } from '../../../lib/once-each';
import type { Mail } from '../../../ports/mailer';
import type { Services } from '../../../services';
import { giveTurnBack, takeTurnToMail } from './newcomers';

const latestMailOf = onceEach(() => ({ tookMs: 0 }));

/** A mail that is held back takes as long as the last real one, or speed would tell who has an account. */
export async function mailCode(services: Services, mail: Mail): Promise<void> {
  const { mailer, log } = services;
  const latest = latestMailOf(mailer);
  const turn = await takeTurnToMail(services, mail.to);
  if (turn === 'used_up') {
    log.warn('A code was not mailed to a new address: NEWCOMER_CODES_A_DAY is used up');
    return sleep(latest.tookMs);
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
