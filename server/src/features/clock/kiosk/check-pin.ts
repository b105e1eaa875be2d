import { DAY, MINUTE } from '@attendance/domain/calendar';
import { and, eq, type SQL } from 'drizzle-orm';
import { inTransaction, kioskPins, matching } from '#db';
import type { MemberKey } from '../../../callers';
import { keyedHash, sameSecret } from '../../../lib/secrets';
import { found, Refusal } from '../../../refusal';
import type { Services } from '../../../services';
import { countOrRefuse, uncount, type RateLimit } from '../../identity/rate-limits';

/** No slow hash could protect four digits. The server's secret does, as it is not in the database. */
export function hashPin(secret: string, salt: string, pin: string): string {
  return keyedHash(secret, `pin:${salt}:${pin}`);
}

export function isPinOf({ companyId, memberId }: MemberKey): SQL | undefined {
  return matching(kioskPins, { companyId, memberId });
}

/** Counted under the PIN's salt, so that a new PIN starts with a clean slate. */
function triesAtPin(salt: string): RateLimit[] {
  return [
    { key: `pin-failures-a-day:${salt}`, times: 10, withinMs: DAY },
    { key: `pin-failures:${salt}`, times: 5, withinMs: 15 * MINUTE },
  ];
}

/** Wrong tries count against the person alone, so that nobody's guesses can stop a kiosk for the rest. */
export async function isRightPin(
  { db, clock, secret, earlierSecrets = [], isPinSecretMissing }: Services,
  member: MemberKey,
  pin: string,
): Promise<boolean> {
  const isRight = await inTransaction(db, async (tx) => {
    const { salt, pinHash } = found(await tx.select().from(kioskPins).where(isPinOf(member)));
    for (const tries of triesAtPin(salt)) await countOrRefuse(tx, tries, clock());
    const hashedWith = [secret, ...earlierSecrets].find((one) =>
      sameSecret(pinHash, hashPin(one, salt, pin)),
    );
    if (!hashedWith) return false;
    if (hashedWith !== secret)
      await tx
        .update(kioskPins)
        .set({ pinHash: hashPin(secret, salt, pin) })
        .where(and(isPinOf(member), eq(kioskPins.salt, salt)));
    for (const tries of triesAtPin(salt)) await uncount(tx, tries);
    return true;
  });
  // It may well be right. A kiosk hands a punch that could not be checked to a manager.
  if (!isRight && isPinSecretMissing)
    throw new Refusal('unavailable', { detail: 'The server lacks the secret of this PIN.' });
  return isRight;
}

/** A try with a wrong PIN is kept under this, and not its own id, so that the same punch may be tried again. */
export const wrongTryId = (punchId: string): string => `pin:${punchId.replaceAll('-', '')}`;
