import { monthOf, rangeOfMonth, type DateRange } from '@attendance/domain/calendar';
import type { PayShift } from '@attendance/domain/pay';
import { and, between, eq, gte, sql, type SQL } from 'drizzle-orm';
import { inList, lockedFigures, type CompanyRow, type Queryable, type StoredDay } from '#db';
import { groupByMember } from '../../../lib/group-by';
import { lockedPartOf } from '../../company/profile';
import type { DayFigures } from './member-figures';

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

export function toStoredDay(day: DayFigures<PayShift>, hasRow: boolean): StoredDay {
  const some = <Item>(list: readonly Item[]): Item[] | undefined =>
    list.length > 0 ? [...list] : undefined;
  return {
    date: day.date,
    hasRow: hasRow || undefined,
    blocks: some(day.blocks),
    holiday: day.holiday ?? undefined,
    absence: day.absence ?? undefined,
    scheduledMinutes: day.scheduledMinutes || undefined,
    workedMinutes: day.workedMinutes || undefined,
    overtimeMinutes: day.overtimeMinutes || undefined,
    hourlyRate: day.hourlyRate ?? undefined,
    pay: day.overtimeMinutes > 0 ? day.pay : undefined,
    lines: some(day.lines),
    adjustments: some(day.adjustments),
    shifts: some(day.shifts.map(({ id }) => id)),
    nightEndsAt: day.nightEndsAt ?? undefined,
  };
}

export function fromStoredDay<Shift>(
  day: StoredDay,
  shiftsById: ReadonlyMap<string, Shift>,
): DayFigures<Shift> {
  const { workedMinutes = 0, overtimeMinutes = 0, pay = '0.00', shifts = [] } = day;
  return {
    date: day.date,
    blocks: day.blocks ?? [],
    holiday: day.holiday ?? null,
    scheduledMinutes: day.scheduledMinutes ?? 0,
    workedMinutes,
    ordinaryMinutes: workedMinutes - overtimeMinutes,
    overtimeMinutes,
    hourlyRate: day.hourlyRate ?? null,
    pay,
    lines: day.lines ?? [],
    adjustments: day.adjustments ?? [],
    shifts: shifts.map((id) => shiftsById.get(id)).filter((shift) => shift !== undefined),
    shiftsToReview: 0,
    nightEndsAt: day.nightEndsAt ?? null,
    absence: day.absence ?? null,
    locked: true,
  };
}
