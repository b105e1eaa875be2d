import type { Report } from '@attendance/contract';
import type { DateRange } from '@attendance/domain/calendar';
import type { CompanyRow, Queryable } from '#db';
import { hasNeededHours } from '../../scheduling/hours';

export async function describePeriod(
  db: Queryable,
  { id, currency, lockedThrough }: CompanyRow,
  range: DateRange,
  memberId?: string,
): Promise<Pick<Report, 'from' | 'to' | 'currency' | 'hasSchedule' | 'lockedThrough'>> {
  const hasSchedule = await hasNeededHours(db, id, range, memberId);
  return { ...range, currency, hasSchedule, lockedThrough };
}
