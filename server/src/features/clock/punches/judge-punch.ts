import type { ProblemCode } from '@attendance/contract';
import { DAY, SECOND } from '@attendance/domain/calendar';
import { MAX_PUNCH_AGE } from '@attendance/domain/shifts';
import type { PunchOutcome } from '../../../db';
import { Refusal } from '../../../refusal';
import { presentShift } from '../shifts';
import type { Circumstances, Punch } from './punch';

/** After this long the person has put the phone away, believing that the punch will count. */
const UNWATCHED_AFTER = 30 * SECOND;
/** Any longer, and the phone's clock was changed while the punch waited. */
const LONGEST_BELIEVABLE_WAIT = 365 * DAY;

export async function judgePunch(circumstances: Circumstances): Promise<PunchOutcome> {
  const { punch, card } = circumstances;
  const waited = punch.arrivedAt - punch.happenedAt;
  try {
    if (waited > MAX_PUNCH_AGE) throw new Refusal('too_old');
    return { shift: presentShift(await punch.judge(circumstances)) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    if (mayCostHours(punch, error.code, waited)) {
      const at = waited > LONGEST_BELIEVABLE_WAIT ? punch.arrivedAt : punch.happenedAt;
      card.alert('punch_refused', at, null, {
        punch: punch.kind,
        punchId: punch.id,
        refusal: error.code,
      });
    }
    return { refusal: error.code };
  }
}

function mayCostHours({ kind }: Punch, refusal: ProblemCode, waited: number): boolean {
  if (kind === 'exit') return false;
  return waited > UNWATCHED_AFTER || (kind === 'end' && refusal === 'not_on_shift');
}
