import { rangeOf, type Reply } from '@attendance/contract';
import { addDays, type Instant, type LocalDate } from '@attendance/domain/calendar';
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
import { readCompany, type Queryable } from '#db';
import type { Reach } from '../../../callers';
import type { UseCase } from '../../../feature';
import { found } from '../../../refusal';
import { memberInView, sortByName } from '../../company/memberships';
import { readTermRevision } from '../../terms/dated-terms';
import { hasBalance, loadLeaveTypes, readAccruingType } from '../../terms/leave-types';
import { needsHireDate, type LeaveAccount } from './accounts';
import { readBalances, readBalancesOf } from './read-balances';

type BalanceReport = Reply<'getBalanceReport'>;
type NamedRow = BalanceReport['rows'][number] & {
  id: string;
  displayName: string;
  payrollId: string | null;
};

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

export const getBalanceReport: UseCase<'getBalanceReport'> = ({ db, clock }, { caller, query }) =>
  readBalanceReport(db, caller.reach, clock(), query.on);

export async function readBalanceReport(
  db: Queryable,
  { companyId, memberIds }: Reach,
  now: Instant,
  date?: LocalDate,
): Promise<{
  on: LocalDate;
  types: (BalanceReport['types'][number] & { name: string })[];
  rows: NamedRow[];
}> {
  const company = await readCompany(db, companyId);
  const types = (await loadLeaveTypes(db, companyId)).filter(hasBalance);
  const on = date ?? wallClockOf(company.timeZone).dateAt(now);
  const rows: NamedRow[] = [];
  for await (const { holder, accounts, days } of readBalances(db, company, {
    types,
    memberIds,
    since: on,
    through: on,
    now,
  })) {
    const { id, displayName, payrollId, hiredOn, leftOn } = holder;
    if ((hiredOn ?? on) > on || (leftOn ?? on) < on) continue;
    const balances = accounts.map((account) => balanceOf(account, days, on));
    rows.push({
      id,
      displayName,
      payrollId,
      memberId: id,
      employee: displayName,
      balances,
      needsHireDate: accounts.some(needsHireDate),
    });
  }
  return {
    on,
    types: types.map(({ id, name, accrual }) => ({ typeId: id, name, unit: unitOf(accrual) })),
    rows: await sortByName(rows),
  };
}
