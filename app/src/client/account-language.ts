import type { Language } from '@attendance/contract';
import type { DurableStore } from '../device/ports';
import type { Api } from './api';
import type { Connection } from './connection';
import { keepTrying } from './keep-trying';
import { userIdOf, type Session } from './session';
import { readJson } from './stored-json';

const STORAGE_KEY = 'unsent-language';

/**
 * The server writes pushes in the account's language, which only its owner's choice changes.
 * A choice made offline waits on the device.
 */
export function createLanguageSaver(
  storage: DurableStore,
  api: Api,
  connection: Connection,
  session: Session,
): (language: Language) => Promise<void> {
  async function sendUnsent(): Promise<void> {
    const unsent = await readJson<{ userId: string; language: Language }>(storage, STORAGE_KEY);
    if (!unsent || unsent.userId !== userIdOf(session)) return;
    const { language } = unsent;
    await api.call('updateMe', { body: { language } });
    if ((await storage.get(STORAGE_KEY)) === JSON.stringify(unsent))
      await storage.remove(STORAGE_KEY);
  }

  const trySending = keepTrying(connection, () => storage.exclusively(STORAGE_KEY, sendUnsent));
  api.cached('getMe').subscribe(trySending);

  return async (language) => {
    const userId = userIdOf(session);
    if (!userId) return;
    await storage.set(STORAGE_KEY, JSON.stringify({ userId, language }));
    trySending();
  };
}
