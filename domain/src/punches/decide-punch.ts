import { SECOND } from '../calendar';
import type { RecordedShift } from '../corrections';
import {
  LONGEST_OVERRUN,
  MAX_OPEN_SHIFT,
  MAX_PUNCH_AGE,
  mayBeLeftOpen,
  SAME_ARRIVAL,
} from '../shifts';
import { decideEnd } from './decide-end';
import { decideStart } from './decide-start';
import { arrivalFor, decideSwitch } from './decide-switch';
import { waitOf } from './flags-after';
import type { Punch, PunchDecision, PunchFacts, PunchRefusal } from './punch';

/** After this long the person has put the phone away, believing that the punch will count. */
const UNWATCHED_AFTER = 30 * SECOND;

export function decidePunch<Shift extends RecordedShift>(
  punch: Punch,
  facts: PunchFacts<Shift>,
): PunchDecision<Shift> {
  if (waitOf(punch) > MAX_PUNCH_AGE) return { refusal: 'too_old' };
  if (restsOnUndecidedPunch(punch, facts)) return { refusal: 'sent_for_approval' };
  if (isDirectionUnclear(punch, facts)) return { refusal: 'direction_unclear' };
  if (punch.kind === 'switch') return decideSwitch(punch, facts);
  return punch.kind === 'start' ? decideStart(punch, facts) : decideEnd(punch, facts);
}

/** Whether a refusal may cost hours that nobody would otherwise miss. */
export function needsManager(punch: Punch, refusal: PunchRefusal): boolean {
  if (punch.kind === 'exit' || refusal === 'sent_for_approval') return false;
  return waitOf(punch) > UNWATCHED_AFTER || (punch.kind === 'end' && refusal === 'not_on_shift');
}

/** Whether the person's hours could change the decision. For most starts and breaks they cannot. */
export function needsSchedule(
  { kind, answered, happenedAt }: Punch,
  shifts: readonly RecordedShift[],
): boolean {
  const running = shifts.find(
    ({ startAt, endAt }) => startAt < happenedAt && happenedAt <= (endAt ?? Infinity),
  );
  if (!running) return false;
  return (
    answered !== undefined || (kind !== 'start' && happenedAt - running.startAt > LONGEST_OVERRUN)
  );
}

function isDirectionUnclear(
  { kind, answered, happenedAt }: Punch,
  facts: PunchFacts<RecordedShift>,
): boolean {
  const { shifts, blocks, wallClock } = facts;
  const open = answered === false && shifts.find(({ endAt }) => endAt === null);
  if (!open) return false;
  if (kind === 'start') return happenedAt - open.startAt >= SAME_ARRIVAL;
  return mayBeLeftOpen({ startAt: arrivalFor(open, facts), endAt: happenedAt }, blocks, wallClock);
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
