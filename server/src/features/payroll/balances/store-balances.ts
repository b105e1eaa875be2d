import { addDays, monthPartsOf, type DateRange, type Instant } from '@attendance/domain/calendar';
import { balanceChangesOf, balanceOn } from '@attendance/domain/leave';
import { insertAll, lockedBalances, matching, type CompanyRow, type Transaction } from '#db';
import type { MemberKey } from '../../../callers';
import { hasBalance, loadLeaveTypes } from '../../terms/leave-types';
import { basisOf } from './accounts';
import { readBalances } from './read-balances';

const ROWS_AT_ONCE = 500;

/** For days about to be locked, so that no later reading need go back over them. */
export async function storeBalances(
  tx: Transaction,
  company: CompanyRow,
  range: DateRange,
  now: Instant,
  memberIds?: readonly string[],
): Promise<void> {
  const types = (await loadLeaveTypes(tx, company.id)).filter(hasBalance);
  const dates = monthPartsOf(range).map(({ to }) => to);
  if (types.length === 0 || dates.length === 0) return;
  const scope = { types, memberIds, since: addDays(range.from, -1), through: range.to, now };
  const rows: (typeof lockedBalances.$inferInsert)[] = [];
  for await (const { holder, accounts, days } of readBalances(tx, company, scope)) {
    const histories = accounts.map((account) => ({
      account,
      changes: balanceChangesOf(account, days, range.to, account.known),
    }));
    for (const date of dates) {
      const byType = histories.map(({ account, changes }) => [
        account.typeId,
        { balance: balanceOn(changes, date, account.known), basis: basisOf(account, date) },
      ]);
      rows.push({
        companyId: company.id,
        memberId: holder.id,
        date,
        byType: Object.fromEntries(byType),
      });
    }
    if (rows.length >= ROWS_AT_ONCE) await insertAll(tx, lockedBalances, rows.splice(0));
  }
  await insertAll(tx, lockedBalances, rows);
}

/** For someone whose locked days are no longer those that the balances came from. */
export async function discardStoredBalances(tx: Transaction, member: MemberKey): Promise<void> {
  await tx.delete(lockedBalances).where(matching(lockedBalances, member));
}
