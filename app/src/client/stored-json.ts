import type { KeyValueStore } from '../device/ports';

export async function readJson<Value>(store: KeyValueStore, key: string): Promise<Value | null> {
  return JSON.parse((await store.get(key)) ?? 'null');
}
