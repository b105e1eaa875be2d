import type { Shift } from '@attendance/contract';
import { isoOrNull, toIso } from '@attendance/domain/calendar';
import type { ShiftRow } from '#db';

export function presentShift(shift: ShiftRow): Shift {
  const { id, revision, memberId, zoneId, startMethod, endMethod, flags, needsReview } = shift;
  const endAt = isoOrNull(shift.endAt);
  const state = shift.voided ? 'voided' : endAt ? 'closed' : 'open';
  return {
    id,
    revision,
    memberId,
    zoneId,
    jobId: shift.jobId,
    startAt: toIso(shift.startAt),
    endAt,
    startMethod,
    endMethod,
    state,
    flags,
    needsReview,
  };
}
