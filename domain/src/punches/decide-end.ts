import type { RecordedShift } from '../corrections';
import { isOverlong, LATE_PUNCH_AGE, wasNeverEnded } from '../shifts';
import { mayHaveWorkedOn } from '../workday';
import { arrivalFor } from './decide-switch';
import { flagsAfter, waitOf } from './flags-after';
import type { Punch, PunchDecision, PunchFacts } from './punch';

export function decideEnd<Shift extends RecordedShift>(
  punch: Exclude<Punch, { kind: 'start' | 'switch' }>,
  facts: PunchFacts<Shift>,
): PunchDecision<Shift> {
  const { scan, locationConsent } = facts;
  if (scan === 'qr_invalid' || scan === 'wrong_company') return { refusal: scan };
  const shift = shiftRunningAt(punch, facts.shifts);
  if (!shift) return decideEndOffShift(punch, facts);
  if (punch.kind === 'exit' && !locationConsent) return { refusal: 'consent_required' };
  if (punch.kind === 'break' && !facts.allowBreaks) return { refusal: 'breaks_off' };
  if (shift.startAt < facts.lockedUntil) return { refusal: 'period_locked' };

  const endAt = Math.max(punch.happenedAt, shift.startAt);
  const flags = flagsAfter(punch, scan, shift.flags, {
    timed_out: false,
    end_forgotten: false,
    overlong: isOverlong({ startAt: arrivalFor(shift, facts), endAt }, facts.blocks),
    // A photo of a poster can be scanned anywhere.
    end_unconfirmed:
      punch.method === 'qr' &&
      facts.isCodeStatic &&
      !facts.allowQrWithoutLocation &&
      !(locationConsent && punch.insideZone !== undefined),
    exit_unconfirmed: punch.kind === 'exit' && Boolean(punch.unconfirmed),
    // Without consent the end still counts, and nothing is kept of where it was made.
    ended_outside: punch.kind === 'end' && locationConsent && punch.insideZone === false,
    // With no code scanned, only a fix shows that the person was still at work until now.
    break_unconfirmed: punch.method === 'break' && !(locationConsent && punch.insideZone),
  });
  const endMethod = punch.kind === 'break' ? punch.kind : punch.method;
  const end = { endAt, endMethod, flags };
  // Even if a manager has already accepted the same flag on its start.
  return { shift, end: waitOf(punch) > LATE_PUNCH_AGE ? { ...end, needsReview: true } : end };
}

/**
 * It may have been closed since: a guessed end gives way to any punch, and an automatic exit to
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
    !endMethod || wasNeverEnded(earliest) || (endMethod === 'auto_exit' && kind !== 'exit');
  return givesWay ? earliest : undefined;
}

function decideEndOffShift<Shift extends RecordedShift>(
  { answered, happenedAt }: Punch,
  { shifts, lockedUntil }: PunchFacts<Shift>,
): PunchDecision<Shift> {
  const [last] = shifts
    .filter(({ startAt }) => startAt <= happenedAt)
    .sort((a, b) => b.startAt - a.startAt);
  if (
    answered === undefined ||
    !last?.endAt ||
    last.endAt > happenedAt ||
    !mayHaveWorkedOn(last, happenedAt)
  )
    return { refusal: 'not_on_shift' };
  if (last.startAt < lockedUntil) return { refusal: 'period_locked' };
  return { refusal: 'sent_for_approval', cutShort: last };
}
