import type { KeyValueStore, Signal } from '../device/ports';
import type { ReplyCache } from './reply-cache';
import { createStore } from './store';
import { readJson } from './stored-json';

export type Credential =
  { kind: 'user'; token: string; userId: string } | { kind: 'display'; token: string };

export interface Session extends Signal<Credential | null> {
  /** Takes up the stored credential, which another browser tab may have changed. */
  restore(): Promise<void>;
  /** Erases whatever was cached, so that the next person sees none of it. */
  replace(credential: Credential | null): Promise<void>;
  /** For a credential that the server no longer knows. */
  dropRefused(): Promise<void>;
  /** True until the next sign-in or pairing, since nobody is at the door when it happens. */
  wasDisplayRevoked: Signal<boolean>;
}

const STORAGE_KEY = 'credential';
const REVOKED_KEY = 'display-revoked';

export function userIdOf(session: Session): string | null {
  const credential = session.get();
  return credential?.kind === 'user' ? credential.userId : null;
}

export function createSession(secrets: KeyValueStore, cache: ReplyCache): Session {
  const current = createStore<Credential | null>(null);
  const wasDisplayRevoked = createStore(false);

  async function replace(credential: Credential | null): Promise<void> {
    // First, so that nothing is fetched for the last person while their cache is erased.
    current.set(null);
    await secrets.remove(STORAGE_KEY);
    await cache.clear();
    if (!credential) return;
    await secrets.set(STORAGE_KEY, JSON.stringify(credential));
    await secrets.remove(REVOKED_KEY);
    current.set(credential);
    wasDisplayRevoked.set(false);
  }

  return {
    get: current.get,
    subscribe: current.subscribe,
    wasDisplayRevoked,
    replace,
    async restore() {
      wasDisplayRevoked.set((await readJson(secrets, REVOKED_KEY)) === true);
      const stored = await readJson<Credential>(secrets, STORAGE_KEY);
      if (stored?.token === current.get()?.token) return;
      if (current.get()) await cache.clear();
      current.set(stored);
    },
    async dropRefused() {
      if (current.get()?.kind === 'display') {
        // A full disk must not keep its names and codes from being erased.
        await secrets.set(REVOKED_KEY, 'true').catch(() => undefined);
        wasDisplayRevoked.set(true);
      }
      await replace(null);
    },
  };
}
