import type { Me } from '@attendance/contract';
import isEqual from 'fast-deep-equal';
import type { DurableStore, Signal } from '../../device/ports';
import type { FailureCode } from '../api-error';
import type { CacheEntry } from '../reply-cache';
import { createStore } from '../store';
import { readJson } from '../stored-json';
import { bindToCompany, sortByCompany, type SortedContents } from './by-company';
import { queueKeyOf, toRefused, type Entry, type QueueContents } from './entries';

interface Owned {
  /** Whose it is. Null until it has been read. */
  ownerId: string | null;
}

/** The device has one for each account, and for each company whose kiosk it has been. As a signal, it is the one in use. */
export interface Queue extends Signal<SortedContents & Owned> {
  currentOwnerId(): string | null;
  /** Reads all that is stored, for any company, which another tab may have changed. */
  reload(): Promise<QueueContents & Owned>;
  /** Resolves once the change would survive the app being killed. */
  change(ownerId: string, edit: (contents: QueueContents) => Partial<QueueContents>): Promise<void>;
  /** With a refusal, the entry moves to the refused ones, unless the queue was erased meanwhile. */
  remove(ownerId: string, entry: Entry, refusal?: FailureCode | null): Promise<void>;
  erase(ownerId: string): Promise<void>;
  /** Who was last left with nothing waiting. If they have signed out, the signal itself says nothing. */
  lastEmptied: Signal<Owned>;
}

const LOCK = 'queue';
const EMPTY: QueueContents = { waiting: [], refused: [] };

export function createQueue(
  storage: DurableStore,
  me: CacheEntry<Me>,
  currentOwnerId: () => string | null,
): Queue {
  let latest: QueueContents & Owned = { ...EMPTY, ownerId: null };
  const view = createStore<SortedContents & Owned>({ ...latest, leftBehind: [] });
  const lastEmptied = createStore<Owned>({ ownerId: null });

  function accountOf(ownerId: string | null): Me | undefined {
    const account = me.get()?.data;
    return account?.id === ownerId ? account : undefined;
  }

  async function write(ownerId: string, contents: QueueContents): Promise<void> {
    if (contents.waiting.length + contents.refused.length === 0)
      await storage.remove(queueKeyOf(ownerId));
    else await storage.set(queueKeyOf(ownerId), JSON.stringify(contents));
  }

  /** Format 1 named no company, so its entries get the first one that the device knows of. */
  async function read(ownerId: string): Promise<QueueContents> {
    const stored = (await readJson<QueueContents>(storage, queueKeyOf(ownerId))) ?? EMPTY;
    const bound = bindToCompany(stored, accountOf(ownerId));
    // A full disk must not keep them from being sent.
    if (!isEqual(bound, stored)) await write(ownerId, bound).catch(() => undefined);
    return bound;
  }

  function show(): void {
    const { ownerId } = latest;
    const sorted = { ...sortByCompany(latest, accountOf(ownerId)), ownerId };
    if (!isEqual(sorted, view.get())) view.set(sorted);
  }
  me.subscribe(show);

  async function load(): Promise<QueueContents & Owned> {
    const ownerId = currentOwnerId();
    latest = { ...(ownerId ? await read(ownerId) : EMPTY), ownerId };
    show();
    return latest;
  }

  const change: Queue['change'] = (ownerId, edit) =>
    storage.exclusively(LOCK, async () => {
      const before = await read(ownerId);
      const after = { ...before, ...edit(before) };
      await write(ownerId, bindToCompany(after, accountOf(ownerId)));
      if (after.waiting.length === 0) lastEmptied.set({ ownerId });
      await load();
    });

  return {
    currentOwnerId,
    get: view.get,
    subscribe: view.subscribe,
    reload: () => storage.exclusively(LOCK, load),
    change,
    remove: (ownerId, entry, refusal) =>
      change(ownerId, ({ waiting, refused }) => {
        const others = waiting.filter(({ id }) => id !== entry.id);
        const isShown = refusal && others.length < waiting.length;
        return {
          waiting: others,
          refused: isShown ? [...refused, toRefused(entry, refusal)] : refused,
        };
      }),
    erase: (ownerId) => change(ownerId, () => EMPTY),
    lastEmptied,
  };
}
