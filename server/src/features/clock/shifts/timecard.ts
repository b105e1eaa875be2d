import type { AlertDetails, AlertKind } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import {
  MAX_OPEN_SHIFT,
  MAX_SHIFT_LENGTH,
  type ActorKind,
  type ShiftAction,
} from '@attendance/domain/shifts';
import { newId, type CompanyRow, type HistoryRow, type MemberRow, type ShiftRow } from '#db';
import type { MemberKey } from '../../../callers';
import { invalidInput, Refusal } from '../../../refusal';
import type { SpellDates } from '../../company/memberships';
import { periodLocked } from '../../company/profile';
import type { NewAlert } from '../../messaging/alerts';
import { withEmploymentFlag } from './employment-flag';
import { lockedUntilFor } from './locked-until';

export interface Actor {
  kind: ActorKind;
  id: string | null;
}

export interface Cause {
  action: ShiftAction;
  actor: Actor;
  reason?: string;
}

export const CLOSED_BY_SERVER: Cause = { action: 'ended', actor: { kind: 'server', id: null } };

export type CardHolder = MemberKey &
  SpellDates &
  Pick<MemberRow, 'userId' | 'role' | 'status' | 'lockedUntil'> & { locationConsent: 0 | 1 | null };

type NewShift = Pick<ShiftRow, 'zoneId' | 'startAt' | 'startMethod' | 'flags'> &
  Partial<Pick<ShiftRow, 'endAt' | 'endMethod' | 'jobId'>>;
type ShiftChanges = Partial<Omit<ShiftRow, 'companyId' | 'memberId' | 'id' | 'revision'>>;

/**
 * One member's shifts, while their row is locked. Every change to a shift is made here, where it
 * is checked against the others and the locked days, and gains its entry in the history. A
 * refused change leaves the card as it was.
 */
export class Timecard {
  readonly history: HistoryRow[] = [];
  readonly alerts: NewAlert[] = [];
  private readonly current: Map<string, ShiftRow>;

  constructor(
    readonly member: CardHolder,
    readonly company: CompanyRow,
    readonly stored: readonly ShiftRow[],
    readonly now: Instant,
  ) {
    this.current = new Map(stored.map((shift) => [shift.id, shift]));
    this.closeIfOverdue();
  }

  /** Those that were loaded or added, without voided ones. */
  get shifts(): ShiftRow[] {
    return [...this.current.values()].filter((shift) => !shift.voided);
  }

  get openShift(): ShiftRow | undefined {
    return this.shifts.find((shift) => shift.endAt === null);
  }

  add(shift: NewShift, cause: Cause): ShiftRow {
    const { companyId, memberId } = this.member;
    const blank = {
      companyId,
      memberId,
      id: newId(this.now),
      endAt: null,
      endMethod: null,
      jobId: null,
      voided: false,
      revision: 1,
    };
    return this.record({ ...blank, ...shift, needsReview: shift.flags.length > 0 }, cause);
  }

  /** A new flag puts the shift up for review again, unless `changes` says otherwise. */
  change(shift: ShiftRow, changes: ShiftChanges, cause: Cause): ShiftRow {
    this.assertUnlocked(shift);
    const needsReview = (changes.flags ?? shift.flags).some(
      (flag) => shift.needsReview || !shift.flags.includes(flag),
    );
    return this.record({ ...shift, needsReview, ...changes, revision: shift.revision + 1 }, cause);
  }

  alert(kind: AlertKind, at: Instant, shift: ShiftRow | null, details: AlertDetails = {}): void {
    const { companyId, memberId } = this.member;
    const zoneId = shift?.zoneId ?? undefined;
    this.alerts.push({
      companyId,
      memberId,
      kind,
      at,
      shiftId: shift?.id ?? null,
      details: { zoneId, ...details },
    });
  }

  /** A copy that is never saved, to learn whether a change would be refused. */
  draft(): Timecard {
    return new Timecard(this.member, this.company, this.shifts, this.now);
  }

  unsavedShifts(): { added: ShiftRow[]; changed: ShiftRow[] } {
    const touched = [...this.current.values()].filter((shift) => !this.stored.includes(shift));
    const wasStored = ({ id }: ShiftRow): boolean => this.stored.some((shift) => shift.id === id);
    return {
      added: touched.filter((shift) => !wasStored(shift)),
      changed: touched.filter(wasStored),
    };
  }

  private closeIfOverdue(): void {
    const shift = this.openShift;
    if (!shift || this.now < shift.startAt + MAX_OPEN_SHIFT) return;
    const endAt = shift.startAt + MAX_OPEN_SHIFT;

    this.alert(
      'timeout',
      endAt,
      this.change(
        shift,
        { endAt, endMethod: 'timeout', flags: [...shift.flags, 'timed_out'] },
        CLOSED_BY_SERVER,
      ),
    );
  }

  private record(given: ShiftRow, { action, actor, reason }: Cause): ShiftRow {
    const shift = withEmploymentFlag(given, this.member, this.company.timeZone);
    if (!shift.voided) this.assertFits(shift);
    this.assertUnlocked(shift);
    this.current.set(shift.id, shift);
    this.history.push({
      ...shift,
      shiftId: shift.id,
      recordedAt: this.now,
      action,
      actorKind: actor.kind,
      actorId: actor.id,
      reason: reason ?? null,
    });
    return shift;
  }

  private assertFits({ id, startAt, endAt }: ShiftRow): void {
    const length = (endAt ?? startAt) - startAt;
    if (length < 0)
      throw invalidInput({
        field: 'endAt',
        reason: 'end_before_start',
        message: 'The end is before the start',
      });
    if (length > MAX_SHIFT_LENGTH)
      throw invalidInput({
        field: 'endAt',
        reason: 'shift_too_long',
        message: 'A shift lasts at most 72 hours',
      });
    const overlaps = (other: ShiftRow): boolean =>
      other.id !== id && other.startAt < (endAt ?? Infinity) && startAt < (other.endAt ?? Infinity);
    if (this.shifts.some(overlaps)) throw new Refusal('overlap');
  }

  private assertUnlocked({ startAt }: ShiftRow): void {
    if (startAt < lockedUntilFor(this.company, this.member)) throw periodLocked(this.company);
  }
}
