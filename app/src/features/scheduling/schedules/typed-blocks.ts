import { dayInput, rotaBlockSchema } from '@attendance/contract';
import { fromMinuteOfDay, toMinuteOfDay } from '@attendance/domain/calendar';
import { earliestFirst, minutesInto, type Block } from '@attendance/domain/schedules';
import * as z from 'zod';
import { typed } from '#runtime';

export const USUAL_BLOCK: Block = { start: '09:00', end: '17:00' };

const LUNCH = { breakStart: '12:00', breakEnd: '13:00' };

const typedHours = z.object({ start: typed.time, end: typed.time });

/** A day's blocks as people type them. */
export const typedBlocks = z
  .array(
    rotaBlockSchema.extend({
      ...typedHours.shape,
      breakStart: typed.time.optional(),
      breakEnd: typed.time.optional(),
      note: z
        .string()
        .trim()
        .transform((note) => note || undefined)
        .optional(),
    }),
  )
  .pipe(dayInput)
  .transform(earliestFirst);

/** Lunch where the hours hold it, and otherwise half an hour near their middle. */
export function likelyBreak(typedBlock: Block): Pick<Block, 'breakStart' | 'breakEnd'> {
  const block = typedHours.safeParse(typedBlock).data;
  if (!block || (block.start < LUNCH.breakStart && block.end > '15:00')) return LUNCH;
  const middle = toMinuteOfDay(block.start) + Math.floor(minutesInto(block, block.end) / 60) * 30;
  return { breakStart: fromMinuteOfDay(middle), breakEnd: fromMinuteOfDay(middle + 30) };
}

export function endsNextDay(typedBlock: Block): boolean {
  const block = typedHours.safeParse(typedBlock).data;
  return block !== undefined && block.end < block.start;
}
