import { rangeOf, type AttendanceRow } from '@attendance/contract';
import { countAttendance } from '@attendance/domain/attendance';
import type { DateRange } from '@attendance/domain/calendar';
import type { UseCase } from '../../feature';
import type { Services } from '../../services';
import { readCompanyUpToDate } from '../timesheets';
import { employeesDuring } from './employees-during';

export const getAttendance: UseCase<'getAttendance'> = async (services, { caller, query }) => ({
  items: await attendanceOf(services, caller.companyId, rangeOf(query)),
});

export async function attendanceOf(
  services: Services,
  companyId: string,
  range: DateRange,
): Promise<AttendanceRow[]> {
  const company = await readCompanyUpToDate(services, companyId);
  const now = services.clock();
  const rows: AttendanceRow[] = [];
  for await (const { memberId, days, shifts } of employeesDuring(services.db, company, range))
    rows.push({ memberId, ...countAttendance(days, shifts, now) });
  return rows;
}
