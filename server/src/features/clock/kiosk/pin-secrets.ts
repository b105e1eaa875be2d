import { hkdfSync } from 'node:crypto';
import { CompactEncrypt, compactDecrypt } from 'jose';
import { insertAll, inTransaction, kioskPins, pinSecrets, type Database } from '#db';
import { found } from '../../../refusal';
import type { Services } from '../../../services';

const keyFrom = (secret: string): Uint8Array =>
  new Uint8Array(hkdfSync('sha256', secret, '', 'pin-secrets', 32));

function seal(secrets: string[], secret: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(JSON.stringify(secrets)))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(keyFrom(secret));
}

function unseal(sealed: string, secret: string): Promise<string[] | undefined> {
  return compactDecrypt(sealed, keyFrom(secret)).then(
    ({ plaintext }) => JSON.parse(Buffer.from(plaintext).toString()),
    () => undefined,
  );
}

/**
 * A PIN's hash can move to a new secret only when its owner next types it, which may be months away.
 * So the earlier secrets are kept, under the current one, and the operator names each only once.
 * If stored PINs need a secret that it was not given, it changes nothing, so that can still be given.
 */
export function openEarlierSecrets(
  db: Database,
  current: string,
  previous: string = current,
): Promise<Pick<Services, 'earlierSecrets' | 'isPinSecretMissing'>> {
  return inTransaction(db, async (tx) => {
    await insertAll(tx, pinSecrets, [{ id: 1, sealed: await seal([], current) }], [pinSecrets.id]);
    const { sealed } = found(await tx.select().from(pinSecrets));
    const kept = (await unseal(sealed, current)) ?? (await unseal(sealed, previous));
    const hasPins = (await tx.select({ salt: kioskPins.salt }).from(kioskPins).limit(1)).length > 0;
    const isPinSecretMissing = hasPins && !kept;

    const earlier = [...new Set([previous, ...(kept ?? [])])].filter((one) => one !== current);
    if (!isPinSecretMissing)
      await tx.update(pinSecrets).set({ sealed: await seal(earlier, current) });
    return { earlierSecrets: earlier, isPinSecretMissing };
  });
}

/** For when their secret is lost. Managers then see who has no PIN. Returns how many there were. */
export function forgetPins(db: Database): Promise<number> {
  return inTransaction(db, async (tx) => {
    await tx.delete(pinSecrets);
    const [{ affectedRows }] = await tx.delete(kioskPins);
    return affectedRows;
  });
}
