import {
  BLOCK_FAULTS,
  BREACH_KINDS,
  faultsOfCycle,
  WARNING_KINDS,
} from '@attendance/domain/schedules';
import * as z from 'zod';
import { field } from '../../fields';
import { defineRoutes } from '../../route';
import { rotaBlockSchema } from '../../working-hours';

export const MAX_NAMED_SHIFTS = 30;

const upTo = (most: number): z.ZodOptional<z.ZodNullable<z.ZodInt>> =>
  z.int().min(1).max(most).nullable().optional();

/** One that is left out, or null, is no limit. */
export const workLimitsInput = z.object({
  minRestMinutes: upTo(24 * 60),
  maxDayMinutes: upTo(24 * 60),
  maxWeekMinutes: upTo(7 * 24 * 60),
  maxDaysInRow: upTo(31),
});

const workLimits = z.object({
  minRestMinutes: z.int().nullable(),
  maxDayMinutes: z.int().nullable(),
  maxWeekMinutes: z.int().nullable(),
  maxDaysInRow: z.int().nullable(),
  revision: field.revision,
});

export const warningSchema = z.object({
  kind: z.enum(WARNING_KINDS),
  memberId: field.id,
  date: field.date,
  /** For a limit: the minutes of rest or of work, or the days in a row. */
  value: z.int().optional(),
  limit: z.int().optional(),
});

/** Of one day's work. `value` is the minutes of rest or of work, or the days in a row. */
export const breachesSchema = z
  .array(z.object({ kind: z.enum(BREACH_KINDS), value: z.int(), limit: z.int() }))
  .optional()
  .describe("Left out where none of the company's limits was passed");

const unnamedShift = rotaBlockSchema.omit({ note: true, worksHoliday: true });
const namedShift = unnamedShift.extend({ name: field.line(30) });

export const namedShiftInput = namedShift.superRefine((block, context) => {
  for (const { reason, field: name } of faultsOfCycle([[block], []]))
    context.addIssue({
      code: 'custom',
      message: BLOCK_FAULTS[reason],
      params: { reason },
      path: [name],
    });
});

export type RotaWarning = z.output<typeof warningSchema>;
export type NamedShift = z.output<typeof namedShift>;

export const rotaSettingsRoutes = defineRoutes({
  getWorkLimits: {
    method: 'GET',
    path: '/work-limits',
    summary: "The company's limits on rest and working time",
    access: 'company.read',
    reply: workLimits,
  },
  setWorkLimits: {
    method: 'PUT',
    path: '/work-limits',
    summary: 'Set all the limits; they raise warnings, block nothing and change no pay',
    access: 'hours.manage',
    audit: 'work_limits.set',
    once: 'change',
    revises: 'the work limits',
    body: workLimitsInput,
    reply: workLimits,
  },
  listNamedShifts: {
    method: 'GET',
    path: '/named-shifts',
    summary: 'The shifts that the rota is painted with',
    access: 'rota.read',
    reply: z.object({
      items: z.array(namedShift),
      /** The hours that the rota has used most of late and that have no name, earliest first. */
      proposed: z.array(unnamedShift),
      revision: field.revision,
    }),
  },
  setNamedShifts: {
    method: 'PUT',
    path: '/named-shifts',
    summary: 'Set all the named shifts; days that were painted with one stay as they are',
    access: 'hours.manage',
    audit: { none: "It changes nobody's hours" },
    once: 'change',
    revises: 'the named shifts',
    body: z.object({ items: z.array(namedShiftInput).max(MAX_NAMED_SHIFTS, { abort: true }) }),
  },
});
