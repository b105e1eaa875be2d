import { MINUTE } from '@attendance/domain/calendar';
import { wasNeverEnded } from '@attendance/domain/shifts';
import {
  inTransaction,
  matching,
  punches,
  shiftRequests,
  type ShiftRow,
  type Transaction,
} from '#db';
import type { MemberKey } from '../../../callers';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import type { Services } from '../../../services';
import { applyCorrection } from '../corrections';
import { fileRequest } from '../requests';
import { withTimecard } from '../shifts';

const REQUESTS_FOR_A_SHIFT = 10;

export const giveActualEnd: UseCase<'giveActualEnd'> = (services, { caller, body }) =>
  settleEnd(services, { companyId: caller.companyId, memberId: caller.memberId }, body);

/** Takes a person's word on how a shift really ended. While one request about that waits, it makes no other. */
export function settleEnd(
  { db, clock }: Services,
  member: MemberKey,
  said: { id: string; during: string; endAt?: string },
): Promise<void> {
  const [now, during] = [clock(), Date.parse(said.during)];
  return inTransaction(db, (tx) =>
    withTimecard(tx, member, { now, since: during }, async (card) => {
      if (card.member.status !== 'active') throw new Refusal('forbidden');
      const [shift, next] = card.shifts.sort((a, b) => a.startAt - b.startAt);
      if (!shift || shift.startAt > during) throw new Refusal('not_on_shift');
      if (!said.endAt) return confirmExit(tx, shift);

      const clientKey = `actual_end:${said.id}`;
      const { companyId, id: shiftId, startAt: at } = shift;
      const earlier = await tx
        .select()
        .from(shiftRequests)
        .where(matching(shiftRequests, { companyId, shiftId }));
      if (
        earlier.some(
          (request) =>
            request.clientKey === clientKey || (request.status === 'open' && request.endAt),
        )
      )
        return;
      if (earlier.length >= REQUESTS_FOR_A_SHIFT) throw new Refusal('too_many_requests');

      // An offline phone knows the time of its own next start only roughly.
      const asked = Date.parse(said.endAt);
      const endAt = next && Math.abs(next.startAt - asked) < MINUTE ? next.startAt : asked;
      // A manager may have given the same end while the answer waited.
      if (endAt === shift.endAt && !wasNeverEnded(shift)) return;
      applyCorrection(card.draft(), { shiftId, endAt }, member.memberId);
      const kind = shift.endMethod === 'auto_exit' ? 'gap' : 'correction';
      await fileRequest({ tx, member, now }, kind, { at, shiftId, endAt, clientKey });
    }),
  );
}

async function confirmExit(
  tx: Transaction,
  { companyId, memberId, id: shiftId, endMethod }: ShiftRow,
): Promise<void> {
  if (endMethod !== 'auto_exit' && endMethod !== 'break') return;
  await tx
    .update(punches)
    .set({ review: 'confirmed' })
    .where(matching(punches, { companyId, memberId, shiftId }));
}
