import { createHmac, hash, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';

const UNMISTAKABLE_CHARACTERS = 'ACDEFGHJKMNPQRTUVWXY34679';

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A code for people to read out and type. */
export function randomReadableCode(length: number): string {
  return Array.from(
    { length },
    () => UNMISTAKABLE_CHARACTERS[randomInt(UNMISTAKABLE_CHARACTERS.length)],
  ).join('');
}

/** A readable code as it is stored, whatever case, spaces or dashes it was typed with. */
export function tidyReadableCode(typed: string): string {
  return typed.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

/** For tokens, which are too long to guess from their hash. */
export function hashToken(token: string): string {
  return hash('sha256', token);
}

/** For short or guessable values, whose plain hash would give them away. */
export function keyedHash(key: string, value: string): string {
  return createHmac('sha256', key).update(value).digest('hex');
}

export function sameSecret(a: string, b: string): boolean {
  const [left, right] = [Buffer.from(a), Buffer.from(b)];
  return left.length === right.length && timingSafeEqual(left, right);
}
