import type { DatedPolicy, Holiday } from '@attendance/domain/pay';
import type { JobRow, Queryable } from '#db';
import { loadHolidays } from '../holidays';
import { loadJobs } from '../jobs';
import { loadPayPolicies } from '../pay-rules';

/** Those of a company that every day's pay rests on. */
export interface PayTerms {
  policies: DatedPolicy[];
  /** All of them, since one before a range takes its minutes out of the week's count. */
  holidays: Holiday[];
  jobs: JobRow[];
}

export async function loadPayTerms(db: Queryable, companyId: string): Promise<PayTerms> {
  const [policies, holidays, jobs] = await Promise.all([
    loadPayPolicies(db, companyId),
    loadHolidays(db, companyId),
    loadJobs(db, companyId),
  ]);
  return { policies, holidays, jobs };
}
