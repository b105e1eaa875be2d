import type { Device } from '../device/ports';
import { failedWith } from './api-error';
import type { Connection } from './connection';
import { keepTrying } from './keep-trying';
import type { Session } from './session';
import { readJson } from './stored-json';

const STORAGE_KEY = 'unsent-sign-out';

/**
 * Signs out on the device at once. The server is told as soon as it can be reached, since until
 * then it goes on sending that person's pushes here.
 */
export function createSignOut(
  { secrets, foreground }: Device,
  connection: Connection,
  session: Session,
): () => Promise<void> {
  const readUnsent = async (): Promise<string[]> => (await readJson(secrets, STORAGE_KEY)) ?? [];

  async function sendUnsent(): Promise<void> {
    for (const token of await readUnsent()) {
      await connection.send('signOut', undefined, token).catch((error: unknown) => {
        if (!failedWith(error, 'unauthenticated')) throw error;
      });
      const left = (await readUnsent()).filter((other) => other !== token);
      await (left.length > 0
        ? secrets.set(STORAGE_KEY, JSON.stringify(left))
        : secrets.remove(STORAGE_KEY));
    }
  }

  const trySending = keepTrying(connection, sendUnsent);
  foreground.subscribe(trySending);
  trySending();

  return async () => {
    const token = session.get()?.token;
    if (token) await secrets.set(STORAGE_KEY, JSON.stringify([...(await readUnsent()), token]));
    await session.replace(null);
    trySending();
  };
}
