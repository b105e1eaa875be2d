import { SECOND, type Instant } from '@attendance/domain/calendar';
import type { SendingDevice } from '../device/ports';

export interface ServerClock {
  restore(): Promise<void>;
  now(): Instant;
  adjustTo(serverTime: Instant): void;
}

const STORAGE_KEY = 'clock-error';
/** A smaller difference may be only the time that the reply took. */
const NOTICEABLE = 15 * SECOND;

/** The device's clock, corrected by how wrong it was at the last reply. */
export function createServerClock(device: SendingDevice): ServerClock {
  let behindMs = 0;
  return {
    async restore() {
      behindMs = Number(await device.storage.get(STORAGE_KEY));
    },
    now: () => device.now() + behindMs,
    adjustTo(serverTime) {
      const measured = serverTime - device.now();
      if (Math.abs(measured - behindMs) < NOTICEABLE) return;
      behindMs = measured;
      void device.storage.set(STORAGE_KEY, String(behindMs));
    },
  };
}
