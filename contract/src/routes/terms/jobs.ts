import * as z from 'zod';
import { field, idParams } from '../../fields';
import { listOf } from '../../lists';
import { defineRoutes } from '../../route';

/** Archived ones count too. */
export const MAX_JOBS = 500;

export const jobNameSchema = field.line(80);

const jobSchema = z.object({
  id: field.id,
  revision: field.revision,
  name: z.string(),
  /** It is no longer offered. Its shifts and rates stand. */
  archived: z.boolean(),
});

/** The jobs that a person chooses among at a start. One with a null id is work at their base rate. */
export const jobChoicesSchema = z.array(
  z.object({ id: field.id.nullable(), name: z.string().nullable() }),
);

/** Scheduled work, with the job that a start in it is for. */
export const jobBlockSchema = z.object({
  startAt: field.instant,
  endAt: field.instant,
  jobId: field.id.optional(),
});

export type CompanyJob = z.output<typeof jobSchema>;

export const jobsRoutes = defineRoutes({
  listJobs: {
    method: 'GET',
    path: '/jobs',
    summary: 'The jobs that a shift can have, archived ones too, oldest first',
    access: 'company.read',
    reply: listOf(jobSchema),
  },
  createJob: {
    method: 'POST',
    path: '/jobs',
    summary: 'Add a job',
    access: 'pay.manage',
    light: true,
    audit: 'job.added',
    once: 'create',
    body: z.object({ name: jobNameSchema }),
    reply: jobSchema,
    refusals: ['too_many_jobs', 'job_name_taken'],
  },
  updateJob: {
    method: 'PATCH',
    path: '/jobs/:id',
    summary: 'Rename, archive or restore a job; locked days keep the name that it had',
    access: 'pay.manage',
    light: true,
    audit: 'job.changed',
    once: 'change',
    revises: 'the job',
    params: idParams,
    body: z.object({ name: jobNameSchema, archived: z.boolean() }).partial(),
    reply: jobSchema,
    refusals: ['job_name_taken'],
  },
});
