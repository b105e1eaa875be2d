import * as SecureStore from 'expo-secure-store';
import { Storage } from 'expo-sqlite/kv-store';
import type { DraftStore, DurableStore, KeyValueStore } from '../ports';

/** Readable by the background task in a locked pocket, and never restored to another phone. */
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: KeyValueStore = {
  get: (key) => SecureStore.getItemAsync(key, KEYCHAIN),
  set: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN),
  remove: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN),
};

export const drafts: DraftStore = {
  read: () => Storage.getItemSync('drafts'),
  write: (text) => Storage.setItemSync('drafts', text),
};

export function createDurableStore(): DurableStore {
  // The screens and the background task share one JavaScript runtime, so a lock in memory will do.
  const lastInLine = new Map<string, Promise<unknown>>();
  return {
    get: (key) => Storage.getItem(key),
    set: (key, value) => Storage.setItem(key, value),
    remove: (key) => Storage.removeItem(key),
    keys: () => Storage.getAllKeys(),
    exclusively(lock, work) {
      const turn = Promise.allSettled([lastInLine.get(lock)]).then(work);
      lastInLine.set(lock, turn);
      return turn;
    },
  };
}
