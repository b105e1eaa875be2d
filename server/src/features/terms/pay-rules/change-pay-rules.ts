import type { LocalDate } from '@attendance/domain/calendar';
import { policyOn } from '@attendance/domain/pay';
import { matching, payPolicies, payRules, type Transaction } from '#db';
import type { UseCase } from '../../../feature';
import { changeTermsFrom } from '../dated-terms';
import { loadPayPolicies } from './list-pay-rules';

export const setPayRules: UseCase<'setPayRules'> = (services, { caller: { companyId }, body }) =>
  changeTermsFrom(services, companyId, body.from, async (tx, from) => {
    const rules = body.rules.map((rule, position) => ({ ...rule, companyId, from, position }));
    await deletePolicy(tx, companyId, from);
    await tx.insert(payPolicies).values({ ...body, companyId, from });
    if (rules.length > 0) await tx.insert(payRules).values(rules);
    return policyOn(await loadPayPolicies(tx, companyId), from);
  });

export const removePayRules: UseCase<'removePayRules'> = (services, { caller, params }) =>
  changeTermsFrom(services, caller.companyId, params.from, (tx, from) =>
    deletePolicy(tx, caller.companyId, from),
  );

async function deletePolicy(tx: Transaction, companyId: string, from: LocalDate): Promise<void> {
  await tx.delete(payRules).where(matching(payRules, { companyId, from }));
  await tx.delete(payPolicies).where(matching(payPolicies, { companyId, from }));
}
