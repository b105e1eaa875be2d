import type { FinalBalance } from '@attendance/contract';
import { addDays, termOn } from '@attendance/domain/calendar';
import { balanceStartOf, daysUnserved, unitOf } from '@attendance/domain/leave';
import { policyOn, worthOfLeave } from '@attendance/domain/pay';
import { isNotNull, gt } from 'drizzle-orm';
import { adjustments, balanceSettings, matching, newId, readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { found, Refusal } from '../../../refusal';
import { record } from '../../identity/writes';
import { hasBalance, loadLeaveTypes } from '../../terms/leave-types';
import { loadPayPolicies } from '../../terms/pay-rules';
import { loadRates } from '../../terms/rates';
import type { LeaveAccount } from './accounts';
import { balanceOf } from './list-balances';
import { readBalancesOf } from './read-balances';
import { readHolders } from './read-holders';
import { readUsualWork } from './read-usual-work';
import { changeAccount, putBalanceSettings } from './set-balance';

export const listFinalBalances: UseCase<'listFinalBalances'> = async (
  { db, clock },
  { caller: { companyId }, params: { id } },
) => {
  const company = await readCompany(db, companyId);
  const { leftOn } = found(await readHolders(db, company, [id]));
  const types = (await loadLeaveTypes(db, companyId)).filter(hasBalance);
  if (!leftOn || types.length === 0) return { items: [] };
  const [{ accounts, days }, usualOf, ratesOf, policies] = await Promise.all([
    readBalancesOf(db, company, id, { types, since: leftOn, through: leftOn, now: clock() }),
    readUsualWork(db, company, [id], leftOn),
    loadRates(db, companyId, [id]),
    loadPayPolicies(db, companyId),
  ]);
  const lastTerms = {
    wage: termOn(ratesOf.get(id) ?? [], leftOn),
    policy: policyOn(policies, leftOn),
    dayMinutes: usualOf(id).minutes,
  };

  const items = accounts.map((account): FinalBalance => {
    const unit = unitOf(account.accrual);
    const priced = (balance: number): FinalBalance['wholeYear'] => ({
      balance,
      worth: worthOfLeave(balance, unit, lastTerms),
    });
    const left = balanceOf(account, days, leftOn);
    return {
      typeId: account.typeId,
      unit,
      wholeYear: priced(left),
      partOfYear: priced(Math.round((left - unservedOf(account, leftOn)) * 100) / 100),
      isPaid: account.settings.some(
        ({ on, adjustmentId }) => adjustmentId && on > balanceStartOf(account),
      ),
    };
  });
  return { items };
};

function unservedOf(account: LeaveAccount, leftOn: string): number {
  const { accrual, settings } = account;
  if (accrual.kind !== 'yearly') return 0;
  // A grant from before the balance began is in it only if a manager has set it since.
  const grantedFrom = settings.some(({ on }) => on <= leftOn) ? '' : balanceStartOf(account);
  return daysUnserved(accrual, account, { from: grantedFrom, to: leftOn });
}

export const payOutBalance: UseCase<'payOutBalance'> = (services, request) =>
  changeAccount(services, request, async (tx, account, { accrual }) => {
    const { companyId, memberId } = account;
    const company = await readCompany(tx, companyId);
    const { hiredOn, leftOn } = found(await readHolders(tx, company, [memberId]));
    if (!leftOn) throw new Refusal('not_leaving');
    const isPayout = matching(
      balanceSettings,
      account,
      isNotNull(balanceSettings.adjustmentId),
      gt(balanceSettings.on, balanceStartOf({ accrual, hiredOn })),
    );
    if (await tx.$count(balanceSettings, isPayout)) throw new Refusal('already_paid_out');

    const { lockedThrough } = company;
    const date = lockedThrough && lockedThrough >= leftOn ? addDays(lockedThrough, 1) : leftOn;
    const createdAt = services.clock();
    const id = newId(createdAt);
    const adjustment = { ...request.body, companyId, memberId, id, date, createdAt };
    await tx.insert(adjustments).values(adjustment);
    record(tx, 'adjustment', adjustment);
    await putBalanceSettings(tx, [
      {
        ...account,
        on: addDays(leftOn, 1),
        balance: 0,
        reason: request.body.reason,
        adjustmentId: id,
      },
    ]);
  });
