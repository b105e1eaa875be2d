import { createStore, del, get, keys, set } from 'idb-keyval';
import type { DraftStore, DurableStore } from '../ports';

export function createBrowserStore(name: string): DurableStore {
  const store = createStore(name, 'values');
  const otherTabs = new BroadcastChannel(name);
  let asking: Promise<boolean> | undefined;
  return {
    get: async (key) => (await get<string>(key, store)) ?? null,
    set: (key, value) => set(key, value, store).then(() => otherTabs.postMessage(key)),
    remove: (key) => del(key, store).then(() => otherTabs.postMessage(key)),
    onChangeElsewhere: (listener) =>
      otherTabs.addEventListener('message', ({ data }) => listener(data)),
    askToPersist: () => void (asking ??= navigator.storage.persist()),
    keys: () => keys<string>(store),
    exclusively: async (lock, work) => navigator.locks.request(`${name}:${lock}`, work),
  };
}

export const drafts: DraftStore = {
  read: () => sessionStorage.getItem('drafts'),
  write: (text) => sessionStorage.setItem('drafts', text),
};
