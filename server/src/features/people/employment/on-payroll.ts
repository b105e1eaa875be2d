import { THE_START, type LocalDate } from '@attendance/domain/calendar';
import {
  inList,
  insertAll,
  jobRates,
  matching,
  members,
  rates,
  type CompanyRow,
  type MemberRow,
  type Transaction,
} from '#db';
import { assertUnlocked } from '../../company/profile';

export const OFF_PAYROLL = [{ from: THE_START, onPayroll: false }];

/** It takes the place of whatever was set for that day or later. Lock the company and the members first. */
export async function setOnPayroll(
  tx: Transaction,
  company: CompanyRow,
  rows: readonly MemberRow[],
  { onPayroll, from }: { onPayroll: boolean; from: LocalDate },
): Promise<void> {
  const waged = await findWaged(
    tx,
    company.id,
    rows.map(({ id }) => id),
  );
  const changed = rows.flatMap((row) => {
    // Their earlier hours would otherwise still want a rate, and hold up the lock.
    if (!onPayroll && !waged.has(row.id)) return { ...row, payrollChanges: OFF_PAYROLL };

    const before = row.payrollChanges ?? [];
    const after = before.filter((change) => change.from < from);
    if ((after.at(-1)?.onPayroll ?? true) !== onPayroll) after.push({ from, onPayroll });
    if (JSON.stringify(after) === JSON.stringify(before)) return [];
    assertUnlocked(company, from);
    return { ...row, payrollChanges: after };
  });
  await insertAll(tx, members, changed, [members.payrollChanges]);
}

async function findWaged(tx: Transaction, companyId: string, ids: string[]): Promise<Set<string>> {
  const waged = new Set<string>();
  for (const table of [rates, jobRates]) {
    const rows = await tx
      .selectDistinct({ id: table.memberId })
      .from(table)
      .where(matching(table, { companyId }, inList(table.memberId, ids)));
    for (const { id } of rows) waged.add(id);
  }
  return waged;
}
