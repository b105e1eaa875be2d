import * as z from 'zod';
import { because, field } from '../../fields';
import { listOf } from '../../lists';
import { defineRoutes } from '../../route';
import { cycleInput, dayInput } from '../../working-hours';
import { newHolidaysSchema } from '../terms/holidays';
import { newPayPolicySchema } from '../terms/pay-rules';
import { newRateSchema } from '../terms/rates';
import { termDates } from '../terms/term-dates';
import { proposedScheduleSchema } from '../scheduling/hours';
import { totalsSchema } from './timesheets';

const proposedChangeSchema = z
  .object({
    rate: newRateSchema.safeExtend({
      memberId: field.id,
      /** Dates that will be saved with it, as a first salary's hire date is. */
      employment: z.object({ hiredOn: field.date, leftOn: field.date.nullable() }).optional(),
    }),
    schedule: proposedScheduleSchema,
    day: z.object({ memberId: field.id, date: field.date, blocks: dayInput.nullable() }),
    pattern: z.object({ id: field.id, days: cycleInput, ...termDates }),
    holidays: newHolidaysSchema,
    payRules: newPayPolicySchema,
    removeRate: z.object({ memberId: field.id, jobId: field.id.optional(), from: field.date }),
    removeSchedule: z.object({ memberId: field.id.optional(), from: field.date }),
    removePatternEdit: z.object({ id: field.id, from: field.date }),
    removeHoliday: z.object({ date: field.date }),
    removePayRules: z.object({ from: field.date }),
  })
  .partial()
  .refine(
    (change) => Object.values(change).filter(Boolean).length === 1,
    because('one_change', 'Give exactly one change'),
  );

export type ProposedChange = z.input<typeof proposedChangeSchema>;

const figures = totalsSchema.pick({ overtimeMinutes: true, pay: true });

const comparison = z.object({
  from: field.date,
  to: field.date,
  /** The sum of the rows' differences, without those that are missing. */
  difference: field.money,
  /** Those whose overtime or pay moves, the largest move first. */
  rows: z.array(
    z.object({
      memberId: field.id,
      employee: z.string(),
      before: figures,
      after: figures,
      /** Null where the overtime would have no rate. */
      difference: field.money.nullable(),
    }),
  ),
  /** The same for the whole pay. */
  gross: z.object({
    difference: field.money,
    rows: z.array(
      z.object({
        memberId: field.id,
        employee: z.string(),
        before: field.money.nullable(),
        after: field.money.nullable(),
        difference: field.money.nullable(),
      }),
    ),
  }),
});

export type CostComparison = z.output<typeof comparison>;

const overlap = z.object({
  /** The first such day, and the last. */
  date: field.date,
  lastDate: field.date,
  people: z.int(),
  /** Of the first few. */
  names: z.array(z.string()),
  /** The nearest later date from which the same hours would overlap nobody's night. */
  clearFrom: field.date.nullable(),
});

export const costPreviewRoutes = defineRoutes({
  previewCost: {
    method: 'POST',
    path: '/cost-preview',
    summary: 'What a change of rate, schedule, holidays or rules would do to pay; nothing is saved',
    access: 'pay.manage',
    audit: { none: 'It changes nothing' },
    slow: true,
    body: proposedChangeSchema,
    reply: z.object({
      /** The unlocked days up to today that it reaches, if any. */
      unlocked: comparison.nullable(),
      /** For lasting terms that begin after last month: that month, had they held throughout. */
      lastMonth: comparison.nullable(),
      /** For new hours: the days that would start while the night before is still running. */
      overlap: overlap.nullable(),
    }),
    refusals: ['period_locked'],
  },
  previewUnlock: {
    method: 'GET',
    path: '/lock/unlock-preview',
    summary:
      'Whose figures would move, month by month, if the days after a date, or all days, were unlocked',
    access: 'payroll.lock',
    slow: true,
    query: z.object({ through: field.date.optional() }),
    reply: listOf(comparison),
  },
});
