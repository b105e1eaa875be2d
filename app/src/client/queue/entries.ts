import type { KioskPunch } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import { PUNCH_KINDS } from '@attendance/domain/punches';
import type { LocationFix } from '@attendance/domain/zones';
import type { FailureCode } from '../api-error';

export interface Stamp {
  id: string;
  /** By the device's own clock, right or wrong. The server compares it only with `sentAt`. */
  at: Instant;
  /** The same moment by the server's clock, as near as the device knew. It is shown, never sent. */
  happenedAt: Instant;
  /**
   * The only company in which it may count. The queue fills it in, except on what belongs to the
   * account or to a kiosk. Null where an entry without one was found after its owner had left.
   */
  company?: { id: string; name: string; utcOffsetMinutes: number } | null;
}

export type QueuedPunch = Stamp &
  (
    | {
        kind: 'start';
        qrPayload?: string;
        fix?: LocationFix;
        zoneId: string | null;
        jobId?: string | null;
        answered?: true;
      }
    | { kind: 'end'; qrPayload: string; insideZone?: boolean; answered?: true }
    | { kind: 'break'; insideZone?: boolean }
    | { kind: 'switch'; jobId: string | null }
    | { kind: 'exit'; unconfirmed: boolean }
  );

/** Punches, and whatever else must not overtake them. */
export type Entry =
  | QueuedPunch
  | (Stamp &
      (
        | { kind: 'consent'; granted: boolean }
        | {
            kind: 'correction';
            punchId: string;
            punch: 'start' | 'end' | 'break';
            jobId?: string | null;
          }
        | { kind: 'gap'; punchId: string }
        | { kind: 'actual_end'; during: Instant; endAt?: Instant }
        | { kind: 'kiosk'; memberId: string; punch: KioskPunch['kind']; jobId?: string | null }
      ));

export interface Refused extends Stamp {
  kind: Exclude<Entry['kind'], 'kiosk'>;
  reason: FailureCode | 'vague_fix';
  jobId?: string | null;
}

/** Stored as JSON. A change that old entries do not fit needs a new version in the key, and a move. */
export interface QueueContents {
  /** Oldest first. */
  waiting: Entry[];
  refused: Refused[];
}

export const queueKeyOf = (ownerId: string): string => `queue:v1:${ownerId}`;

export function isPunch(entry: Entry): entry is QueuedPunch {
  return PUNCH_KINDS.some((kind) => kind === entry.kind);
}

/** Keeps neither the fix nor the code. */
export function toRefused(entry: Entry, reason: Refused['reason']): Refused {
  const { id, at, happenedAt, company } = entry;
  return {
    id,
    kind: entry.kind === 'kiosk' ? entry.punch : entry.kind,
    at,
    happenedAt,
    company,
    reason,
    ...('jobId' in entry && entry.jobId && { jobId: entry.jobId }),
  };
}
