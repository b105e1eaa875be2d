import { daysBetween } from '@attendance/domain/calendar';
import type { CompanyRow, Queryable } from '#db';
import { paced } from '../../../pacing/paced';
import { Refusal } from '../../../refusal';
import { loadAccounts } from './accounts';
import { loadBalanceDays } from './balance-days';
import type { BalanceScope, PersonBalances } from './balance-scope';
import { readHolders, type AccountHolder } from './read-holders';

const DAYS_IN_MEMORY = 100_000;
const FEWEST_DAYS_EACH = 40;

export async function* readBalances(
  db: Queryable,
  company: CompanyRow,
  scope: BalanceScope,
): AsyncGenerator<PersonBalances> {
  yield* readBalancesHeldBy(db, company, await readHolders(db, company, scope.memberIds), scope);
}

/** The one source of balances. It reads figures only for the months, since the last lock or setting, that can change one. */
export async function* readBalancesHeldBy(
  db: Queryable,
  company: CompanyRow,
  everyone: readonly AccountHolder[],
  scope: Omit<BalanceScope, 'memberIds'>,
): AsyncGenerator<PersonBalances> {
  const waiting = [...everyone];
  const wanted = scope.supposed ?? { from: scope.since, to: scope.through };
  const batchSize = Math.ceil(
    DAYS_IN_MEMORY / (FEWEST_DAYS_EACH + daysBetween(wanted.from, wanted.to)),
  );
  while (waiting.length > 0) {
    const holders = waiting.splice(0, batchSize);
    const accountsOf = await loadAccounts(db, company, holders, scope.types, scope.since);
    const people: PersonBalances[] = [];
    for await (const holder of paced(holders))
      people.push({ holder, accounts: accountsOf(holder), days: [] });
    await loadBalanceDays(db, company, people, scope);
    yield* paced(people);
  }
}

export async function readBalancesOf(
  db: Queryable,
  company: CompanyRow,
  memberId: string,
  scope: BalanceScope,
): Promise<PersonBalances> {
  for await (const person of readBalances(db, company, { ...scope, memberIds: [memberId] }))
    return person;
  throw new Refusal('not_found');
}
