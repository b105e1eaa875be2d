import { MINUTE, toIso } from '@attendance/domain/calendar';
import { and, eq, gt } from 'drizzle-orm';
import { displays, sessions, type Queryable } from '#db';
import type { UseCase } from '../../../feature';
import {
  hashToken,
  keyedHash,
  randomReadableCode,
  randomToken,
  tidyReadableCode,
} from '../../../lib/secrets';
import { Refusal } from '../../../refusal';
import { endingSessions } from '../../identity/sign-in';
import { record, writeOnce } from '../../identity/writes';
import { isDisplay, lockDisplay } from './display-row';

/**
 * Wrong codes are not counted, because a stranger could use up any limit and so block pairing.
 * The length does the work: 10,000 guesses a second for a code's life hit once in 15 million.
 */
const CODE_LENGTH = 10;
const CODE_LIFETIME = 10 * MINUTE;

const hashCode = (secret: string, typed: string): string =>
  keyedHash(secret, `pairing:${tidyReadableCode(typed)}`);

export const issuePairingCode: UseCase<'issuePairingCode'> = async (services, request) => {
  const { clock, secret } = services;
  const key = { companyId: request.caller.companyId, displayId: request.params.id };
  const code = randomReadableCode(CODE_LENGTH);
  const expiresAt = clock() + CODE_LIFETIME;
  await writeOnce(services, request, async (tx) => {
    const { companyId, id, name } = await lockDisplay(tx, key);
    await tx
      .update(displays)
      .set({ pairingCodeHash: hashCode(secret, code), pairingExpiresAt: expiresAt })
      .where(isDisplay(key));
    record(tx, 'pairing_code', { companyId, id, name });
  });
  const half = CODE_LENGTH / 2;
  return { code: `${code.slice(0, half)}-${code.slice(half)}`, expiresAt: toIso(expiresAt) };
};

export const pairDisplay: UseCase<'pairDisplay'> = async (services, { body }) => {
  const now = services.clock();
  const token = randomToken();

  async function redeemCode(db: Queryable): Promise<void> {
    const [{ affectedRows }] = await db
      .update(displays)
      .set({
        tokenHash: hashToken(token),
        pairedAt: now,
        lastSeenAt: now,
        pairingCodeHash: null,
        pairingExpiresAt: null,
      })
      .where(
        and(
          eq(displays.pairingCodeHash, hashCode(services.secret, body.code)),
          gt(displays.pairingExpiresAt, now),
        ),
      );
    if (affectedRows === 0) throw new Refusal('pairing_code_invalid');
  }

  await (body.sessionToken
    ? endingSessions(services, eq(sessions.tokenHash, hashToken(body.sessionToken)), redeemCode)
    : redeemCode(services.db));
  return { token };
};
