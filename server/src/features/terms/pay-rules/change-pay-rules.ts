import type { LocalDate } from '@attendance/domain/calendar';
import { policyOn } from '@attendance/domain/pay';
import { matching, payPolicies, payRules, stampSharedTerms, type Transaction } from '#db';
import type { UseCase } from '../../../feature';
import { watchThrough } from '../../identity/writes';
import { assertListed, changeTerms, type TermsChange } from '../dated-terms';
import { loadPayPolicies } from './list-pay-rules';

export const setPayRules: UseCase<'setPayRules'> = async (services, request) => {
  const { body } = request;
  const { companyId } = request.caller;
  const change: TermsChange = { ...body, subjects: ['pay_rules'] };
  const date = await changeTerms(services, request, change, async (tx, from) => {
    const rules = body.rules.map((rule, position) => ({ ...rule, companyId, from, position }));
    await watchPolicies(tx, companyId);
    if (body.replaces) {
      assertListed(await loadPayPolicies(tx, companyId), body.replaces);
      await deletePolicy(tx, companyId, body.replaces);
    }
    await deletePolicy(tx, companyId, from);
    await stampSharedTerms(tx, companyId);
    await tx.insert(payPolicies).values({ ...body, companyId, from });
    if (rules.length > 0) await tx.insert(payRules).values(rules);
    return from;
  });
  return policyOn(await loadPayPolicies(services.db, companyId), date);
};

export const removePayRules: UseCase<'removePayRules'> = (services, request) => {
  const { caller, params } = request;
  return changeTerms(
    services,
    request,
    { ...params, subjects: ['pay_rules'] },
    async (tx, from) => {
      await watchPolicies(tx, caller.companyId);
      await stampSharedTerms(tx, caller.companyId);
      await deletePolicy(tx, caller.companyId, from);
    },
  );
};

function watchPolicies(tx: Transaction, companyId: string): Promise<void> {
  return watchThrough(tx, 'pay_rules', ['from'], async () =>
    (await loadPayPolicies(tx, companyId)).map((policy) => ({ ...policy, companyId })),
  );
}

async function deletePolicy(tx: Transaction, companyId: string, from: LocalDate): Promise<void> {
  await tx.delete(payRules).where(matching(payRules, { companyId, from }));
  await tx.delete(payPolicies).where(matching(payPolicies, { companyId, from }));
}
