import * as z from 'zod';
import { because, field } from '../../fields';
import { defineRoutes } from '../../route';
import { cycleInput, dayInput } from '../../working-hours';
import { newHolidaysSchema } from '../terms/holidays';
import { newPayPolicySchema } from '../terms/pay-rules';
import { newRateSchema } from '../terms/rates';
import { proposedScheduleSchema } from '../scheduling/hours';
import { totalsSchema } from './timesheets';

const proposedChangeSchema = z
  .object({
    rate: newRateSchema.extend({ memberId: field.id }),
    schedule: proposedScheduleSchema,
    day: z.object({ memberId: field.id, date: field.date, blocks: dayInput.nullable() }),
    pattern: z.object({ id: field.id, days: cycleInput, from: field.date.optional() }),
    holidays: newHolidaysSchema,
    payRules: newPayPolicySchema,
    removeRate: z.object({ memberId: field.id, from: field.date }),
    removeSchedule: z.object({ memberId: field.id.optional(), from: field.date }),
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
});

export type CostComparison = z.output<typeof comparison>;

export const costPreviewRoutes = defineRoutes({
  previewCost: {
    method: 'POST',
    path: '/cost-preview',
    summary: 'What a change of rate, schedule, holidays or rules would do to pay; nothing is saved',
    access: 'pay.manage',
    slow: true,
    body: proposedChangeSchema,
    reply: z.object({
      /** The unlocked days up to today that it reaches, if any. */
      unlocked: comparison.nullable(),
      /** For lasting terms that begin after last month: that month, had they held throughout. */
      lastMonth: comparison.nullable(),
      /** For new hours: how many people's night before would still be running when they start. */
      overlap: z.object({ date: field.date, people: z.int() }).nullable(),
    }),
    refusals: ['period_locked'],
  },
});
