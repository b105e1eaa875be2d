import type { Feature } from '../../../feature';
import { createJob, updateJob } from './change-jobs';
import { listJobs } from './list-jobs';

export const jobsFeature: Feature = { useCases: { listJobs, createJob, updateJob } };

export { assertJob, loadJobs } from './list-jobs';
