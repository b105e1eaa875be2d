import { MAX_BALANCE } from '@attendance/contract';
import { balanceStartOf, unitOf, type BalanceUnit } from '@attendance/domain/leave';
import { balanceSettings, insertAll, matching, members, type Transaction } from '#db';
import type { MemberCaller } from '../../../callers';
import type { UseCase, WriteRequest } from '../../../feature';
import { found, invalidInput } from '../../../refusal';
import type { Services } from '../../../services';
import { isMember } from '../../company/memberships';
import { record, recordRows, type AuditedRow } from '../../identity/writes';
import { changeTerms } from '../../terms/dated-terms';
import { readAccruingType, type AccruingType } from '../../terms/leave-types';

type NewSetting = typeof balanceSettings.$inferInsert;
type AccountKey = Record<'companyId' | 'memberId' | 'typeId', string>;

/** No figure of a day depends on a balance, so these changes may be dated into locked days. */
export function changeAccount(
  services: Services,
  request: WriteRequest<MemberCaller> & { params: { id: string; typeId: string } },
  change: (tx: Transaction, account: AccountKey, type: AccruingType) => Promise<void>,
): Promise<void> {
  const { companyId } = request.caller;
  const { id: memberId, typeId } = request.params;
  return changeTerms(
    services,
    request,
    { memberIds: [memberId], subjects: ['balances'] },
    async (tx) =>
      change(tx, { companyId, memberId, typeId }, await readAccruingType(tx, companyId, typeId)),
  );
}

export const setLeaveBalance: UseCase<'setLeaveBalance'> = (services, request) =>
  changeAccount(services, request, async (tx, account, { accrual }) => {
    const { hiredOn } = found(
      await tx.select({ hiredOn: members.hiredOn }).from(members).where(isMember(account)),
    );
    const start = balanceStartOf({ accrual, hiredOn });
    if (request.body.on < start)
      throw invalidInput({
        field: 'on',
        reason: 'before_balance_starts',
        message: `This balance starts on ${start}`,
      });
    if (!isPossibleBalance(request.body.balance, unitOf(accrual))) {
      const message = `Give whole minutes, or at most ${MAX_BALANCE.days} days`;
      throw invalidInput({ field: 'balance', reason: 'balance_range', message });
    }
    await putBalanceSettings(tx, [{ ...account, ...request.body }]);
  });

export const unsetLeaveBalance: UseCase<'unsetLeaveBalance'> = (services, request) =>
  changeAccount(services, request, async (tx, account) => {
    const isIt = matching(balanceSettings, { ...account, on: request.params.on });
    const setting = found(await tx.select().from(balanceSettings).where(isIt));
    await tx.delete(balanceSettings).where(isIt);
    recordRows(tx, 'balance', { key: [], before: [audited(setting)], after: [] });
  });

export function isPossibleBalance(balance: number, unit: BalanceUnit): boolean {
  return Math.abs(balance) <= MAX_BALANCE[unit] && (unit === 'days' || Number.isInteger(balance));
}

/** Each takes the place of any of its date. */
export function putBalanceSettings(tx: Transaction, rows: readonly NewSetting[]): Promise<void> {
  for (const row of rows) record(tx, 'balance', audited(row));
  const { balance, reason, adjustmentId } = balanceSettings;
  return insertAll(tx, balanceSettings, rows, [balance, reason, adjustmentId]);
}

const audited = ({ on, ...setting }: NewSetting): AuditedRow => ({ ...setting, from: on });
