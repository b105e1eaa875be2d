import { and, eq } from 'drizzle-orm';
import { inTransaction, presencePings, users } from '../../db';
import type { UseCase } from '../../feature';
import { Refusal } from '../../refusal';
import { withTimecard } from '../shifts';

export const pingPresence: UseCase<'pingPresence'> = ({ db, clock }, { caller, body }) => {
  const now = clock();
  // Under the member's lock, so that no ping is written after its shift has closed.
  return inTransaction(db, (tx) =>
    withTimecard(tx, caller, { now, since: now }, async ({ openShift }) => {
      if (!openShift) throw new Refusal('not_on_shift');
      const consents = await tx.$count(
        users,
        and(eq(users.id, caller.userId), eq(users.locationConsent, true)),
      );
      if (!consents) throw new Refusal('consent_required');

      const set = { insideZone: body.insideZone, at: now };
      await tx
        .insert(presencePings)
        .values({ companyId: caller.companyId, shiftId: openShift.id, ...set })
        .onDuplicateKeyUpdate({ set });
    }),
  );
};
