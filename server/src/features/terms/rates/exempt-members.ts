import type { LocalDate } from '@attendance/domain/calendar';
import { and, eq } from 'drizzle-orm';
import { memberRead, ofMembers, rates, type MemberSlots, type Queryable } from '#db';
import { ratesOn } from './list-rates';

const readEverExempt = memberRead((db, which: MemberSlots) =>
  db
    .selectDistinct({ memberId: rates.memberId })
    .from(rates)
    .where(and(ofMembers(which, rates), eq(rates.exempt, true))),
);

/** Who, of everyone or of the members named, is owed no overtime and no meal on a date. */
export async function exemptOn(
  db: Queryable,
  companyId: string,
  date: LocalDate,
  memberIds?: readonly string[],
): Promise<Set<string>> {
  const ids = (await readEverExempt(db, { companyId, memberIds })).map(({ memberId }) => memberId);
  if (ids.length === 0) return new Set();
  const wages = await ratesOn(db, companyId, date, ids);
  return new Set(ids.filter((id) => wages.get(id)?.exempt));
}
