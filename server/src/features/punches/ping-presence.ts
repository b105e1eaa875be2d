import { and, eq } from 'drizzle-orm';
import { inTransaction, presencePings, users, type Transaction } from '../../db';
import type { UseCase } from '../../feature';
import { Refusal } from '../../refusal';
import { withTimecards, type Timecard } from '../shifts';
import { untilFree } from './until-free';

export const pingPresence: UseCase<'pingPresence'> = async ({ db, clock }, { caller, body }) => {
  const now = clock();

  async function record(tx: Transaction, { openShift }: Timecard): Promise<object> {
    if (!openShift) throw new Refusal('not_on_shift');
    const consents = await tx.$count(
      users,
      and(eq(users.id, caller.userId), eq(users.locationConsent, true)),
    );
    if (!consents) throw new Refusal('consent_required');

    const set = { insideZone: body.insideZone, at: now };
    return tx
      .insert(presencePings)
      .values({ companyId: caller.companyId, shiftId: openShift.id, ...set })
      .onDuplicateKeyUpdate({ set });
  }

  // Under the member's lock, so that no ping is written after its shift has closed.
  const scope = { now, since: now, skipBusy: true };
  await untilFree(() =>
    inTransaction(db, (tx) =>
      withTimecards(tx, [caller], scope, ([card]) => card && record(tx, card)),
    ),
  );
};
