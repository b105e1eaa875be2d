import { HOUR, MINUTE, type Instant, type Span } from '../calendar';
import type { EndMethod, ShiftFlag } from '../shifts';

/** Where a fix's times come from. `recorded` changes nothing: the timesheet has them already. */
export const FIX_BASES = ['asked', 'punched', 'scheduled', 'recorded'] as const;

/** A shift as it probably should be: a stored one with these times, or a new one. */
export interface SuggestedFix {
  shiftId: string | null;
  startAt: Instant;
  /** Null while the person is still at work. */
  endAt: Instant | null;
  /** From here to the stored end becomes a shift of its own. */
  resumedAt?: Instant;
  basis: (typeof FIX_BASES)[number];
}

export interface RecordedShift {
  id: string;
  revision: number;
  startAt: Instant;
  endAt: Instant | null;
  endMethod: EndMethod | null;
  flags: readonly ShiftFlag[];
}

export const SHIFT_EDGES = ['start', 'end'] as const;
export type ShiftEdge = (typeof SHIFT_EDGES)[number];

/** A punch that changed no shift: it was refused, or made at a kiosk that was offline. */
export interface LoosePunch {
  edge: ShiftEdge;
  at: Instant;
}

/** What is known of one person around the time in question. Each list is earliest first. */
export interface Evidence {
  shifts: readonly RecordedShift[];
  blocks: readonly Span[];
  punches: readonly LoosePunch[];
  now: Instant;
}

/** A loose punch this near a shift's edge was another try at the same thing. */
export const SAME_ATTEMPT = 15 * MINUTE;
/** Someone who starts longer than this before a block did not come for it. */
export const EARLIEST_ARRIVAL = 4 * HOUR;

export function blockStartedAt(at: Instant, blocks: readonly Span[]): Span | undefined {
  return blocks.find(({ startAt, endAt }) => at >= startAt - EARLIEST_ARRIVAL && at < endAt);
}

export function fixOf(
  { id, startAt, endAt }: RecordedShift,
  basis: SuggestedFix['basis'],
  times: Partial<Span> = {},
): SuggestedFix {
  return { shiftId: id, startAt: times.startAt ?? startAt, endAt: times.endAt ?? endAt, basis };
}
