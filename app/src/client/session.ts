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
}

const STORAGE_KEY = 'credential';

export function userIdOf(session: Session): string | null {
  const credential = session.get();
  return credential?.kind === 'user' ? credential.userId : null;
}

export function createSession(secrets: KeyValueStore, cache: ReplyCache): Session {
  const current = createStore<Credential | null>(null);
  return {
    get: current.get,
    subscribe: current.subscribe,
    async restore() {
      const stored = await readJson<Credential>(secrets, STORAGE_KEY);
      if (stored?.token === current.get()?.token) return;
      if (current.get()) await cache.clear();
      current.set(stored);
    },
    async replace(credential) {
      // First, so that nothing is fetched for the last person while their cache is erased.
      current.set(null);
      await secrets.remove(STORAGE_KEY);
      await cache.clear();
      if (credential) await secrets.set(STORAGE_KEY, JSON.stringify(credential));
      current.set(credential);
    },
  };
}
