import { addDays, monthOf, rangeOfMonth, type LocalDate } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { eq, min } from 'drizzle-orm';
import { adjustments, employments, shifts, type CompanyRow, type Queryable } from '#db';

/** Never before the first month that anyone has a row in, however far back the lock was moved. */
export async function firstUnlockedDate(db: Queryable, company: CompanyRow): Promise<LocalDate> {
  const starts = [company.createdAt];
  for (const table of [shifts, employments]) {
    const [row] = await db
      .select({ startAt: min(table.startAt) })
      .from(table)
      .where(eq(table.companyId, company.id));
    starts.push(row?.startAt ?? Infinity);
  }
  // A night kept whole may belong to the day before its start.
  const dayBefore = addDays(wallClockOf(company.timeZone).dateAt(Math.min(...starts)), -1);
  const [adjusted] = await db
    .select({ date: min(adjustments.date) })
    .from(adjustments)
    .where(eq(adjustments.companyId, company.id));
  const first = adjusted?.date && adjusted.date < dayBefore ? adjusted.date : dayBefore;
  const { from } = rangeOfMonth(monthOf(first));
  const { lockedThrough } = company;
  return lockedThrough && lockedThrough >= from ? addDays(lockedThrough, 1) : from;
}
