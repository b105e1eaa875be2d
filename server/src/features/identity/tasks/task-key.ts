import { createCipheriv, createDecipheriv, hash, randomBytes } from 'node:crypto';
import { hashToken } from '../../../lib/secrets';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Only a task's address together with its caller's token gives this, and neither is stored. */
export interface TaskKey {
  id: string;
  seal(bytes: Buffer): Buffer;
  unseal(sealed: Buffer): Buffer;
}

export function taskKeyOf(address: string, token: string): TaskKey {
  const key = hash('sha256', `key ${address} ${token}`, 'buffer');
  return {
    id: hashToken(`id ${address} ${token}`),
    seal(bytes) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, key, nonce);
      return Buffer.concat([nonce, cipher.update(bytes), cipher.final(), cipher.getAuthTag()]);
    },
    unseal(sealed) {
      const decipher = createDecipheriv(CIPHER, key, sealed.subarray(0, NONCE_BYTES));
      decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
      const bytes = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
      return Buffer.concat([bytes, decipher.final()]);
    },
  };
}
