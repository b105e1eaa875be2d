import type { Instant } from '@attendance/domain/calendar';
import { toRate } from '@attendance/domain/money';
import type { Rate } from '@attendance/domain/pay';
import { and, eq } from 'drizzle-orm';
import type { MemberKey } from '../../../callers';
import { insertAll, newId, rates, type Transaction } from '../../../db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { memberInView } from '../../company/memberships';
import { changeTermsFrom } from '../dated-terms';

export const setRate: UseCase<'setRate'> = (services, { caller, params, body }) =>
  changeTermsFrom(services, caller.companyId, body.from, async (tx, from) => {
    const member = await memberInView(tx, caller, params.id);
    const rate = { from, hourlyRate: toRate(body.hourlyRate) };
    await putRates(tx, [{ ...member, ...rate }], services.clock());
    return rate;
  });

export const removeRate: UseCase<'removeRate'> = (services, { caller: { companyId }, params }) =>
  changeTermsFrom(services, companyId, params.from, async (tx, from) => {
    const [{ affectedRows }] = await tx
      .delete(rates)
      .where(
        and(eq(rates.companyId, companyId), eq(rates.memberId, params.id), eq(rates.from, from)),
      );
    if (affectedRows === 0) throw new Refusal('not_found');
  });

/** Call it inside `changeTermsFrom`, which keeps rates out of locked days. */
export function putRates(
  tx: Transaction,
  newRates: readonly (MemberKey & Rate)[],
  now: Instant,
): Promise<void> {
  const rows = newRates.map((rate) => ({ ...rate, entryId: newId(now) }));
  return insertAll(tx, rates, rows, [rates.hourlyRate]);
}
