import type { DateRange } from '@attendance/domain/calendar';
import type { Holiday } from '@attendance/domain/pay';
import { and, between, eq } from 'drizzle-orm';
import { holidays, type Queryable } from '../../db';
import type { UseCase } from '../../feature';

export const listHolidays: UseCase<'listHolidays'> = async (
  { db },
  { caller, query: { year } },
) => {
  const range = year ? { from: `${year}-01-01`, to: `${year}-12-31` } : undefined;
  return { items: await loadHolidays(db, caller.companyId, range) };
};

export function loadHolidays(
  db: Queryable,
  companyId: string,
  range?: DateRange,
): Promise<Holiday[]> {
  const { date, name, startsAt } = holidays;
  return db
    .select({ date, name, startsAt })
    .from(holidays)
    .where(and(eq(holidays.companyId, companyId), range && between(date, range.from, range.to)))
    .orderBy(date);
}
