import { floorToMinute, type Instant } from '@attendance/domain/calendar';
import { SAME_ATTEMPT } from '@attendance/domain/corrections';
import { and, between, eq, inArray } from 'drizzle-orm';
import { punches, shiftRequests, type RequestRow, type ShiftRow, type Transaction } from '#db';
import { closeRefusedPunches } from '../punches';
import { isOpenRequest, punchOf } from '../requests';

/**
 * Once a manager has set a shift's times, the refused punches around it and the requests for those
 * very times need no second decision.
 */
export async function closeAnsweredBy(
  tx: Transaction,
  shift: ShiftRow,
  managerId: string,
  now: Instant,
): Promise<void> {
  const { companyId, memberId, startAt, endAt } = shift;
  // While the end is in doubt, a refused end is the best evidence of the true one.
  const decidedUntil = shift.needsReview ? startAt : (endAt ?? startAt);
  await closeRefusedPunches(
    tx,
    shift,
    between(punches.happenedAt, startAt - SAME_ATTEMPT, decidedUntil + SAME_ATTEMPT),
  );

  const open = await tx
    .select()
    .from(shiftRequests)
    .where(and(isOpenRequest(companyId), eq(shiftRequests.memberId, memberId)));
  const ids = open.filter((request) => isGrantedBy(shift, request)).map(({ id }) => id);
  if (ids.length === 0) return;
  await tx
    .update(shiftRequests)
    .set({ status: 'approved', decidedAt: now, deciderId: managerId, shiftId: shift.id })
    .where(and(eq(shiftRequests.companyId, companyId), inArray(shiftRequests.id, ids)));
}

function isGrantedBy(shift: ShiftRow, request: RequestRow): boolean {
  const punch = punchOf(request);
  if (punch) return isMet(punch.at, punch.edge === 'start' ? shift.startAt : shift.endAt);
  return (
    (request.shiftId ?? shift.id) === shift.id &&
    isMet(request.startAt, shift.startAt) &&
    isMet(request.endAt, shift.endAt)
  );
}

function isMet(asked: Instant | null, actual: Instant | null): boolean {
  return asked === null || (actual !== null && floorToMinute(asked) === floorToMinute(actual));
}
