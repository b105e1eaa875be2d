import type { Instant } from '@attendance/domain/calendar';
import { memberValuesOf, readCompanies, type Transaction } from '#db';
import type { MemberKey } from '../../../callers';
import { groupByMember } from '../../../lib/group-by';
import { found } from '../../../refusal';
import { saveTimecards } from './save-timecards';
import { Timecard } from './timecard';
import { lockFreeMembers, lockMembers, readShiftsSince } from './timecard-queries';

interface TimecardScope {
  now: Instant;
  /** The earliest time that the work will touch. A card holds the shifts that had not ended before it. */
  since: Instant;
  /** Leave out members whom another transaction holds, rather than wait for them. */
  skipBusy?: boolean;
}

/** Locks the members and reads their shifts. Every change to a shift is made on such a card, and then saved. */
export async function loadTimecards(
  tx: Transaction,
  keys: readonly MemberKey[],
  { now, since, skipBusy }: TimecardScope,
): Promise<Timecard[]> {
  const ids = memberValuesOf(keys);
  const holders = await (skipBusy ? lockFreeMembers : lockMembers)(tx, ids);
  const [companyRows, shiftsOf] = await Promise.all([
    readCompanies(tx, { companyIds: keys.map((key) => key.companyId) }),
    readShiftsSince(tx, { ...ids, since }).then(groupByMember),
  ]);

  return holders.map((holder) => {
    const company = found(companyRows.filter(({ id }) => id === holder.companyId));
    return new Timecard(holder, company, shiftsOf.get(holder.memberId) ?? [], now);
  });
}

export async function withTimecards<Result>(
  tx: Transaction,
  keys: readonly MemberKey[],
  scope: TimecardScope,
  work: (cards: Timecard[]) => Result | Promise<Result>,
): Promise<Result> {
  const cards = await loadTimecards(tx, keys, scope);
  const result = await work(cards);
  await saveTimecards(tx, cards, scope.now);
  return result;
}

export function withTimecard<Result>(
  tx: Transaction,
  member: MemberKey,
  scope: Omit<TimecardScope, 'skipBusy'>,
  work: (card: Timecard) => Result | Promise<Result>,
): Promise<Result> {
  return withTimecards(tx, [member], scope, (cards) => work(found(cards)));
}
