import { rangeOf } from '@attendance/contract';
import { addDays, type LocalDate } from '@attendance/domain/calendar';
import {
  balanceChangesOf,
  balanceOn,
  balanceStartOf,
  fromParts,
  statementOf,
  unitOf,
  type BalanceDay,
} from '@attendance/domain/leave';
import { wallClockOf } from '@attendance/domain/time-zones';
import { readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { found } from '../../../refusal';
import { memberInView } from '../../company/memberships';
import { readTermRevision } from '../../terms/dated-terms';
import { hasBalance, loadLeaveTypes, readAccruingType } from '../../terms/leave-types';
import { needsHireDate, type LeaveAccount } from './accounts';
import { readBalancesOf } from './read-balances';

/** At the end of a date, in days or minutes. */
export function balanceOf(
  account: LeaveAccount,
  days: readonly BalanceDay[],
  on: LocalDate,
): number {
  const { accrual, known } = account;
  return fromParts(accrual, balanceOn(balanceChangesOf(account, days, on, known), on, known));
}

export const listLeaveBalances: UseCase<'listLeaveBalances'> = async (
  { db, clock },
  { caller, query },
) => {
  const { companyId, memberId } = await memberInView(db, caller, query.memberId);
  const [company, types, revision] = await Promise.all([
    readCompany(db, companyId),
    loadLeaveTypes(db, companyId).then((all) => all.filter(hasBalance)),
    readTermRevision(db, companyId, 'balances', memberId),
  ]);
  const now = clock();
  const { on = wallClockOf(company.timeZone).dateAt(now) } = query;
  const { holder, accounts, days } = await readBalancesOf(db, company, memberId, {
    types,
    since: on,
    through: on,
    now,
  });
  const items = accounts.map((account) => ({
    typeId: account.typeId,
    unit: unitOf(account.accrual),
    balance: balanceOf(account, days, on),
    startsOn: balanceStartOf(account),
    needsHireDate: needsHireDate(account),
  }));
  return { items, revision, employee: holder.displayName };
};

export const getBalanceStatement: UseCase<'getBalanceStatement'> = async (
  { db, clock },
  { caller, params, query },
) => {
  const { companyId, memberId } = await memberInView(db, caller, params.id);
  const [company, type] = await Promise.all([
    readCompany(db, companyId),
    readAccruingType(db, companyId, params.typeId),
  ]);
  const { from, to: through } = rangeOf(query);
  const since = addDays(from, -1);
  const { accounts, days } = await readBalancesOf(db, company, memberId, {
    types: [type],
    since,
    through,
    now: clock(),
  });
  const account = found(accounts);
  const changes = balanceChangesOf(account, days, through, account.known);
  const opening = balanceOn(changes, since, account.known);
  const entries = statementOf(
    type.accrual,
    opening,
    changes.filter(({ date }) => date >= from),
  );
  return {
    typeId: type.id,
    unit: unitOf(type.accrual),
    opening: fromParts(type.accrual, opening),
    entries: entries.map((entry) => ({
      ...entry,
      reason:
        account.settings.find(({ on }) => entry.cause === 'set' && on === entry.from)?.reason ??
        null,
    })),
  };
};
