import { type DateRange } from '@attendance/domain/calendar';
import { and, eq } from 'drizzle-orm';
import {
  inList,
  lockedFigures,
  members,
  selectPlain,
  type CompanyRow,
  type Queryable,
} from '../../db';
import { byName } from '../members';
import { lockedPartOf, storedDuring } from './locked-days';
import { monthPartsOf } from './month-parts';
import type { ListedMember } from './member-figures';

/** Everyone who might have a row for the range, or the members named, by name. */
export async function readRoster(
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
  memberIds?: readonly string[],
): Promise<ListedMember[]> {
  const current = await selectPlain(
    db,
    { id: members.id, displayName: members.displayName, payrollId: members.payrollId },
    (select) =>
      select
        .from(members)
        .where(and(eq(members.companyId, company.id), memberIds && inList(members.id, memberIds))),
  );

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
  return [...roster.values()].sort((a, b) => byName(a, b) || (a.id < b.id ? -1 : 1));
}
