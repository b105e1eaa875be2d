import type { Language } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import type { Device, Signal } from '../device/ports';
import type { Api } from './api';
import type { Entry, Stamp } from './queue/entries';
import type { Queue } from './queue/queue';
import type { Sender } from './queue/sender';
import type { Work } from './work';

/** What the punch clock and the zone watch are both built from. */
export interface Parts {
  device: Device;
  api: Api;
  queue: Queue;
  sender: Sender;
  work: Signal<Work | null>;
  language: Signal<Language>;
  /** The server's time, as near as the device knows it. */
  now(): Instant;
}

export function stampNow({ device, now }: Parts): Stamp {
  return { id: device.randomUuid(), at: device.now(), happenedAt: now() };
}

/** Resolves once the entries are saved, all or none. Sending goes on behind. */
export async function enqueue(
  { queue, sender }: Parts,
  ownerId: string,
  ...entries: Entry[]
): Promise<void> {
  await queue.change(ownerId, ({ waiting }) => ({ waiting: [...waiting, ...entries] }));
  void sender.flush();
}
