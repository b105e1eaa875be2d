import { keyedHash } from '../../../lib/secrets';

export const CODE_MINUTES = 10;
export const TRIES_PER_CODE = 5;

export function hashAddress(secret: string, email: string): string {
  return keyedHash(secret, `address:${email}`);
}

export function hashCode(secret: string, email: string, code: string): string {
  return keyedHash(secret, `code:${code}:${email}`);
}
