import type { DurableStore, Signal } from '../../device/ports';
import type { FailureCode } from '../api-error';
import { createStore } from '../store';
import { readJson } from '../stored-json';
import { queueKeyOf, toRefused, type Entry, type QueueContents } from './entries';

interface QueueView extends QueueContents {
  /** Whose it is. Null until it has been read. */
  ownerId: string | null;
}

/** The device has one for each account, and for each company whose kiosk it has been. As a signal, it is the one in use. */
export interface Queue extends Signal<QueueView> {
  currentOwnerId(): string | null;
  /** Reads what is stored, which another tab may have changed. */
  reload(): Promise<QueueView>;
  /** Resolves once the change would survive the app being killed. */
  change(ownerId: string, edit: (contents: QueueContents) => Partial<QueueContents>): Promise<void>;
  /** With a refusal, the entry moves to the refused ones, unless the queue was erased meanwhile. */
  remove(ownerId: string, entry: Entry, refusal?: FailureCode | null): Promise<void>;
  erase(ownerId: string): Promise<void>;
}

const LOCK = 'queue';
const EMPTY: QueueContents = { waiting: [], refused: [] };

export function createQueue(storage: DurableStore, currentOwnerId: () => string | null): Queue {
  const view = createStore<QueueView>({ ...EMPTY, ownerId: null });

  async function read(ownerId: string): Promise<QueueContents> {
    return (await readJson<QueueContents>(storage, queueKeyOf(ownerId))) ?? EMPTY;
  }

  async function show(): Promise<QueueView> {
    const ownerId = currentOwnerId();
    const latest = { ...(ownerId ? await read(ownerId) : EMPTY), ownerId };
    if (JSON.stringify(latest) !== JSON.stringify(view.get())) view.set(latest);
    return latest;
  }

  const change: Queue['change'] = (ownerId, edit) =>
    storage.exclusively(LOCK, async () => {
      const before = await read(ownerId);
      const after = { ...before, ...edit(before) };
      if (after.waiting.length + after.refused.length === 0)
        await storage.remove(queueKeyOf(ownerId));
      else await storage.set(queueKeyOf(ownerId), JSON.stringify(after));
      await show();
    });

  return {
    currentOwnerId,
    get: view.get,
    subscribe: view.subscribe,
    reload: () => storage.exclusively(LOCK, show),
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
  };
}
