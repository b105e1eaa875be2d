import {
  payPeriodOn,
  type DateRange,
  type Instant,
  type LocalDate,
} from '@attendance/domain/calendar';
import type { CompanyRow, Transaction } from '#db';
import { groupBy } from '../../../lib/group-by';
import { findUnapproved, tellOfPeriod } from '../approvals';
import { storeBalances } from '../balances';
import { storeFigures, type StoredOutcome } from '../figures';
import { discardUnlocked } from './discard-unlocked';
import { findDifferences, onceLockedPartOf, type DifferentDay } from './relocking/find-differences';

export interface LockedPerson extends StoredOutcome {
  isUnapproved: boolean;
  /** From what an earlier lock stored. */
  differences: DifferentDay[];
  /** The last day that is news to them. */
  newsOn: LocalDate | undefined;
}

/** Stores all that a lock makes final, for everyone or for the members named. */
export async function storeDays(
  tx: Transaction,
  company: CompanyRow,
  range: DateRange,
  now: Instant,
  memberIds?: string[],
): Promise<Map<string, LockedPerson>> {
  await discardUnlocked(tx, company, range, memberIds);
  await storeBalances(tx, company, range, now, memberIds);
  const outcomes = await storeFigures(tx, company, range, now, memberIds);

  const unapproved =
    company.approvals === 'required'
      ? await findUnapproved(tx, company, range, now, memberIds)
      : null;
  const onceLocked = await onceLockedPartOf(tx, company.id, range);
  const differencesOf = onceLocked && (await findDifferences(tx, company, onceLocked, memberIds));

  const people = new Map<string, LockedPerson>();
  for (const memberId of [...outcomes.keys(), ...(differencesOf?.keys() ?? [])]) {
    const outcome = outcomes.get(memberId) ?? NO_ROW;
    const differences = differencesOf?.get(memberId) ?? [];
    const hasNewDays = (outcome.lastPaidDate ?? '') > (onceLocked?.to ?? '');
    people.set(memberId, {
      ...outcome,
      differences,
      isUnapproved: unapproved?.has(memberId) ?? false,
      newsOn: hasNewDays ? outcome.lastPaidDate : differences.at(-1)?.after.date,
    });
  }
  return people;
}

const NO_ROW: StoredOutcome = {
  lacksRate: false,
  lacksOvertimeRate: false,
  goesBeyondOvertime: false,
  lastPaidDate: undefined,
  nightEndsAt: null,
};

/** Tells each person once, of the locked part of the last pay period that has news for them. */
export async function announceStatements(
  tx: Transaction,
  { id: companyId, payCycles }: CompanyRow,
  through: LocalDate,
  people: [string, LockedPerson][],
  now: Instant,
): Promise<void> {
  for (const [date, alike] of groupBy(people, ([, { newsOn }]) => newsOn)) {
    if (!date) continue;
    const { from, to } = payPeriodOn(payCycles ?? [], date);
    const readers = { companyId, memberIds: alike.map(([memberId]) => memberId) };
    await tellOfPeriod(
      tx,
      'statement_ready',
      readers,
      { from, to: to < through ? to : through },
      now,
    );
  }
}
