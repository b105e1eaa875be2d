import { SECOND } from '../calendar';
import type { RecordedShift } from '../corrections';
import {
  LATE_PUNCH_AGE,
  MAX_OPEN_SHIFT,
  MAX_PUNCH_AGE,
  SHIFT_FLAGS,
  type ShiftFlag,
} from '../shifts';
import { zoneAt } from '../zones';
import type { Punch, PunchDecision, PunchFacts, PunchRefusal, ScanVerdict } from './punch';

/** True raises a flag, false clears it, and one left out stays as it was. */
type FlagChanges = Partial<Record<ShiftFlag, boolean>>;

/** After this long the person has put the phone away, believing that the punch will count. */
const UNWATCHED_AFTER = 30 * SECOND;

const waitOf = ({ arrivedAt, happenedAt }: Punch): number => arrivedAt - happenedAt;

export function decidePunch<Shift extends RecordedShift>(
  punch: Punch,
  facts: PunchFacts<Shift>,
): PunchDecision<Shift> {
  if (waitOf(punch) > MAX_PUNCH_AGE) return { refusal: 'too_old' };
  if (restsOnUndecidedPunch(punch, facts)) return { refusal: 'sent_for_approval' };
  return punch.kind === 'start' ? decideStart(punch, facts) : decideEnd(punch, facts);
}

/** Whether a refusal may cost hours that nobody would otherwise miss. */
export function needsManager(punch: Punch, refusal: PunchRefusal): boolean {
  if (punch.kind === 'exit') return false;
  return waitOf(punch) > UNWATCHED_AFTER || (punch.kind === 'end' && refusal === 'not_on_shift');
}

/** The only code on the server that reads a person's position. It keeps which zone, and nothing else. */
function decideStart(
  punch: Punch & { kind: 'start' },
  facts: PunchFacts<RecordedShift>,
): PunchDecision<never> {
  const { method, fix, happenedAt } = punch;
  const { shifts, scan } = facts;
  if (shifts.some(({ endAt }) => endAt === null)) return { refusal: 'already_on_shift' };
  if ((fix || method === 'location') && !facts.locationConsent)
    return { refusal: 'consent_required' };
  if (scan === 'qr_invalid' || scan === 'wrong_company') return { refusal: scan };

  const zone = fix ? zoneAt(facts.zones, fix) : facts.zones.find(({ id }) => id === punch.zoneId);
  const needsZone = method === 'location' || (method === 'qr' && !facts.allowQrWithoutLocation);
  if (needsZone && !zone) return { refusal: fix ? 'outside_zone' : 'location_required' };

  const startAt = Math.max(happenedAt, ...shifts.map(({ endAt }) => endAt ?? 0));
  if (startAt - happenedAt > punch.leewayMs) return { refusal: 'overlap' };
  if (startAt < facts.lockedUntil) return { refusal: 'period_locked' };
  const flags = flagsAfter(punch, scan, [], { mock_location: fix?.mocked });
  return { start: { startAt, startMethod: method, zoneId: zone?.id ?? null, flags } };
}

function decideEnd<Shift extends RecordedShift>(
  punch: Exclude<Punch, { kind: 'start' }>,
  facts: PunchFacts<Shift>,
): PunchDecision<Shift> {
  const { scan, locationConsent } = facts;
  if (scan === 'qr_invalid' || scan === 'wrong_company') return { refusal: scan };
  const shift = shiftRunningAt(punch, facts.shifts);
  if (!shift) return { refusal: 'not_on_shift' };
  if (punch.kind === 'exit' && !locationConsent) return { refusal: 'consent_required' };
  if (punch.kind === 'break' && !facts.allowBreaks) return { refusal: 'breaks_off' };
  if (shift.startAt < facts.lockedUntil) return { refusal: 'period_locked' };

  const flags = flagsAfter(punch, scan, shift.flags, {
    timed_out: false,
    exit_unconfirmed: punch.kind === 'exit' && Boolean(punch.unconfirmed),
    // Without consent the end still counts, and nothing is kept of where it was made.
    ended_outside: punch.kind === 'end' && locationConsent && punch.insideZone === false,
    // With no code scanned, only a fix shows that the person was still at work until now.
    break_unconfirmed: punch.kind === 'break' && !(locationConsent && punch.insideZone),
  });
  const end = { endAt: Math.max(punch.happenedAt, shift.startAt), endMethod: punch.method, flags };
  // Even if a manager has already accepted the same flag on its start.
  return { shift, end: waitOf(punch) > LATE_PUNCH_AGE ? { ...end, needsReview: true } : end };
}

/**
 * It may have been closed since: the 16-hour close gives way to any punch, and an automatic exit to
 * one that a person made.
 */
function shiftRunningAt<Shift extends RecordedShift>(
  { kind, happenedAt, leewayMs }: Punch,
  shifts: readonly Shift[],
): Shift | undefined {
  const [earliest] = shifts
    .filter(
      ({ endAt, endMethod }) =>
        (endAt ?? Infinity) > happenedAt || (endAt === happenedAt && endMethod === 'timeout'),
    )
    .sort((a, b) => a.startAt - b.startAt);
  if (!earliest || earliest.startAt > happenedAt + leewayMs) return undefined;
  const { endMethod } = earliest;
  const givesWay =
    !endMethod || endMethod === 'timeout' || (endMethod === 'auto_exit' && kind !== 'exit');
  return givesWay ? earliest : undefined;
}

/**
 * While a kiosk's offline punch waits for a manager, nobody knows which shift is running. A later
 * punch that depends on the answer waits with it, rather than be refused or end the wrong shift.
 */
function restsOnUndecidedPunch(
  { kind, method, happenedAt }: Punch,
  { shifts, undecidedKioskPunchAt }: PunchFacts<RecordedShift>,
): boolean {
  if (method !== 'kiosk' || undecidedKioskPunchAt === null) return false;
  const open = shifts.find(({ endAt }) => endAt === null);
  if (kind === 'start' && !open) return false;
  return undecidedKioskPunchAt >= (open?.startAt ?? happenedAt - MAX_OPEN_SHIFT);
}

function flagsAfter(
  punch: Punch,
  scan: ScanVerdict | null,
  before: readonly ShiftFlag[],
  changes: FlagChanges,
): ShiftFlag[] {
  if (waitOf(punch) > LATE_PUNCH_AGE) changes.sent_late = true;
  if (scan === 'reserve_code') changes.offline_code = true;
  return SHIFT_FLAGS.filter((flag) => changes[flag] ?? before.includes(flag));
}
