import type { Transaction } from '#db';
import { isOwnedBy, MEMBER_TABLES } from './personal-tables';

/** What a member can have before they work or are paid. A table that is not here counts as a record. */
const SET_UP = [
  'members',
  'employments',
  'rates',
  'jobRates',
  'schedulePlans',
  'scheduleExceptions',
  'alerts',
  'pushes',
];

/** What must outlive even a deleted account. */
const RECORDS = MEMBER_TABLES.filter(
  ({ name, erase }) => erase !== 'rows' && !SET_UP.includes(name),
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

/** Leaves no trace of them, so ask `hasRecords` first. */
export async function deleteMembers(
  tx: Transaction,
  companyId: string,
  memberIds: string[],
): Promise<void> {
  for (const personal of MEMBER_TABLES)
    await tx.delete(personal.table).where(isOwnedBy(personal, memberIds, companyId));
}
