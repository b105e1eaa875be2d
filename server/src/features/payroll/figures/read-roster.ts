import { monthPartsOf, type DateRange } from '@attendance/domain/calendar';
import { and, eq } from 'drizzle-orm';
import {
  inList,
  lockedFigures,
  members,
  prepared,
  type CompanyRow,
  type Queryable,
  type Slots,
} from '#db';
import { sortByName } from '../../company/memberships';
import { lockedPartOf } from '../../company/profile';
import { lockOfPeriod } from './lock-of-period';
import { storedDuring } from './locked-days';
import type { ListedMember } from './member-figures';

const readNames = prepared((db, { companyId, memberIds }: Slots<'companyId', 'memberIds'>) => {
  const { id, displayName, payrollId } = members;
  return db
    .select({ id, displayName, payrollId })
    .from(members)
    .where(and(eq(members.companyId, companyId), memberIds && inList(id, memberIds)));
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
  const roster = new Map(current.map((member) => [member.id, member]));
  const { memberId, displayName, payrollId } = lockedFigures;
  for (const part of lockedPart ? monthPartsOf(lockedPart) : []) {
    const stored = await db
      .select({ id: memberId, displayName, payrollId })
      .from(lockedFigures, { forceIndex: memberIds ? 'PRIMARY' : 'by_date' })
      .where(storedDuring(company.id, part, memberIds))
      .orderBy(lockedFigures.from);
    for (const member of stored) {
      if (isWhollyLocked || !roster.has(member.id)) roster.set(member.id, member);
    }
  }
  const lock = await lockOfPeriod(db, company, range);
  return sortByName([...roster.values()], lock?.alphabet);
}
