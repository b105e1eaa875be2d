import type { Instant, Span, WallClock } from '../calendar';
import type { EndMethod, ShiftFlag, StartMethod } from '../shifts';
import type { Circle, LocationFix } from '../zones';

export type PunchMethod = Exclude<StartMethod | EndMethod, 'manager' | 'timeout' | 'next_start'>;

/** What a person did, and what their device made of it. */
export type PunchAction =
  | { kind: 'start'; method: StartMethod & PunchMethod; fix?: LocationFix }
  | { kind: 'end'; method: 'qr' | 'kiosk'; insideZone?: boolean }
  | { kind: 'break'; method: 'break' | 'kiosk'; insideZone?: boolean }
  | { kind: 'switch'; method: 'job_switch' | 'kiosk' }
  | { kind: 'exit'; method: 'auto_exit'; unconfirmed?: boolean };

export type Punch = PunchAction & {
  arrivedAt: Instant;
  happenedAt: Instant;
  /** How far the time it spent on the network may have moved it against the punch before. */
  leewayMs: number;
  /** Where the kiosk stands. */
  zoneId?: string;
  /** For a start, or a change of job. */
  jobId?: string | null;
  /** Whether the person has said that they are arriving, or leaving. False has them asked in a doubt. */
  answered?: boolean;
};

export type ScanVerdict = 'valid' | 'reserve_code' | 'qr_invalid' | 'wrong_company';

/** All that is stored that bears on a punch. */
export interface PunchFacts<Shift> {
  shifts: readonly Shift[];
  /** Earlier ones that a change of job ended, where one of `shifts` began with such a change. */
  switchedShifts: readonly Shift[];
  zones: readonly (Circle & { id: string })[];
  /** No shift that starts before this may change. */
  lockedUntil: Instant;
  locationConsent: boolean;
  allowQrWithoutLocation: boolean;
  allowBreaks: boolean;
  isCodeStatic: boolean;
  /** Around the punch, earliest first. Empty unless `needsSchedule`. */
  blocks: readonly Span[];
  wallClock: WallClock;
  /** Null where no code was scanned. */
  scan: ScanVerdict | null;
  /** The time of the latest kiosk punch that waits for a manager. */
  undecidedKioskPunchAt: Instant | null;
}

export type PunchRefusal =
  | 'too_old'
  | 'already_on_shift'
  | 'not_on_shift'
  | 'consent_required'
  | 'wrong_company'
  | 'qr_invalid'
  | 'location_required'
  | 'outside_zone'
  | 'breaks_off'
  | 'overlap'
  | 'period_locked'
  | 'direction_unclear'
  | 'sent_for_approval';

export type PunchDecision<Shift> =
  | {
      start: {
        startAt: Instant;
        startMethod: StartMethod;
        zoneId: string | null;
        flags: ShiftFlag[];
      };
      /** The shift that was left open, which is closed first. */
      forgotten?: ShiftEnding<Shift>;
    }
  | ShiftEnding<Shift>
  | JobSwitch<Shift>
  | {
      refusal: PunchRefusal;
      /** A manager is asked to run this shift on until the punch. */
      cutShort?: Shift;
    };

export interface ShiftEnding<Shift> {
  shift: Shift;
  end: { endAt: Instant; endMethod: EndMethod; flags: ShiftFlag[]; needsReview?: true };
}

export interface JobSwitch<Shift> {
  switched: Shift;
  /** Null where no time had been worked at the old job, so that the shift simply takes the new one. */
  split: { at: Instant; flagsBefore: ShiftFlag[]; flagsAfter: ShiftFlag[] } | null;
}
