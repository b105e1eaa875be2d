import { EARLIEST_DATE, LATEST_DATE, type DateRange } from '@attendance/domain/calendar';
import type { Holiday } from '@attendance/domain/pay';
import { and, between, eq } from 'drizzle-orm';
import { holidays, prepared, type Queryable, type Slots } from '#db';
import type { UseCase } from '../../../feature';
import { readTermRevision } from '../dated-terms';

export const listHolidays: UseCase<'listHolidays'> = async (
  { db },
  { caller, query: { year } },
) => {
  const range = year ? { from: `${year}-01-01`, to: `${year}-12-31` } : undefined;
  const revision = await readTermRevision(db, caller.companyId, 'holidays');
  return { revision, items: await loadHolidays(db, caller.companyId, range) };
};

const readHolidays = prepared(
  (db, { companyId, from, to }: Slots<'companyId' | keyof DateRange>) => {
    const { date, name, startsAt } = holidays;
    return db
      .select({ date, name, startsAt })
      .from(holidays)
      .where(and(eq(holidays.companyId, companyId), between(date, from, to)))
      .orderBy(date);
  },
);

export function loadHolidays(
  db: Queryable,
  companyId: string,
  { from, to }: DateRange = { from: EARLIEST_DATE, to: LATEST_DATE },
): Promise<Holiday[]> {
  return readHolidays(db, { companyId, from, to });
}
