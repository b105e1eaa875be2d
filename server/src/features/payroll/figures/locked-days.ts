import { monthOf, rangeOfMonth, type DateRange } from '@attendance/domain/calendar';
import { and, between, eq, gte, sql, type SQL } from 'drizzle-orm';
import { inList, lockedFigures, type CompanyRow, type Queryable, type StoredDay } from '#db';
import { groupByMember } from '../../../lib/group-by';
import { lockedPartOf } from '../../company/profile';

/** No row spans two months, which bounds the search however long the history. */
export function storedDuring(
  companyId: string,
  { from, to }: DateRange,
  memberIds?: readonly string[],
): SQL | undefined {
  return and(
    eq(lockedFigures.companyId, companyId),
    memberIds && inList(lockedFigures.memberId, memberIds),
    between(lockedFigures.from, rangeOfMonth(monthOf(from)).from, to),
    gte(lockedFigures.to, from),
  );
}

/** A member's stored days in the locked part of the range. They are large, so each is parsed only when wanted. */
export async function readStoredDays(
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
  memberIds: readonly string[],
): Promise<(memberId: string) => StoredDay[]> {
  const part = lockedPartOf(company, range);
  if (!part) return () => [];

  const rowsOf = await db
    .select({
      memberId: lockedFigures.memberId,
      to: lockedFigures.to,
      json: sql<string>`${lockedFigures.days}`,
    })
    .from(lockedFigures, { forceIndex: 'PRIMARY' })
    .where(storedDuring(company.id, part, memberIds))
    .then(groupByMember);
  return (memberId) =>
    (rowsOf.get(memberId) ?? []).flatMap(({ to, json }) =>
      (JSON.parse(json) as StoredDay[]).filter(
        ({ date }) => date >= part.from && date <= part.to && date <= to,
      ),
    );
}
