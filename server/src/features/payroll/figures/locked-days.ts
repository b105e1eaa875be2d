import { monthOf, rangeOfMonth, type DateRange, type LocalDate } from '@attendance/domain/calendar';
import type { PayCalendar } from '@attendance/domain/pay';
import { and, between, gte, isNotNull, sql, type SQL } from 'drizzle-orm';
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

const readRows = memberRead((db, which: StoredSlots & Slots<never, 'onlyRestDays'>) => {
  const { memberId, to, days, restDays } = lockedFigures;
  const json = which.onlyRestDays
    ? sql<string>`ifnull(${restDays}, ${days})`
    : sql<string>`${days}`;
  const isRestDays = sql<0 | 1>`${which.onlyRestDays ? isNotNull(restDays) : sql`false`}`;
  return db
    .select({ memberId, to, json, isRestDays })
    .from(lockedFigures, { forceIndex: 'PRIMARY' })
    .where(isStoredDuring(which));
});

/**
 * As much of a member's stored days as bears on the calendar's range. They are large, so each is parsed
 * only when wanted.
 */
export async function readStoredDays(
  db: Queryable,
  company: CompanyRow,
  calendar: PayCalendar,
  memberIds: readonly string[],
): Promise<(memberId: string) => StoredDay[]> {
  const { range, reach } = calendar;
  const isWhollyLocked = lockedPartOf(company, range)?.to === range.to;
  const part = lockedPartOf(company, isWhollyLocked ? range : reach);
  if (!part) return () => [];

  const scope = storedScopeOf(company.id, part, memberIds);
  const onlyRestDays = calendar.needsOnlyRestDaysThrough(part.to) || undefined;
  const rowsOf = groupByMember(await readRows(db, { ...scope, onlyRestDays }));
  return (memberId) => {
    let days: StoredDay[] = [];
    for (const { to, json, isRestDays } of rowsOf.get(memberId) ?? []) {
      const wanted = { from: part.from, to: to < part.to ? to : part.to };
      days = days.concat(isRestDays ? restDaysIn(json, wanted) : unpackDays(json, wanted));
    }
    return days;
  };
}

function restDaysIn(json: string, { from, to }: DateRange): StoredDay[] {
  return (JSON.parse(json) as LocalDate[])
    .filter((date) => date >= from && date <= to)
    .map((date) => ({ date, format: 2, isRestDay: true }));
}
