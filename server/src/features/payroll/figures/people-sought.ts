import { payrollTextOf } from '@attendance/contract';
import type { DateRange } from '@attendance/domain/calendar';
import type { CompanyRow, Queryable } from '#db';
import { readMatching } from '../../company/memberships';
import { readRoster } from './read-roster';

/** Narrows `among`, which is everyone if left out, by the names that the range's figures carry. */
export async function peopleSought(
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
  among: readonly string[] | undefined,
  search: string | undefined,
): Promise<readonly string[] | undefined> {
  if (!search) return among;
  const found = await readMatching(
    await readRoster(db, company, range, among),
    search,
    ({ displayName, payrollId }) => payrollTextOf(displayName, payrollId),
  );
  return found.map(({ id }) => id);
}
