import type { KioskPunch } from '@attendance/contract';
import type { DurableStore } from '../../device/ports';
import { readJson } from '../stored-json';
import type { Entry } from './entries';
import type { Queue } from './queue';

/** Format 1 kept a kiosk's punches as a bare list, under the id of their owner. */
export async function migrateKioskPunches(storage: DurableStore, queue: Queue): Promise<void> {
  for (const key of (await storage.keys()).filter((each) => each.startsWith('kiosk:'))) {
    const saved = (await readJson<KioskPunch[]>(storage, key)) ?? [];
    const entries = saved.map(({ id, memberId, kind, at }): Entry => {
      return {
        id,
        at: Date.parse(at),
        happenedAt: Date.parse(at),
        kind: 'kiosk',
        memberId,
        punch: kind,
      };
    });
    await queue.change(key, ({ waiting }) => ({ waiting: [...entries, ...waiting] }));
    await storage.remove(key);
  }
}
