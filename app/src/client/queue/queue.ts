import type { DurableStore, Signal } from '../../device/ports';
import { userIdOf, type Session } from '../session';
import { createStore } from '../store';
import { readJson } from '../stored-json';
import { queueKeyOf, type QueueContents } from './entries';

interface QueueView extends QueueContents {
  /** Whose it is. Null until a signed-in person's has been read. */
  userId: string | null;
}

/** Each account's queue on this device. As a signal, it is the signed-in person's. */
export interface Queue extends Signal<QueueView> {
  /** Reads what is stored, which another tab may have changed. */
  reload(): Promise<QueueView>;
  /** Resolves once the change would survive the app being killed. */
  change(userId: string, edit: (contents: QueueContents) => Partial<QueueContents>): Promise<void>;
  erase(userId: string): Promise<void>;
}

const LOCK = 'queue';
const EMPTY: QueueContents = { waiting: [], refused: [] };

export function createQueue(storage: DurableStore, session: Session): Queue {
  const view = createStore<QueueView>({ ...EMPTY, userId: null });

  async function read(userId: string): Promise<QueueContents> {
    return (await readJson<QueueContents>(storage, queueKeyOf(userId))) ?? EMPTY;
  }

  async function show(): Promise<QueueView> {
    const userId = userIdOf(session);
    const latest = { ...(userId ? await read(userId) : EMPTY), userId };
    if (JSON.stringify(latest) !== JSON.stringify(view.get())) view.set(latest);
    return latest;
  }

  const change: Queue['change'] = (userId, edit) =>
    storage.exclusively(LOCK, async () => {
      const before = await read(userId);
      const after = { ...before, ...edit(before) };
      if (after.waiting.length + after.refused.length === 0)
        await storage.remove(queueKeyOf(userId));
      else await storage.set(queueKeyOf(userId), JSON.stringify(after));
      await show();
    });

  return {
    get: view.get,
    subscribe: view.subscribe,
    reload: () => storage.exclusively(LOCK, show),
    change,
    erase: (userId) => change(userId, () => EMPTY),
  };
}
