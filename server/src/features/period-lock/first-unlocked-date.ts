import { addDays, monthOf, rangeOfMonth, type LocalDate } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { eq, min } from 'drizzle-orm';
import { employments, shifts, type CompanyRow, type Queryable } from '../../db';

/** Before any lock, the start of the first month that anyone has a row in. */
export async function firstUnlockedDate(db: Queryable, company: CompanyRow): Promise<LocalDate> {
  if (company.lockedThrough) return addDays(company.lockedThrough, 1);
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
  return rangeOfMonth(monthOf(dayBefore)).from;
}
