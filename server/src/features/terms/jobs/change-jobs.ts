import { MAX_JOBS } from '@attendance/contract';
import { foldText } from '@attendance/domain/typed';
import { jobs, lockCompany, matching, newId, stampSharedTerms, type JobRow } from '#db';
import type { UseCase } from '../../../feature';
import { found, Refusal } from '../../../refusal';
import { nextRevision, record, watch, writeOnce } from '../../identity/writes';
import { loadJobs, readJob } from './list-jobs';

export const createJob: UseCase<'createJob'> = async (services, request) => {
  const { companyId } = request.caller;
  const id = await writeOnce(services, request, async (tx) => {
    await lockCompany(tx, companyId);
    const stored = await loadJobs(tx, companyId);
    if (stored.length >= MAX_JOBS) throw new Refusal('too_many_jobs');
    const job = { ...request.body, companyId, id: newId(services.clock()), archived: false };
    assertNameFree(job, stored);
    await stampSharedTerms(tx, companyId);
    await tx.insert(jobs).values(job);
    record(tx, 'job', job);
    return job.id;
  });
  return readJob(services.db, companyId, id);
};

export const updateJob: UseCase<'updateJob'> = async (services, request) => {
  const { companyId } = request.caller;
  const { id } = request.params;
  await writeOnce(services, request, async (tx) => {
    await lockCompany(tx, companyId);
    const stored = await loadJobs(tx, companyId);
    const job = found(stored.filter((candidate) => candidate.id === id));
    const changes = { ...request.body, revision: nextRevision(job, request) };
    assertNameFree({ ...job, ...changes }, stored);
    await watch(tx, 'job', jobs, matching(jobs, { companyId, id }));
    await stampSharedTerms(tx, companyId);
    await tx.update(jobs).set(changes).where(matching(jobs, { companyId, id }));
  });
  return readJob(services.db, companyId, id);
};

/** People pick a job by its name, and two that read alike could pay differently. */
function assertNameFree(job: Omit<JobRow, 'revision'>, stored: readonly JobRow[]): void {
  const isNamesake = ({ id, name, archived }: JobRow): boolean =>
    id !== job.id && !archived && foldText(name) === foldText(job.name);
  if (!job.archived && stored.some(isNamesake)) throw new Refusal('job_name_taken');
}
