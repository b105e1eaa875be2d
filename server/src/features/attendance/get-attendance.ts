import { rangeOf, type AttendanceRow } from '@attendance/contract';
import { countAttendance } from '@attendance/domain/attendance';
import type { UseCase } from '../../feature';
import { readCompanyUpToDate } from '../timesheets';
import { employeesDuring } from './employees-during';

export const getAttendance: UseCase<'getAttendance'> = async (services, { caller, query }) => {
  const { db, clock } = services;
  const company = await readCompanyUpToDate(services, caller.companyId);
  const now = clock();
  const items: AttendanceRow[] = [];
  for await (const { memberId, days, shifts } of employeesDuring(db, company, rangeOf(query)))
    items.push({ memberId, ...countAttendance(days, shifts, now) });
  return { items };
};
