import type { Instant, LocalDate } from '@attendance/domain/calendar';
import { toRate } from '@attendance/domain/money';
import type { Rate } from '@attendance/domain/pay';
import { insertAll, matching, newId, rates, type Transaction } from '#db';
import type { MemberKey } from '../../../callers';
import type { UseCase } from '../../../feature';
import { assertFound } from '../../../refusal';
import { changeTerms, type TermsChange } from '../dated-terms';

const ofRates = (memberId: string, from?: LocalDate): TermsChange => ({
  from,
  subjects: ['rates'],
  memberIds: [memberId],
});

export const setRate: UseCase<'setRate'> = async (services, request) => {
  const { caller, params, body } = request;
  const hourlyRate = toRate(body.hourlyRate);
  const from = await changeTerms(
    services,
    request,
    ofRates(params.id, body.from),
    async (tx, date) => {
      const member = { companyId: caller.companyId, memberId: params.id };
      await putRates(tx, [{ ...member, from: date, hourlyRate }], services.clock());
      return date;
    },
  );
  return { from, hourlyRate };
};

export const removeRate: UseCase<'removeRate'> = (services, request) => {
  const { params } = request;
  const { companyId } = request.caller;
  return changeTerms(services, request, ofRates(params.id, params.from), async (tx, from) => {
    await tx
      .delete(rates)
      .where(matching(rates, { companyId, memberId: params.id, from }))
      .then(assertFound);
  });
};

/** Call it inside `changeTerms`, which keeps rates out of locked days. */
export function putRates(
  tx: Transaction,
  newRates: readonly (MemberKey & Rate)[],
  now: Instant,
): Promise<void> {
  const rows = newRates.map((rate) => ({ ...rate, entryId: newId(now) }));
  return insertAll(tx, rates, rows, [rates.hourlyRate]);
}
