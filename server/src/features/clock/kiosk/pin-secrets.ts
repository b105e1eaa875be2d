import { hkdfSync } from 'node:crypto';
import { CompactEncrypt, compactDecrypt } from 'jose';
import { insertAll, inTransaction, kioskPins, pinSecrets, type Database } from '#db';
import { found } from '../../../refusal';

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
 * Returns them. Throws, and changes nothing, if stored PINs need a secret that it was not given.
 */
export function openEarlierSecrets(
  db: Database,
  current: string,
  previous: string = current,
): Promise<string[]> {
  return inTransaction(db, async (tx) => {
    await insertAll(tx, pinSecrets, [{ id: 1, sealed: await seal([], current) }], [pinSecrets.id]);
    const { sealed } = found(await tx.select().from(pinSecrets));
    const kept = (await unseal(sealed, current)) ?? (await unseal(sealed, previous));
    const hasPins = (await tx.select({ salt: kioskPins.salt }).from(kioskPins).limit(1)).length > 0;
    if (hasPins && !kept)
      throw new Error(
        'APP_SECRET has changed, and kiosk PINs need the old one: set PREVIOUS_APP_SECRET to it for one start or, if it is lost, run npm start -- forget-pins.',
      );

    const earlier = [...new Set([previous, ...(kept ?? [])])].filter((one) => one !== current);
    await tx.update(pinSecrets).set({ sealed: await seal(earlier, current) });
    return earlier;
  });
}

/** For when their secret is lost. Managers then see who has no PIN. Returns how many there were. */
export async function forgetPins(db: Database): Promise<number> {
  const [{ affectedRows }] = await db.delete(kioskPins);
  return affectedRows;
}
