import { monthPartsOf, type DateRange } from '@attendance/domain/calendar';
import {
  isForEveryone,
  lockedFigures,
  memberRead,
  members,
  ofMembers,
  type CompanyRow,
  type MemberSlots,
  type Queryable,
} from '#db';
import { sortByName } from '../../company/memberships';
import { lockedPartOf } from '../../company/profile';
import { lockOfPeriod } from './lock-of-period';
import { isStoredDuring, storedScopeOf, type StoredSlots } from './locked-days';
import type { ListedMember } from './member-figures';

const readNames = memberRead((db, which: MemberSlots) => {
  const { companyId, id: memberId, displayName, payrollId } = members;
  return db
    .select({ memberId, displayName, payrollId })
    .from(members)
    .where(ofMembers(which, { companyId, memberId }));
});

const readLockedNames = memberRead((db, which: StoredSlots) => {
  const { memberId, displayName, payrollId } = lockedFigures;
  return db
    .select({ memberId, displayName, payrollId })
    .from(lockedFigures, { forceIndex: isForEveryone(which) ? 'by_date' : 'PRIMARY' })
    .where(isStoredDuring(which))
    .orderBy(lockedFigures.from);
});

/** Everyone who might have a row for the range, or the members named, by name. */
export async function readRoster(
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
  memberIds?: readonly string[],
): Promise<ListedMember[]> {
  const current = await readNames(db, { companyId: company.id, memberIds });
  const lockedPart = lockedPartOf(company, range);
  const isWhollyLocked = lockedPart?.to === range.to;
  const names = new Map(current.map((named) => [named.memberId, named]));
  for (const part of lockedPart ? monthPartsOf(lockedPart) : []) {
    for (const named of await readLockedNames(db, storedScopeOf(company.id, part, memberIds)))
      if (isWhollyLocked || !names.has(named.memberId)) names.set(named.memberId, named);
  }
  const roster = [...names.values()].map(({ memberId, displayName, payrollId }) => ({
    id: memberId,
    displayName,
    payrollId,
  }));
  const lock = await lockOfPeriod(db, company, range);
  return sortByName(roster, lock?.alphabet);
}
