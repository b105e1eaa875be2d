import { and, eq } from 'drizzle-orm';
import {
  companyRead,
  jobs,
  ofCompany,
  type CompanySlots,
  type JobRow,
  type Queryable,
  type Slots,
} from '#db';
import type { UseCase } from '../../../feature';
import { found } from '../../../refusal';

const readJobs = companyRead((db, { id, ...which }: CompanySlots & Slots<never, 'id'>) =>
  db
    .select()
    .from(jobs)
    .where(and(ofCompany(which, jobs.companyId), id && eq(jobs.id, id)))
    .orderBy(jobs.id),
);

export const listJobs: UseCase<'listJobs'> = async ({ db }, { caller }) => ({
  items: await loadJobs(db, caller.companyId),
});

export function loadJobs(db: Queryable, companyId: string): Promise<JobRow[]> {
  return readJobs(db, { companyId });
}

export async function readJob(db: Queryable, companyId: string, id: string): Promise<JobRow> {
  return found(await readJobs(db, { companyId, id }));
}

/** An archived job passes, so that a start which waited offline is not lost. */
export async function assertJob(
  db: Queryable,
  companyId: string,
  id: string | null | undefined,
): Promise<void> {
  if (id) await readJob(db, companyId, id);
}
