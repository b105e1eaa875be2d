import type { Instant } from '@attendance/domain/calendar';
import type { PunchKind } from '@attendance/domain/punches';
import type { MemberKey } from '../../../callers';
import type { ShiftRow, Transaction, ZoneRow } from '../../../db';
import type { Actor, Timecard } from '../shifts';

export interface Punch extends MemberKey {
  /** Without one, a repeat cannot be told from a new punch. */
  id: string | undefined;
  kind: PunchKind;
  actor: Actor;
  arrivedAt: Instant;
  happenedAt: Instant;
  /** How far the time it spent on the network may have moved it against the punch before. */
  leewayMs: number;
  judge: Judge;
}

/** What is true while the member's row is locked. */
export interface Circumstances {
  tx: Transaction;
  punch: Punch;
  card: Timecard;
  zones: ZoneRow[];
}

/** Changes the card and returns the shift, or throws a refusal. */
export type Judge = (circumstances: Circumstances) => ShiftRow | Promise<ShiftRow>;
