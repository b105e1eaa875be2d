import type { CostComparison } from '@attendance/contract';
import type { DateRange } from '@attendance/domain/calendar';
import { amountGained, sumAmounts } from '@attendance/domain/money';
import { sumTotals, type Totals } from '@attendance/domain/pay';
import type { CompanyRow, Queryable } from '#db';
import { briefFiguresOf, type TermOverrides } from '../figures';

const NOTHING = sumTotals([]);

export async function comparePay(
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
  memberIds: string[] | undefined,
  overrides: TermOverrides,
  companyAfter: CompanyRow = company,
): Promise<CostComparison> {
  const people = new Map<string, { employee: string; before: Totals; after: Totals }>();
  for (const side of ['before', 'after'] as const) {
    const scope = { memberIds, overrides: side === 'after' ? overrides : {} };
    const itsCompany = side === 'after' ? companyAfter : company;
    for await (const { member, totals } of briefFiguresOf(db, itsCompany, range, scope)) {
      const blank = { employee: member.displayName, before: NOTHING, after: NOTHING };
      people.set(member.id, { ...(people.get(member.id) ?? blank), [side]: totals });
    }
  }

  const rows: CostComparison['rows'] = [];
  for (const [memberId, { employee, before, after }] of people) {
    if (before.pay === after.pay && before.overtimeMinutes === after.overtimeMinutes) continue;
    const difference = after.pay && amountGained(before.pay ?? '0.00', after.pay);
    rows.push({ memberId, employee, before, after, difference });
  }
  rows.sort((a, b) => Math.abs(Number(b.difference)) - Math.abs(Number(a.difference)));
  const difference = sumAmounts(rows.flatMap((row) => row.difference ?? [])) ?? '0.00';
  return { ...range, difference, rows };
}
