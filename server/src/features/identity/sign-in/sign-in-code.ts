import { randomInt } from 'node:crypto';
import { CODE_MINUTES } from '@attendance/contract';
import { DAY, MINUTE, type Instant } from '@attendance/domain/calendar';
import type { signInCodes } from '#db';
import { keyedHash } from '../../../lib/secrets';
import type { RateLimit } from '../rate-limits';

/** As `triesLeft`, it never runs out. */
const NO_LIMIT = -1;

/** As `codeHash`, it marks a code that was held back. No code has this hash. */
export const NEVER_MAILED = 'never-mailed';

const SHORT_CODE = { digits: 6, triesLeft: 5 };
/**
 * A stranger could use up any limit on tries, and so keep the owner out. Here the length does the
 * work: 10,000 guesses a second for ten minutes hit once in 160,000.
 */
const LONG_CODE = { digits: 12, triesLeft: NO_LIMIT };

/** Past this, an address is mailed long codes. */
export function failuresOf(addressHash: string): RateLimit {
  return { key: `code-failures:${addressHash}`, times: 20, withinMs: DAY };
}

/** Past this, an address is mailed one long code that lasts a day, and no other while that works. */
export function unusedCodesOf(addressHash: string): RateLimit {
  return { key: `codes-unused:${addressHash}`, times: 10, withinMs: DAY };
}

interface DrawnCode {
  code: string;
  triesLeft: number;
  lastsMs: number;
}

export function drawCode({
  isGuessedAt,
  isFlooded,
}: Record<'isGuessedAt' | 'isFlooded', boolean>): DrawnCode {
  const { digits, triesLeft } = isGuessedAt || isFlooded ? LONG_CODE : SHORT_CODE;
  return {
    code: String(randomInt(10 ** digits)).padStart(digits, '0'),
    triesLeft,
    lastsMs: isFlooded ? DAY : CODE_MINUTES * MINUTE,
  };
}

export function stillWorks(
  { triesLeft, expiresAt }: typeof signInCodes.$inferSelect,
  now: Instant,
): boolean {
  return triesLeft !== 0 && expiresAt > now;
}

export function hashAddress(secret: string, email: string): string {
  return keyedHash(secret, `address:${email}`);
}

export function hashCode(secret: string, email: string, code: string): string {
  return keyedHash(secret, `code:${code}:${email}`);
}
