import type { DateRange } from '@attendance/domain/calendar';
import { and, desc, eq, gte, isNull, lt, or } from 'drizzle-orm';
import { lockChanges, type CompanyRow, type Queryable } from '#db';

/** The lock that made the whole range final, if one has. Its files name things as that lock did. */
export async function lockOfPeriod(
  db: Queryable,
  company: CompanyRow,
  { to }: DateRange,
): Promise<typeof lockChanges.$inferSelect | undefined> {
  if (to > (company.lockedThrough ?? '')) return undefined;
  const { previousThrough, through } = lockChanges;
  const lockedIt = and(or(isNull(previousThrough), lt(previousThrough, to)), gte(through, to));
  const [latest] = await db
    .select()
    .from(lockChanges)
    .where(and(eq(lockChanges.companyId, company.id), lockedIt))
    .orderBy(desc(lockChanges.id))
    .limit(1);
  return latest;
}
