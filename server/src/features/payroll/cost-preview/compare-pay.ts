import type { CostComparison } from '@attendance/contract';
import type { DateRange } from '@attendance/domain/calendar';
import { amountGained, sumAmounts, type Amount } from '@attendance/domain/money';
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

  const overtime: CostComparison['rows'] = [];
  const gross: CostComparison['gross']['rows'] = [];
  for (const [memberId, { employee, before, after }] of people) {
    const person = { memberId, employee };
    if (before.pay !== after.pay || before.overtimeMinutes !== after.overtimeMinutes)
      overtime.push({ ...person, before, after, difference: gained(before.pay, after.pay) });
    if (before.gross === after.gross) continue;
    const difference = gained(before.gross, after.gross);
    gross.push({ ...person, before: before.gross, after: after.gross, difference });
  }
  return { ...range, ...largestFirst(overtime), gross: largestFirst(gross) };
}

function gained(before: Amount | null, after: Amount | null): Amount | null {
  return after && amountGained(before ?? '0.00', after);
}

function largestFirst<Row extends { difference: Amount | null }>(
  rows: Row[],
): { rows: Row[]; difference: Amount } {
  rows.sort((a, b) => Math.abs(Number(b.difference)) - Math.abs(Number(a.difference)));
  return { rows, difference: sumAmounts(rows.flatMap((row) => row.difference ?? [])) ?? '0.00' };
}
