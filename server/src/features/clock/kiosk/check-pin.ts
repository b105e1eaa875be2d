import { DAY, MINUTE } from '@attendance/domain/calendar';
import type { SQL } from 'drizzle-orm';
import { kioskPins, matching } from '#db';
import type { MemberKey } from '../../../callers';
import { keyedHash, sameSecret } from '../../../lib/secrets';
import { found, Refusal } from '../../../refusal';
import type { Services } from '../../../services';
import { countOrRefuse, limitFailures, uncount, type RateLimit } from '../../identity/rate-limits';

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

export async function checkPin(
  services: Services,
  displayId: string,
  member: MemberKey,
  pin: string,
): Promise<void> {
  const triesAtDisplay = { key: `kiosk-failures:${displayId}`, times: 30, withinMs: 5 * MINUTE };
  const isRight = await limitFailures(services, triesAtDisplay, async (tx) => {
    const { salt, pinHash } = found(await tx.select().from(kioskPins).where(isPinOf(member)));
    for (const tries of triesAtPin(salt)) await countOrRefuse(tx, tries, services.clock());
    if (!sameSecret(pinHash, hashPin(services.secret, salt, pin))) return null;
    for (const tries of triesAtPin(salt)) await uncount(tx, tries);
    return true;
  });
  if (!isRight) throw new Refusal('pin_wrong');
}
