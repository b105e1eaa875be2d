import type { ImportedRow } from '@attendance/contract';
import type { LocalDate } from '@attendance/domain/calendar';
import { balanceStartOf, unitOf } from '@attendance/domain/leave';
import { readQuantity } from '@attendance/domain/typed';
import { eq } from 'drizzle-orm';
import { balanceSettings, type Queryable, type Transaction } from '#db';
import { isPossibleBalance, putBalanceSettings } from '../../payroll/balances';
import { reviseTerms } from '../../terms/dated-terms';
import { hasBalance, loadLeaveTypes } from '../../terms/leave-types';
import { typeTitled } from './balance-titles';
import type { PlannedRow } from './plan-update';
import type { StaffList } from './reading/read-staff-list';
import { saysNothing, textOf } from './sheets/sheet';

/** What each row sets. A balance that was ever set is left alone, so that an old list cannot undo the leave since. */
export async function planOpeningBalances(
  db: Queryable,
  companyId: string,
  { otherColumns, headerRow, problems }: StaffList,
  today: LocalDate,
): Promise<{ titles: string[]; balancesOf: (row: PlannedRow) => ImportedRow['balances'] }> {
  const types =
    otherColumns.length > 0 ? (await loadLeaveTypes(db, companyId)).filter(hasBalance) : [];
  const columns = otherColumns.flatMap((column) => {
    const type = typeTitled(column.title, types, column.isChosen);
    if (!type && column.isChosen) problems.add(headerRow, column.index, 'balance_of_what');
    return type ? { ...column, type } : [];
  });
  for (const column of columns)
    if (columns.find(({ type }) => type === column.type) !== column)
      problems.add(headerRow, column.index, 'column_twice');
  if (columns.length === 0) return { titles: [], balancesOf: () => undefined };
  const settings = await db
    .select()
    .from(balanceSettings)
    .where(eq(balanceSettings.companyId, companyId));
  const opened = new Set(settings.map(({ memberId, typeId }) => `${memberId} ${typeId}`));

  return {
    titles: columns.map(({ title }) => title),
    balancesOf: ({ row, member, hiredOn, staysRemoved }) =>
      columns.flatMap(({ index, cellIn, type: { id: typeId, accrual } }) => {
        const text = textOf(cellIn(row));
        if (saysNothing(text) || staysRemoved || opened.has(`${member?.id} ${typeId}`)) return [];
        const unit = unitOf(accrual);
        const reading = readQuantity(text, unit);
        const balance = 'value' in reading ? Math.round(reading.value * 100) / 100 : NaN;
        const start = balanceStartOf({ accrual, hiredOn });
        if (isPossibleBalance(balance, unit))
          return { typeId, unit, balance, on: start > today ? start : today };
        problems.add(row, index, 'not_a_balance');
        return [];
      }),
  };
}

export async function putOpeningBalances(
  tx: Transaction,
  companyId: string,
  people: readonly (PlannedRow & { id: string })[],
): Promise<void> {
  const settings = people.flatMap(({ id, balances = [] }) =>
    balances.map((opening) => ({ ...opening, companyId, memberId: id })),
  );
  if (settings.length === 0) return;
  await putBalanceSettings(tx, settings);
  await reviseTerms(
    tx,
    companyId,
    ['balances'],
    settings.map(({ memberId }) => memberId),
  );
}
