import * as z from 'zod';
import { because, field, idParams } from '../../fields';
import { listOf } from '../../lists';
import { defineRoutes } from '../../route';
import { termDates } from './term-dates';

export const hourlyRateSchema = z
  .string()
  .refine(
    (value) => /^\d{1,10}(\.\d{1,4})?$/.test(value),
    because('rate_format', 'Write a rate such as "12.50": not negative, with at most 4 places'),
  );

export const monthlySalarySchema = z
  .string()
  .refine(
    (value) => /^\d{1,10}(\.\d\d?0{0,2})?$/.test(value),
    because(
      'salary_format',
      'Write a salary such as "2800.00": not negative, with at most 2 places',
    ),
  );

export const monthlyHoursSchema = z
  .string()
  .refine(
    (value) => /^\d{1,3}(\.\d{1,4})?$/.test(value) && Number(value) >= 1 && Number(value) <= 744,
    because('monthly_hours_range', 'A month has from "1" to "744" hours, with at most 4 places'),
  );

/** An hourly rate, for one job or for all, or else a salary with the hours that it is for. */
export const newRateSchema = z
  .object({
    hourlyRate: hourlyRateSchema.nullish(),
    jobId: field.id.nullish(),
    monthlySalary: monthlySalarySchema.nullish(),
    monthlyHours: monthlyHoursSchema.nullish(),
    /** No rule takes a minute, and no meal is owed. */
    exempt: z.boolean().optional(),
    ...termDates,
  })
  .refine(
    ({ hourlyRate, monthlySalary }) =>
      (typeof hourlyRate === 'string') !== (typeof monthlySalary === 'string'),
    because('rate_or_salary', 'Give either hourlyRate or monthlySalary', ['hourlyRate']),
  )
  .refine(
    ({ monthlySalary, monthlyHours }) => !monthlySalary === !monthlyHours,
    because('salary_needs_hours', 'Give monthlySalary and monthlyHours together', ['monthlyHours']),
  )
  .refine(
    ({ jobId, monthlySalary, exempt }) => !jobId || !(monthlySalary || exempt),
    because('job_rate_is_hourly', 'A job has only an hourly rate', ['jobId']),
  );

const jobRateSchema = z.object({ jobId: field.id, from: field.date, hourlyRate: field.rate });

const rateSchema = z.object({
  from: field.date,
  /** Null for a salary. */
  hourlyRate: field.rate.nullable(),
  monthlySalary: field.money.nullable(),
  monthlyHours: z.string().nullable(),
  exempt: z.boolean(),
  /** It is the earliest, so it also holds on the days before its `from`. */
  coversEarlier: z.boolean(),
});

export type RateRow = z.output<typeof rateSchema>;

export const ratesRoutes = defineRoutes({
  listRates: {
    method: 'GET',
    path: '/members/:id/rates',
    summary: "A member's wages and rates for jobs, latest first; another member's need a manager",
    access: 'pay.read',
    light: true,
    params: idParams,
    reply: listOf(rateSchema).extend({
      employee: z.string(),
      revision: field.revision,
      /** Until they have, a rate from the start can be corrected whatever is locked. */
      hasLockedDays: z.boolean(),
      /** Each holds only from its date, and only while the member is paid by the hour. */
      jobRates: z.array(jobRateSchema),
    }),
  },
  setRate: {
    method: 'PUT',
    path: '/members/:id/rate',
    summary:
      'Set an hourly rate, a salary or the rate for a job from a date, replacing one of that date; by default today, or the start for a first wage',
    access: 'pay.manage',
    light: true,
    audit: 'wage.set',
    once: 'change',
    revises: "the member's rates",
    params: idParams,
    body: newRateSchema,
    reply: rateSchema.omit({ coversEarlier: true }).extend({ jobId: field.id.nullable() }),
    refusals: ['period_locked'],
  },
  removeRate: {
    method: 'DELETE',
    path: '/members/:id/rates/:from',
    summary: 'Remove a rate that was entered by mistake',
    access: 'pay.manage',
    light: true,
    audit: 'wage.removed',
    once: 'change',
    revises: "the member's rates",
    params: idParams.extend({ from: field.date }),
    refusals: ['period_locked'],
  },
  removeJobRate: {
    method: 'DELETE',
    path: '/members/:id/jobs/:jobId/rates/:from',
    summary: 'Remove a rate for a job that was entered by mistake',
    access: 'pay.manage',
    light: true,
    audit: 'wage.removed',
    once: 'change',
    revises: "the member's rates",
    params: idParams.extend({ jobId: field.id, from: field.date }),
    refusals: ['period_locked'],
  },
});
