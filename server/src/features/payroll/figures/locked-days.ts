import { monthOf, rangeOfMonth, type DateRange, type LocalDate } from '@attendance/domain/calendar';
import { and, between, gte, sql, type SQL } from 'drizzle-orm';
import {
  lockedFigures,
  memberRead,
  ofMembers,
  unpackDays,
  type CompanyRow,
  type MemberSlots,
  type Queryable,
  type Slots,
  type StoredDay,
} from '#db';
import { groupByMember } from '../../../lib/group-by';
import { lockedPartOf } from '../../company/profile';

export type StoredSlots = MemberSlots & Slots<keyof DateRange | 'monthStart'>;
type StoredScope = DateRange & {
  companyId: string;
  memberIds?: readonly string[];
  monthStart: LocalDate;
};

/** No row spans two months, which bounds the search however long the history. */
export function storedScopeOf(
  companyId: string,
  { from, to }: DateRange,
  memberIds?: readonly string[],
): StoredScope {
  return { companyId, memberIds, from, to, monthStart: rangeOfMonth(monthOf(from)).from };
}

export function isStoredDuring(which: StoredScope | StoredSlots): SQL | undefined {
  return and(
    ofMembers(which, lockedFigures),
    between(lockedFigures.from, which.monthStart, which.to),
    gte(lockedFigures.to, which.from),
  );
}

export function storedDuring(...scope: Parameters<typeof storedScopeOf>): SQL | undefined {
  return isStoredDuring(storedScopeOf(...scope));
}

const readRows = memberRead((db, which: StoredSlots) => {
  const { memberId, to, days } = lockedFigures;
  return db
    .select({ memberId, to, json: sql<string>`${days}` })
    .from(lockedFigures, { forceIndex: 'PRIMARY' })
    .where(isStoredDuring(which));
});

/** A member's stored days in the locked part of the range. They are large, so each is parsed only when wanted. */
export async function readStoredDays(
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
  memberIds: readonly string[],
): Promise<(memberId: string) => StoredDay[]> {
  const part = lockedPartOf(company, range);
  if (!part) return () => [];

  const rowsOf = groupByMember(await readRows(db, storedScopeOf(company.id, part, memberIds)));
  return (memberId) => {
    let days: StoredDay[] = [];
    for (const { to, json } of rowsOf.get(memberId) ?? [])
      days = days.concat(unpackDays(json, { from: part.from, to: to < part.to ? to : part.to }));
    return days;
  };
}
