import { wallClockOf } from '@attendance/domain/time-zones';
import { readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { planImport } from './plan-import';
import { hasTeams } from './plan-teams';
import { readStaffList } from './reading/read-staff-list';

export const previewImport: UseCase<'previewImport'> = async (
  { db, clock },
  { caller, body, query },
) => {
  const list = await readStaffList(body, query, await hasTeams(db, caller.companyId));
  const { id, timeZone } = await readCompany(db, caller.companyId);
  const { counts, ...plan } = await planImport(db, id, list, wallClockOf(timeZone).dateAt(clock()));
  return { ...counts, ...plan };
};
