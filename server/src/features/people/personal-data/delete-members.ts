import type { Transaction } from '#db';
import { eraseRows } from './erase-personal-data';
import { isOwnedBy, MEMBER_TABLES } from './personal-tables';

/** What a member can have before they work or are paid. A table that is not here counts as a record. */
const SET_UP = [
  'members',
  'employments',
  'rates',
  'jobRates',
  'schedulePlans',
  'scheduleExceptions',
  'leaveRecords',
  'ownYearlyDays',
  'balanceSettings',
  'excusedNoShows',
  'lockedBalances',
  'alerts',
  'pushes',
];

/** What must outlive even a deleted account. */
const RECORDS = MEMBER_TABLES.filter(
  ({ name, erase, outlivesMember }) =>
    erase !== 'rows' && !outlivesMember && !SET_UP.includes(name),
);

export async function hasRecords(
  tx: Transaction,
  companyId: string,
  memberIds: string[],
): Promise<boolean> {
  for (const personal of RECORDS)
    if (await tx.$count(personal.table, isOwnedBy(personal, memberIds, companyId))) return true;
  return false;
}

/** Leaves only nameless entries in the audit log, so ask `hasRecords` first. */
export async function deleteMembers(
  tx: Transaction,
  companyId: string,
  memberIds: string[],
): Promise<void> {
  for (const personal of MEMBER_TABLES) {
    const theirs = isOwnedBy(personal, memberIds, companyId);
    if (personal.outlivesMember) await eraseRows(tx, personal, theirs);
    else await tx.delete(personal.table).where(theirs);
  }
}
