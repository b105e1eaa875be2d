import type { LocalDate } from '@attendance/domain/calendar';
import { jobChoicesOn, type JobChoice } from '@attendance/domain/pay';
import type { Queryable } from '#db';
import { loadJobs } from '../jobs';
import { loadJobRates } from './job-rates';
import { loadRates } from './list-rates';

/** The jobs that each of these members chooses among on a date. One with no job rate is not in the map. */
export async function loadJobChoices(
  db: Queryable,
  companyId: string,
  memberIds: readonly string[],
  date: LocalDate,
): Promise<Map<string, JobChoice[]>> {
  const jobs = await loadJobs(db, companyId);
  if (jobs.length === 0 || memberIds.length === 0) return new Map();

  const [ratesOf, jobRatesOf] = await Promise.all([
    loadRates(db, companyId, memberIds),
    loadJobRates(db, companyId, memberIds),
  ]);
  return new Map(
    [...jobRatesOf].map(([memberId, jobRates]) => [
      memberId,
      jobChoicesOn(date, jobs, { rates: ratesOf.get(memberId) ?? [], jobRates }),
    ]),
  );
}
