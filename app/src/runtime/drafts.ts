import type { Instant } from '@attendance/domain/calendar';
import type { Device } from '../device/ports';

type Kept = Record<string, { value: unknown; until: Instant }>;

export interface Drafts {
  read(key: string): unknown;
  /** Keeping `undefined` erases the draft. */
  keep(key: string, value: unknown, forMs: number): void;
  eraseExpired(): void;
  eraseAll(): void;
}

/** A store that is full or blocked only loses the drafts, and the screens work on. */
export function draftsOn({ drafts, now }: Pick<Device, 'drafts' | 'now'>): Drafts {
  function readAll(): Kept {
    try {
      const kept: Kept = JSON.parse(drafts.read() ?? '{}');
      return Object.fromEntries(
        Object.entries(kept).filter(([, { value, until }]) => value !== undefined && until > now()),
      );
    } catch {
      return {};
    }
  }

  function writeAll(kept: Kept): void {
    try {
      drafts.write(JSON.stringify(kept));
    } catch {
      // What is on screen is still there.
    }
  }

  return {
    read: (key) => readAll()[key]?.value,
    keep: (key, value, forMs) => writeAll({ ...readAll(), [key]: { value, until: now() + forMs } }),
    eraseExpired: () => writeAll(readAll()),
    eraseAll: () => writeAll({}),
  };
}
