import { addDays, monthOf, rangeOfMonth, type LocalDate } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { eq, min } from 'drizzle-orm';
import { adjustments, employments, shifts, type CompanyRow, type Queryable } from '#db';
import { startsOfUnpunchedSalaries } from '../../terms/rates';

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
  const wallClock = wallClockOf(company.timeZone);
  // A night kept whole may belong to the day before its start.
  const dayBefore = addDays(wallClock.dateAt(Math.min(...starts)), -1);
  const [adjusted] = await db
    .select({ date: min(adjustments.date) })
    .from(adjustments)
    .where(eq(adjustments.companyId, company.id));
  const first = adjusted?.date && adjusted.date < dayBefore ? adjusted.date : dayBefore;
  let { from } = rangeOfMonth(monthOf(first));
  const { lockedThrough } = company;
  if (from > (lockedThrough ?? '')) {
    const salaryStarts = await startsOfUnpunchedSalaries(db, { companyId: company.id }, wallClock);
    for (const start of salaryStarts.values()) if (start < from) from = start;
  }
  return lockedThrough && lockedThrough >= from ? addDays(lockedThrough, 1) : from;
}
