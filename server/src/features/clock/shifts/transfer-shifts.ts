import type { Instant } from '@attendance/domain/calendar';
import { and, eq } from 'drizzle-orm';
import { matching, shiftHistory, shifts, type Transaction } from '#db';
import type { MemberKey } from '../../../callers';
import { Refusal } from '../../../refusal';
import type { Actor } from './timecard';
import { withTimecard } from './with-timecards';

/** Gives all of one member's shifts to another, with their ids and history, unless one is locked or would overlap. */
export async function transferShifts(
  tx: Transaction,
  from: MemberKey,
  to: MemberKey,
  { actor, now }: { actor: Actor; now: Instant },
): Promise<void> {
  const { memberId } = to;
  const source = await withTimecard(tx, from, { now, since: 0 }, (card) => card);
  const since = source.shifts.reduce((earliest, { startAt }) => Math.min(earliest, startAt), now);
  if (source.shifts.some(({ startAt }) => startAt < (source.member.lockedUntil ?? 0)))
    throw new Refusal('period_locked');

  await withTimecard(tx, to, { now, since }, async (card) => {
    for (const shift of source.shifts)
      card.change(
        { ...shift, memberId },
        { needsReview: shift.needsReview },
        { action: 'moved', actor },
      );

    // The card saves them as new rows, so the old ones go first. It holds no voided shifts.
    const ofSource = matching(shifts, { companyId: from.companyId, memberId: from.memberId });
    await tx.delete(shifts).where(and(ofSource, eq(shifts.voided, false)));
    await tx.update(shifts).set({ memberId }).where(ofSource);
    await tx
      .update(shiftHistory)
      .set({ memberId })
      .where(matching(shiftHistory, { companyId: from.companyId, memberId: from.memberId }));
  });
}
