import { monthPartsOf, type DateRange, type Instant } from '@attendance/domain/calendar';
import { needsSigning } from '@attendance/domain/timesheets';
import type { CompanyRow, Queryable } from '#db';
import { briefFiguresOf } from '../figures';
import { loadDayChecker } from './check-days';

/** The ids of those with a day that waits for approval. */
export async function findUnapproved(
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
  now: Instant,
  among?: readonly string[],
): Promise<Set<string>> {
  const unapproved = new Set<string>();
  for (const part of monthPartsOf(range)) {
    const check = await loadDayChecker(db, company, part, now, among);
    for await (const figures of briefFiguresOf(db, company, part, { among }))
      if (check(figures).some(({ approval }) => needsSigning(approval.state)))
        unapproved.add(figures.member.id);
  }
  return unapproved;
}
