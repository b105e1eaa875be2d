import { LEAVE_COUNTS, LEAVE_KINDS, LEAVE_PAY_MODES } from '@attendance/domain/leave';
import * as z from 'zod';
import { because, field, idParams } from '../../fields';
import { listOf } from '../../lists';
import { defineRoutes } from '../../route';

/** Archived ones count too. */
export const MAX_LEAVE_TYPES = 50;
export const MAX_ACCRUAL_STEPS = 20;

export const twoPlaces = (min: number, max: number): z.ZodNumber =>
  z
    .number()
    .min(min)
    .max(max)
    .refine(
      (value) => Number(value.toFixed(2)) === value,
      because('two_places', 'Use at most 2 decimal places'),
    );

export const yearlyDaysSchema = twoPlaces(0, 366);

export const A_LEAP_YEAR = 2024;
const from = field.date
  .optional()
  .describe('Nothing is earned or taken before it. By default, today');

export const accrualSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('yearly'),
    on: z
      .string()
      .refine(
        (on) => on === 'anniversary' || field.date.safeParse(`${A_LEAP_YEAR}-${on}`).success,
        because('day_of_year', 'Write "anniversary", or a day of the year as MM-DD'),
      ),
    steps: z
      .array(z.object({ afterYears: z.int().min(0).max(60), days: yearlyDaysSchema }))
      .min(1)
      .max(MAX_ACCRUAL_STEPS)
      .refine(
        (steps) => new Set(steps.map(({ afterYears }) => afterYears)).size === steps.length,
        because('step_repeated', 'Two steps begin after the same number of years'),
      ),
    carryOverDays: twoPlaces(0, 999).optional(),
    from,
  }),
  z.object({
    kind: z.literal('hourly'),
    hours: twoPlaces(0.01, 10_000),
    per: twoPlaces(0.01, 10_000),
    capHours: twoPlaces(0, 10_000).optional(),
    from,
  }),
  z.object({ kind: z.literal('time_account'), from }),
]);

export const leaveTypeFields = z.object({
  name: field.line(80),
  pay: z.enum(LEAVE_PAY_MODES),
  counts: z.enum(LEAVE_COUNTS),
  kind: z
    .enum(LEAVE_KINDS)
    .describe('`sick` is never refused for its balance, and nobody asks for an `absence`'),
  accrual: accrualSchema.nullable(),
  sgkCode: z
    .string()
    .refine((code) => /^\d\d$/.test(code), because('sgk_code', 'An SGK code has two digits'))
    .nullable(),
});

const leaveTypeSchema = leaveTypeFields.extend({
  id: field.id,
  revision: field.revision,
  /** Its pay code, which never changes. */
  code: z.string(),
  /** It is no longer offered, and has no balance. Its leave stands. */
  archived: z.boolean(),
});

export const newLeaveTypeSchema = leaveTypeFields.partial({
  counts: true,
  kind: true,
  accrual: true,
  sgkCode: true,
});

export type CompanyLeaveType = z.output<typeof leaveTypeSchema>;
export type NewLeaveType = z.output<typeof newLeaveTypeSchema>;

export const leaveTypesRoutes = defineRoutes({
  listLeaveTypes: {
    method: 'GET',
    path: '/leave-types',
    summary: 'The types of leave, archived ones too. Every company has `leave` and `sick`',
    access: 'company.read',
    reply: listOf(leaveTypeSchema),
  },
  createLeaveType: {
    method: 'POST',
    path: '/leave-types',
    summary: 'Add a type of leave',
    access: 'pay.manage',
    light: true,
    audit: 'leave_type.added',
    once: 'create',
    body: newLeaveTypeSchema,
    reply: leaveTypeSchema,
    refusals: ['too_many_leave_types', 'leave_type_name_taken'],
  },
  updateLeaveType: {
    method: 'PATCH',
    path: '/leave-types/:id',
    summary:
      'Change, archive or restore a type; locked days keep their figures, and balances are worked out afresh',
    access: 'pay.manage',
    audit: 'leave_type.changed',
    once: 'change',
    revises: 'the leave type',
    params: idParams,
    body: leaveTypeFields.extend({ archived: z.boolean() }).partial(),
    reply: leaveTypeSchema,
    refusals: ['leave_type_name_taken', 'balance_unit_in_use'],
  },
});
