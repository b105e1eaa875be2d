import { termOn, type DateRange, type Instant } from '@attendance/domain/calendar';
import { between, isNotNull } from 'drizzle-orm';
import { excusedNoShows, inList, matching, rates, type CompanyRow, type Queryable } from '#db';
import { readNoShows, type NoShow } from '../../clock/attendance';
import { unlockedPartOf } from '../../company/profile';
import { loadRates } from '../../terms/rates';

/** The unlocked days that a salary pays for though they were missed, and that nobody has decided. Oldest first. */
export async function findPaidNoShows(
  db: Queryable,
  company: CompanyRow,
  days: DateRange,
  now: Instant,
  among?: readonly string[],
): Promise<NoShow[]> {
  const { id: companyId } = company;
  const range = unlockedPartOf(company, days);
  if (!range || range.from > range.to) return [];
  const salaried = await db
    .selectDistinct({ id: rates.memberId })
    .from(rates)
    .where(
      matching(
        rates,
        { companyId },
        isNotNull(rates.monthlySalary),
        among && inList(rates.memberId, among),
      ),
    );
  if (salaried.length === 0) return [];

  const memberIds = salaried.map(({ id }) => id);
  const [noShows, ratesOf, excused] = await Promise.all([
    readNoShows(db, company, range, now, memberIds),
    loadRates(db, companyId, memberIds),
    db
      .select()
      .from(excusedNoShows)
      .where(
        matching(excusedNoShows, { companyId }, between(excusedNoShows.date, range.from, range.to)),
      ),
  ]);
  const keyOf = ({ date, memberId }: NoShow): string => date + memberId;
  const decided = new Set(excused.map(keyOf));
  return noShows
    .filter(
      (day) =>
        !decided.has(keyOf(day)) &&
        termOn(ratesOf.get(day.memberId) ?? [], day.date)?.monthlySalary,
    )
    .sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
}
