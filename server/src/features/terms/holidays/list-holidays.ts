import { EARLIEST_DATE, LATEST_DATE, type DateRange } from '@attendance/domain/calendar';
import type { Holiday } from '@attendance/domain/pay';
import { and, between } from 'drizzle-orm';
import {
  companyRead,
  holidays,
  ofCompany,
  type CompanySlots,
  type Queryable,
  type Slots,
} from '#db';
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

const readHolidays = companyRead((db, which: CompanySlots & Slots<keyof DateRange>) => {
  const { companyId, date, name, startsAt } = holidays;
  return db
    .select({ companyId, holiday: { date, name, startsAt } })
    .from(holidays)
    .where(and(ofCompany(which, companyId), between(date, which.from, which.to)))
    .orderBy(companyId, date);
});

export async function loadHolidays(
  db: Queryable,
  companyId: string,
  { from, to }: DateRange = { from: EARLIEST_DATE, to: LATEST_DATE },
): Promise<Holiday[]> {
  return (await readHolidays(db, { companyId, from, to })).map(({ holiday }) => holiday);
}
