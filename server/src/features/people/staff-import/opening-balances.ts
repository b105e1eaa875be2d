import type { ImportedRow } from '@attendance/contract';
import type { LocalDate } from '@attendance/domain/calendar';
import { balanceStartOf, unitOf } from '@attendance/domain/leave';
import { readQuantity } from '@attendance/domain/typed';
import { eq } from 'drizzle-orm';
import { balanceSettings, type Queryable, type Transaction } from '#db';
import { isPossibleBalance, putBalanceSettings } from '../../payroll/balances';
import { reviseTerms } from '../../terms/dated-terms';
import { hasBalance, loadLeaveTypes, type AccruingType } from '../../terms/leave-types';
import type { PlannedRow } from './plan-update';
import type { StaffList } from './reading/read-staff-list';
import { saysNothing, textOf } from './sheets/sheet';
import { wordsOf } from './words';

const BALANCE = /^(balances?|remaining|left|unused|kalan|bakiye(si)?)$/;
const UNITS = { days: /^(days?|gunu?)$/, minutes: /^(hours?|hrs|saati?)$/ };
const FILLER = /^(opening|current|in|of|acilis)$/;
const ANY_LEAVE = /^((annual)?(leave|holidays?|vacation)|pto|(yillik)?(izin|izni))$/;

/** What each row sets. A balance that was ever set is left alone, so that an old list cannot undo the leave since. */
export async function planOpeningBalances(
  db: Queryable,
  companyId: string,
  { otherColumns, problems }: StaffList,
  today: LocalDate,
): Promise<{ titles: string[]; balancesOf: (row: PlannedRow) => ImportedRow['balances'] }> {
  const types =
    otherColumns.length > 0 ? (await loadLeaveTypes(db, companyId)).filter(hasBalance) : [];
  const columns = types.flatMap((type) => {
    const column = otherColumns.find(({ title }) => typeTitled(title, types) === type);
    return column ? { ...column, type } : [];
  });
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

/** "Annual leave" alone may be an entitlement or days taken, so a title must say that it is a balance. */
function typeTitled(title: string, types: readonly AccruingType[]): AccruingType | undefined {
  const words = wordsOf(title);
  if (!words.some((word) => BALANCE.test(word))) return undefined;
  const stemOf = (text: string): string =>
    wordsOf(text)
      .filter((word) => ![BALANCE, FILLER, ...Object.values(UNITS)].some((kind) => kind.test(word)))
      .join('');
  const [usual, another] = types.filter(
    ({ kind, accrual }) => kind === 'leave' && accrual.kind !== 'time_account',
  );
  const type =
    types.find(({ name }) => stemOf(name) === stemOf(title)) ??
    (ANY_LEAVE.test(stemOf(title)) && !another ? usual : undefined);
  const otherUnit = type && unitOf(type.accrual) === 'days' ? UNITS.minutes : UNITS.days;
  return words.some((word) => otherUnit.test(word)) ? undefined : type;
}
