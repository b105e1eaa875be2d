import type { Instant } from '@attendance/domain/calendar';
import {
  fixForPunch,
  fixOf,
  obstacleToPunch,
  type FixObstacle,
  type Evidence,
  type SuggestedFix,
} from '@attendance/domain/corrections';
import { MAX_SHIFT_LENGTH } from '@attendance/domain/shifts';
import { readCompany, type RequestRow, type ShiftRow, type Transaction } from '#db';
import type { MemberKey } from '../../../callers';
import { punchOf } from '../requests';
import { gatherEvidence } from './gather-evidence';

/**
 * What approving would do now. A punch is judged afresh, since its other half may have come in
 * after it. Null where a manager must give the times.
 */
export function fixForRequest(
  request: RequestRow,
  shift: ShiftRow | null,
  evidence: Evidence,
): SuggestedFix | null {
  const { startAt, endAt } = request;
  const punch = punchOf(request);
  if (punch && request.kind !== 'gap') return fixForPunch(punch, evidence);
  if (shift) {
    const fix = fixOf(shift, 'asked', { startAt: startAt ?? undefined, endAt: endAt ?? undefined });
    // The shift may have been moved since, away from the one time that was asked for.
    const length = (fix.endAt ?? fix.startAt) - fix.startAt;
    return length >= 0 && length <= MAX_SHIFT_LENGTH ? fix : null;
  }
  return startAt && endAt ? { shiftId: null, startAt, endAt, basis: 'asked' } : null;
}

/** What no choice of times gets round. */
export function obstacleToRequest(
  request: RequestRow,
  shift: ShiftRow | null,
  evidence: Evidence,
): FixObstacle | null {
  // A punch may have found another shift to belong to since its own was voided.
  if (shift?.voided && (fixForRequest(request, shift, evidence)?.shiftId ?? shift.id) === shift.id)
    return { reason: 'shift_voided', shift };
  const punch = punchOf(request);
  return punch && obstacleToPunch(punch, evidence);
}

export async function evidenceAround(
  tx: Transaction,
  { companyId, memberId }: MemberKey,
  at: Instant,
  now: Instant,
): Promise<Evidence> {
  const event = { memberId, at };
  const evidenceFor = await gatherEvidence(tx, await readCompany(tx, companyId), [event], now);
  return evidenceFor(event);
}
