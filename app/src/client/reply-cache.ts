import type { Route } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import isEqual from 'fast-deep-equal';
import type { DurableStore, Signal } from '../device/ports';
import { createStore, type Store } from './store';
import { readJson } from './stored-json';

export interface Cached<Data> {
  data: Data;
  fetchedAt: Instant;
}

export interface CacheEntry<Data> extends Signal<Cached<Data> | null> {
  /** Resolves once what the device had stored is in place. */
  restored: Promise<void>;
}

interface Slot extends Store<Cached<unknown> | null> {
  key: CacheKey;
  restored: Promise<void>;
  fetchesBegun: number;
  fetchShown: number;
  /** Fetches up to this one began before `keepOnly`. */
  fetchOutdated: number;
}

/** Names a reply, and the schema that reads it back. */
export interface CacheKey {
  path: string;
  schema?: Route['reply'];
}

const PREFIX = 'cache:';
/** For something else that must go when the replies do, as at sign-out. */
export const erasedWithCache = (name: string): string => PREFIX + name;
const RECENT_KEYS = `${PREFIX}recent`;
const MAX_STORED = 80;

/** A reply or field that says nothing new keeps the old object, so nothing made from it is made again. */
function update(slot: Slot, { data, fetchedAt }: Cached<unknown>): void {
  const before = slot.get()?.data;
  slot.set({ data: isEqual(before, data) ? before : withOldFields(before, data), fetchedAt });
}

function withOldFields(before: unknown, data: unknown): unknown {
  if (!before || data?.constructor !== Object) return data;
  const old = new Map(Object.entries(before));
  return Object.fromEntries(
    Object.entries(data).map(([name, now]) => [
      name,
      isEqual(old.get(name), now) ? old.get(name) : now,
    ]),
  );
}

/** The API's latest replies, kept on the device so that screens open at once and offline. */
export class ReplyCache {
  private readonly slots = new Map<string, Slot>();
  private erasing: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: DurableStore,
    private readonly now: () => Instant,
    /** Keys that never make room for others. */
    private readonly pinned: readonly string[] = [],
  ) {}

  entry(key: CacheKey): CacheEntry<unknown> {
    return this.slot(key);
  }

  async refresh<Data>(key: CacheKey, fetch: () => Promise<Data>): Promise<Data> {
    const slot = this.slot(key);
    const turn = ++slot.fetchesBegun;
    const data = await fetch();
    if (turn <= slot.fetchOutdated) return this.refresh(key, fetch);
    // A slow reply must not replace a newer one, nor come back after the cache was cleared.
    if (turn > slot.fetchShown) await this.show(slot, turn, { data, fetchedAt: this.now() });
    return data;
  }

  /** A reply that is already on its way may predate the change, and is dropped. */
  async amend(key: CacheKey, change: (data: unknown) => unknown): Promise<void> {
    const slot = this.slot(key);
    const cached = slot.get();
    if (cached)
      await this.show(slot, ++slot.fetchesBegun, { ...cached, data: change(cached.data) });
  }

  /** Takes up a reply that another browser tab has stored. */
  async adopt(storageKey: string): Promise<void> {
    const slot = storageKey.startsWith(PREFIX) && this.slots.get(storageKey.slice(PREFIX.length));
    if (!slot) return;
    const shown = slot.fetchShown;
    const stored = await this.read(slot.key);
    if (stored && slot.fetchShown === shown) update(slot, stored);
  }

  /** Erases every other reply. One that is on its way is asked for again, since a screen waits for it. */
  keepOnly({ path }: CacheKey): Promise<void> {
    const others = [...this.slots.values()].filter(({ key }) => key.path !== path);
    for (const slot of others) slot.fetchOutdated = slot.fetchesBegun;
    return this.erase(others, PREFIX + path);
  }

  clear(): Promise<void> {
    return this.erase([...this.slots.values()]);
  }

  private erase(slots: Slot[], keptKey?: string): Promise<void> {
    for (const slot of slots) {
      slot.fetchShown = ++slot.fetchesBegun;
      slot.set(null);
    }
    const erased = this.storage.exclusively(PREFIX, async () => {
      const keys = (await this.storage.keys()).filter(
        (key) => key.startsWith(PREFIX) && key !== keptKey,
      );
      await Promise.all(keys.map((key) => this.storage.remove(key)));
    });
    this.erasing = erased.catch(() => undefined);
    return erased;
  }

  /** Another version of the app may have stored it. What today's contract does not accept is dropped. */
  private async read({ path, schema }: CacheKey): Promise<Cached<unknown> | null> {
    const stored = await readJson<Cached<unknown>>(this.storage, PREFIX + path);
    const data = stored && schema?.safeParse(stored.data).data;
    return data ? { ...stored, data } : null;
  }

  private slot(key: CacheKey): Slot {
    const known = this.slots.get(key.path);
    if (known) return known;
    // A screen that opens meanwhile must not read back what is being erased.
    const restored = this.erasing
      .then(() => this.read(key))
      .then((stored) => {
        if (slot.fetchShown === 0) slot.set(stored);
      });
    const slot: Slot = {
      ...createStore<Cached<unknown> | null>(null),
      key,
      restored,
      fetchesBegun: 0,
      fetchShown: 0,
      fetchOutdated: 0,
    };
    this.slots.set(key.path, slot);
    return slot;
  }

  private async show(slot: Slot, turn: number, cached: Cached<unknown>): Promise<void> {
    slot.fetchShown = turn;
    update(slot, cached);
    // With the disk full, the reply is still good until the app closes.
    await this.store(slot.key.path, cached).catch(() => undefined);
  }

  private store(key: string, cached: Cached<unknown>): Promise<void> {
    return this.storage.exclusively(PREFIX, async () => {
      const recent = [
        ...new Set([
          ...this.pinned,
          key,
          ...((await readJson<string[]>(this.storage, RECENT_KEYS)) ?? []),
        ]),
      ];
      await Promise.all(recent.splice(MAX_STORED).map((old) => this.storage.remove(PREFIX + old)));
      await this.storage.set(RECENT_KEYS, JSON.stringify(recent));
      await this.storage.set(PREFIX + key, JSON.stringify(cached));
    });
  }
}
