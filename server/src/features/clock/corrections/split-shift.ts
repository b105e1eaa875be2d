import type { Instant } from '@attendance/domain/calendar';
import { DOUBTS_ABOUT_THE_END } from '@attendance/domain/shifts';
import type { ShiftRow } from '#db';
import { invalidInput } from '../../../refusal';
import type { Cause, Timecard } from '../shifts';

/** Keeps what a shift held after a break, once that shift has been ended where the break began. */
export function splitOff(
  card: Timecard,
  whole: ShiftRow,
  startAt: Instant,
  cause: Cause,
): ShiftRow {
  const { zoneId, jobId, endAt, endMethod, needsReview } = whole;
  if (startAt >= (endAt ?? card.now))
    throw invalidInput({ field: 'resumedAt', message: 'That time is not inside the shift' });
  const flags = whole.flags.filter((flag) => needsReview && DOUBTS_ABOUT_THE_END.includes(flag));
  return card.add(
    { zoneId, jobId, startAt, startMethod: 'manager', endAt, endMethod, flags },
    cause,
  );
}
