import { THE_START, type LocalDate } from '@attendance/domain/calendar';
import { eq, lte } from 'drizzle-orm';
import { companies, lockedFigures, matching, type CompanyRow, type Queryable } from '#db';
import type { MemberKey } from '../../../callers';
import { assertUnlocked } from '../../company/profile';

export async function hasLockedDays(
  db: Queryable,
  { companyId, memberId }: MemberKey,
): Promise<boolean> {
  const isLocked = lte(lockedFigures.from, companies.lockedThrough);
  const rows = await db
    .select({ from: lockedFigures.from })
    .from(lockedFigures)
    .innerJoin(companies, eq(companies.id, lockedFigures.companyId))
    .where(matching(lockedFigures, { companyId, memberId }, isLocked))
    .limit(1);
  return rows.length > 0;
}

/** The first rate of someone who came after the lock prices no locked day, so it can be corrected. */
export async function assertRateUnlocked(
  db: Queryable,
  company: CompanyRow,
  memberId: string,
  from: LocalDate,
): Promise<void> {
  if (from !== THE_START || (await hasLockedDays(db, { companyId: company.id, memberId })))
    assertUnlocked(company, from);
}
