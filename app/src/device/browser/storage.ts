import { createStore, del, get, keys, set } from 'idb-keyval';
import type { DurableStore } from '../ports';

export function createBrowserStore(name: string): DurableStore {
  const store = createStore(name, 'values');
  return {
    get: async (key) => (await get<string>(key, store)) ?? null,
    set: (key, value) => set(key, value, store),
    remove: (key) => del(key, store),
    keys: () => keys<string>(store),
    exclusively: async (lock, work) => navigator.locks.request(`${name}:${lock}`, work),
  };
}
