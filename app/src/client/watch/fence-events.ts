import { MINUTE, type Instant } from '@attendance/domain/calendar';
import type { Parts } from '../parts';
import { readJson } from '../stored-json';

export interface FenceEvent {
  kind: 'entered' | 'left';
  /** By the server's clock. */
  at: Instant;
}

interface StoredEvents {
  /** What the system was told or said last, by the device's clock. */
  latest: { kind: 'set' | FenceEvent['kind']; at: Instant };
  shown?: FenceEvent;
}

const STORAGE_KEY = 'fence-events';
/** An exit reported this soon after arming may have been caused by the arming. */
export const ARMING_EXIT_WITHIN = 10 * MINUTE;

/**
 * What the phone's geofence has said, kept across the app's runs. The library sets the fence again
 * in each new process, and the system then repeats where it takes the phone to be.
 */
export class FenceEvents {
  constructor(private readonly parts: Parts) {}

  /** Resolves with whether it is an echo: an exit with no entry since the last exit, or since arming. */
  note(kind: StoredEvents['latest']['kind']): Promise<boolean> {
    const { device, now } = this.parts;
    return device.storage.exclusively(STORAGE_KEY, async () => {
      const { latest, shown } = (await this.read()) ?? {};
      const stored: StoredEvents = {
        latest: { kind, at: device.now() },
        shown: kind === 'set' ? shown : { kind, at: now() },
      };
      // A full disk must not keep the fence from working.
      await device.storage.set(STORAGE_KEY, JSON.stringify(stored)).catch(() => undefined);
      const followsArming = latest?.kind === 'set' && device.now() - latest.at < ARMING_EXIT_WITHIN;
      return kind === 'left' && (latest?.kind === 'left' || followsArming);
    });
  }

  async last(): Promise<FenceEvent | null> {
    return (await this.read())?.shown ?? null;
  }

  forget(): Promise<void> {
    const { storage } = this.parts.device;
    return storage.exclusively(STORAGE_KEY, () => storage.remove(STORAGE_KEY));
  }

  private read(): Promise<StoredEvents | null> {
    return readJson(this.parts.device.storage, STORAGE_KEY);
  }
}
