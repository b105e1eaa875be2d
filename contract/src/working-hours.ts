import {
  BLOCK_FAULTS,
  faultsOfCycle,
  type Cycle,
  type CycleFault,
} from '@attendance/domain/schedules';
import * as z from 'zod';
import { field } from './fields';

export const MAX_BLOCKS_PER_DAY = 8;
export const MAX_PATTERN_DAYS = 366;
export const MAX_MEMBERS_AT_ONCE = 10_000;

export const memberIdsInput = z.array(field.id).min(1).max(MAX_MEMBERS_AT_ONCE);

export const blockSchema = z.object({
  start: field.time,
  end: field.time,
  breakStart: field.time.optional(),
  breakEnd: field.time.optional(),
});

export const MAX_BLOCK_NOTE_LENGTH = 200;

/** A block of one date, which alone can say where, as what and why. */
export const rotaBlockSchema = blockSchema.extend({
  zoneId: field.id.optional(),
  jobId: field.id.optional(),
  note: field.line(MAX_BLOCK_NOTE_LENGTH).optional(),
  worksHoliday: z
    .boolean()
    .optional()
    .describe('It is to be worked, though a holiday would free it'),
});

export const weekdayBlockSchema = z.object({ weekday: field.weekday, ...blockSchema.shape });

export const patternBlockSchema = rotaBlockSchema.omit({ zoneId: true, jobId: true, note: true });

const blocksOfDay = z.array(patternBlockSchema).max(MAX_BLOCKS_PER_DAY, { abort: true });

function refuseFaults(
  context: z.RefinementCtx,
  cycle: Cycle,
  pathOf: (fault: CycleFault) => number[],
): void {
  for (const fault of faultsOfCycle(cycle)) {
    context.addIssue({
      code: 'custom',
      message: BLOCK_FAULTS[fault.reason],
      params: { reason: fault.reason },
      path: [...pathOf(fault), fault.field],
    });
  }
}

/** One day's blocks; none is a day off. */
export const dayInput = z
  .array(rotaBlockSchema)
  .max(MAX_BLOCKS_PER_DAY, { abort: true })
  .superRefine((blocks, context) => refuseFaults(context, [blocks, []], ({ index }) => [index]));

/** A weekday may come several times, and one left out is off. */
export const weekInput = z
  .array(weekdayBlockSchema)
  .max(7 * MAX_BLOCKS_PER_DAY, { abort: true })
  .superRefine((blocks, context) => {
    const week = Array.from({ length: 7 }, (_, day) =>
      blocks.map((block, place) => ({ ...block, place })).filter(({ weekday }) => weekday === day),
    );
    refuseFaults(context, week, ({ day, index }) => [week[day]?.[index]?.place ?? 0]);
  });

/** The blocks of each day of a pattern, in order. */
export const cycleInput = z
  .array(blocksOfDay)
  .min(1)
  .max(MAX_PATTERN_DAYS, { abort: true })
  .superRefine((cycle, context) => refuseFaults(context, cycle, ({ day, index }) => [day, index]));

/** A day that would begin before the night before it ends then begins when it does, instead of a refusal. */
export const trimOverlaps = z.boolean().optional();
export const trimOverlapsInQuery = z.union([z.boolean(), z.stringbool()]).optional();
