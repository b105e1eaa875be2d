import type { Instant, Span } from '../calendar';
import type { RecordedShift } from '../corrections';
import { guessedEnd, SAME_ARRIVAL } from '../shifts';
import { zoneAt } from '../zones';
import { flagsAfter } from './flags-after';
import type { Punch, PunchDecision, PunchFacts, ShiftEnding } from './punch';

/** The only code on the server that reads a person's position. It keeps which zone, and nothing else. */
export function decideStart<Shift extends RecordedShift>(
  punch: Punch & { kind: 'start' },
  facts: PunchFacts<Shift>,
): PunchDecision<Shift> {
  const { method, fix, happenedAt } = punch;
  const { shifts, scan } = facts;
  const leftOpen = punch.answered ? shiftLeftOpen(shifts, happenedAt) : undefined;
  const others = shifts.filter((shift) => shift !== leftOpen);
  if (others.some(({ endAt }) => endAt === null)) return { refusal: 'already_on_shift' };
  if ((fix || method === 'location') && !facts.locationConsent)
    return { refusal: 'consent_required' };
  if (scan === 'qr_invalid' || scan === 'wrong_company') return { refusal: scan };

  const zone = fix ? zoneAt(facts.zones, fix) : facts.zones.find(({ id }) => id === punch.zoneId);
  const needsZone = method === 'location' || (method === 'qr' && !facts.allowQrWithoutLocation);
  if (needsZone && !zone) return { refusal: fix ? 'outside_zone' : 'location_required' };

  const startAt = Math.max(happenedAt, ...others.map(({ endAt }) => endAt ?? 0));
  if (startAt - happenedAt > punch.leewayMs) return { refusal: 'overlap' };
  if ((leftOpen?.startAt ?? startAt) < facts.lockedUntil) return { refusal: 'period_locked' };
  const flags = flagsAfter(punch, scan, [], { mock_location: fix?.mocked });
  const start = { startAt, startMethod: method, zoneId: zone?.id ?? null, flags };
  return { start, forgotten: leftOpen && endForgotten(leftOpen, startAt, facts.blocks) };
}

/** The shift that was still open at an arrival, though it may have reached the 16-hour limit since. */
export function shiftLeftOpen<Shift extends RecordedShift>(
  shifts: readonly Shift[],
  arrivedAt: Instant,
): Shift | undefined {
  return shifts.find(
    ({ startAt, endAt, endMethod }) =>
      arrivedAt - startAt >= SAME_ARRIVAL &&
      (endAt === null || (endMethod === 'timeout' && endAt > arrivedAt)),
  );
}

export function endForgotten<Shift extends RecordedShift>(
  shift: Shift,
  arrivedAt: Instant,
  blocks: readonly Span[],
): ShiftEnding<Shift> {
  const endAt = guessedEnd({ startAt: shift.startAt, endAt: arrivedAt }, blocks);
  const kept = shift.flags.filter((flag) => flag !== 'timed_out');
  return { shift, end: { endAt, endMethod: 'next_start', flags: [...kept, 'end_forgotten'] } };
}
