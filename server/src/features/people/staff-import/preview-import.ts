import { wallClockOf } from '@attendance/domain/time-zones';
import { readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { planImport } from './plan-import';
import { readStaffList } from './read-staff-list';

export const previewImport: UseCase<'previewImport'> = async ({ db, clock }, { caller, body }) => {
  const list = await readStaffList(body);
  const { id, timeZone } = await readCompany(db, caller.companyId);
  const { counts, rows } = await planImport(db, id, list, wallClockOf(timeZone).dateAt(clock()));
  return { ...counts, ignoredColumns: list.ignoredColumns, rows };
};
