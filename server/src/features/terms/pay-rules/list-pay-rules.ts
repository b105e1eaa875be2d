import { daysBetween } from '@attendance/domain/calendar';
import {
  FIRST_POLICY,
  hasThreshold,
  PRESET_MONTHLY_HOURS,
  PRESET_NAMES,
  PRESETS,
  type DatedPolicy,
} from '@attendance/domain/pay';
import Big from 'big.js';
import { getTableColumns } from 'drizzle-orm';
import {
  companyRead,
  matching,
  ofCompany,
  payPolicies,
  payRules,
  type CompanySlots,
  type Queryable,
} from '#db';
import type { UseCase } from '../../../feature';
import { readTermRevision } from '../dated-terms';

export const listPayRules: UseCase<'listPayRules'> = async ({ db }, { caller }) => ({
  revision: await readTermRevision(db, caller.companyId, 'pay_rules'),
  items: await loadPayPolicies(db, caller.companyId),
});

export const listPayPresets: UseCase<'listPayPresets'> = async () => ({
  items: PRESET_NAMES.map((id) => ({
    id,
    payRules: PRESETS[id],
    monthlyHours: PRESET_MONTHLY_HOURS[id] ?? null,
  })),
});

const readRules = companyRead((db, which: CompanySlots) => {
  const { companyId, ...settings } = getTableColumns(payPolicies);
  const { kind, mult, afterMinutes, weekdays, dayMinutes, roundUpMinutes } = payRules;
  return db
    .select({
      companyId,
      settings,
      position: payRules.position,
      rule: { kind, mult, afterMinutes, weekdays, dayMinutes, roundUpMinutes },
    })
    .from(payPolicies)
    .leftJoin(payRules, matching(payRules, { companyId, from: settings.from }))
    .where(ofCompany(which, companyId));
});

/** Latest first. The last holds from the start: Standard, unless a manager has corrected it. */
export async function loadPayPolicies(db: Queryable, companyId: string): Promise<DatedPolicy[]> {
  const policies: DatedPolicy[] = [];
  // To sort a join with text in it, MariaDB would make a table on disk.
  const rows = (await readRules(db, { companyId })).sort((a, b) =>
    a.settings.from === b.settings.from
      ? Number(a.position) - Number(b.position)
      : daysBetween(a.settings.from, b.settings.from),
  );
  for (const { settings, rule } of rows) {
    if (policies.at(-1)?.from !== settings.from)
      policies.push({
        ...settings,
        minimumBreaks: settings.minimumBreaks ?? [],
        meals: settings.meals ?? [],
        premiums: settings.premiums ?? [],
        rules: [],
      });
    if (!rule) continue;
    policies.at(-1)?.rules.push({
      kind: rule.kind,
      mult: new Big(rule.mult).toString(),
      afterMinutes: hasThreshold(rule.kind) ? (rule.afterMinutes ?? 0) : undefined,
      weekdays: rule.weekdays ?? undefined,
      dayMinutes: rule.dayMinutes ?? undefined,
      roundUpMinutes: rule.roundUpMinutes ?? undefined,
    });
  }
  return policies.at(-1)?.from === FIRST_POLICY.from ? policies : [...policies, FIRST_POLICY];
}
