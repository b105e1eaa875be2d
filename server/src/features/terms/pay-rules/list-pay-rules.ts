import { FIRST_POLICY, hasThreshold, type DatedPolicy } from '@attendance/domain/pay';
import Big from 'big.js';
import { desc, eq } from 'drizzle-orm';
import { matching, payPolicies, payRules, prepared, type Queryable, type Slots } from '#db';
import type { UseCase } from '../../../feature';
import { readTermRevision } from '../dated-terms';

export const listPayRules: UseCase<'listPayRules'> = async ({ db }, { caller }) => ({
  revision: await readTermRevision(db, caller.companyId, 'pay_rules'),
  items: await loadPayPolicies(db, caller.companyId),
});

const readRules = prepared((db, { companyId }: Slots<'companyId'>) => {
  const { from, weekStart, overnight, graceMinutes, roundToMinutes } = payPolicies;
  return db
    .select({
      settings: { from, weekStart, overnight, graceMinutes, roundToMinutes },
      rule: { kind: payRules.kind, mult: payRules.mult, afterMinutes: payRules.afterMinutes },
    })
    .from(payPolicies)
    .leftJoin(payRules, matching(payRules, { companyId, from }))
    .where(eq(payPolicies.companyId, companyId))
    .orderBy(desc(from), payRules.position);
});

/** Latest first. The last holds from the start: Standard, unless a manager has corrected it. */
export async function loadPayPolicies(db: Queryable, companyId: string): Promise<DatedPolicy[]> {
  const policies: DatedPolicy[] = [];
  for (const { settings, rule } of await readRules(db, { companyId })) {
    if (policies.at(-1)?.from !== settings.from) policies.push({ ...settings, rules: [] });
    if (!rule) continue;
    policies.at(-1)?.rules.push({
      kind: rule.kind,
      mult: new Big(rule.mult).toString(),
      afterMinutes: hasThreshold(rule.kind) ? (rule.afterMinutes ?? 0) : undefined,
    });
  }
  return policies.at(-1)?.from === FIRST_POLICY.from ? policies : [...policies, FIRST_POLICY];
}
