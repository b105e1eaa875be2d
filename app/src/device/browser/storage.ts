import { createStore, del, get, keys, set } from 'idb-keyval';
import type { DurableStore } from '../ports';

export function createBrowserStore(name: string): DurableStore {
  const store = createStore(name, 'values');
  const otherTabs = new BroadcastChannel(name);
  return {
    get: async (key) => (await get<string>(key, store)) ?? null,
    set: (key, value) => set(key, value, store).then(() => otherTabs.postMessage(key)),
    remove: (key) => del(key, store).then(() => otherTabs.postMessage(key)),
    onChangeElsewhere: (listener) =>
      otherTabs.addEventListener('message', ({ data }) => listener(data)),
    keys: () => keys<string>(store),
    exclusively: async (lock, work) => navigator.locks.request(`${name}:${lock}`, work),
  };
}
