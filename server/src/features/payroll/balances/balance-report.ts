import type { ParsedInput, Reply, Routes } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import { unitOf } from '@attendance/domain/leave';
import { wallClockOf } from '@attendance/domain/time-zones';
import { readCompany, type Queryable } from '#db';
import type { Reach } from '../../../callers';
import type { UseCase } from '../../../feature';
import { firstByName, readMatching, sortByName } from '../../company/memberships';
import { hasBalance, loadLeaveTypes } from '../../terms/leave-types';
import { needsHireDate } from './accounts';
import { balanceOf } from './list-balances';
import { readBalancesHeldBy } from './read-balances';
import { readHolders, type AccountHolder } from './read-holders';

type Sent = Reply<'getBalanceReport'>;
type NamedRow = Sent['rows'][number] & Pick<AccountHolder, 'id' | 'displayName' | 'payrollId'>;

interface BalanceReport extends Sent {
  types: (Sent['types'][number] & { name: string })[];
  rows: NamedRow[];
}

export const getBalanceReport: UseCase<'getBalanceReport'> = ({ db, clock }, { caller, query }) =>
  readBalanceReport(db, caller.reach, clock(), query);

export async function readBalanceReport(
  db: Queryable,
  { companyId, memberIds }: Reach,
  now: Instant,
  { on: date, limit = Infinity, search }: ParsedInput<Routes['getBalanceReport']>['query'],
): Promise<BalanceReport> {
  const company = await readCompany(db, companyId);
  const types = (await loadLeaveTypes(db, companyId)).filter(hasBalance);
  const on = date ?? wallClockOf(company.timeZone).dateAt(now);
  const employed = (await readHolders(db, company, memberIds)).filter(
    ({ hiredOn, leftOn }) => (hiredOn ?? on) <= on && (leftOn ?? on) >= on,
  );
  const matching = await readMatching(employed, search, ({ displayName }) => displayName);
  const isCut = matching.length > limit;
  const holders = isCut ? await firstByName(matching, limit) : matching;

  const scope = { types, since: on, through: on, now };
  const rows: NamedRow[] = [];
  for await (const { holder, accounts, days } of readBalancesHeldBy(db, company, holders, scope)) {
    const { id, displayName, payrollId } = holder;
    rows.push({
      id,
      displayName,
      payrollId,
      memberId: id,
      employee: displayName,
      balances: accounts.map((account) => balanceOf(account, days, on)),
      needsHireDate: accounts.some(needsHireDate),
    });
  }
  return {
    on,
    types: types.map(({ id, name, accrual }) => ({ typeId: id, name, unit: unitOf(accrual) })),
    rows: await sortByName(rows),
    matching: isCut ? matching.length : undefined,
  };
}
