import type { Instant } from '@attendance/domain/calendar';
import { toRate } from '@attendance/domain/money';
import type { Rate } from '@attendance/domain/pay';
import { insertAll, matching, newId, rates, type Transaction } from '#db';
import type { MemberKey } from '../../../callers';
import type { UseCase } from '../../../feature';
import { assertFound } from '../../../refusal';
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
    await tx
      .delete(rates)
      .where(matching(rates, { companyId, memberId: params.id, from }))
      .then(assertFound);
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
