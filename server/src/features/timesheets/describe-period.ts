import type { Report } from '@attendance/contract';
import type { DateRange } from '@attendance/domain/calendar';
import type { CompanyRow, Queryable } from '../../db';
import { loadSchedules } from '../schedules';

export async function describePeriod(
  db: Queryable,
  { id, currency, lockedThrough }: CompanyRow,
  range: DateRange,
): Promise<Pick<Report, 'from' | 'to' | 'currency' | 'hasSchedule' | 'lockedThrough'>> {
  const { hasSchedule } = await loadSchedules(db, id, range, []);
  return { ...range, currency, hasSchedule, lockedThrough };
}
