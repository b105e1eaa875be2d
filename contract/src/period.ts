import { daysBetween, rangeOfMonth, type DateRange } from '@attendance/domain/calendar';
import * as z from 'zod';
import { because, field } from './fields';

export const MAX_PERIOD_DAYS = 400;

/** `month`, or `from` and `to`. Add fields with `safeExtend`, and read it with `rangeOf`. */
export const periodQuery = z
  .object({ month: field.month.optional(), from: field.date.optional(), to: field.date.optional() })
  .refine(
    ({ month, from, to }) => (month ? !from && !to : Boolean(from && to)),
    because('period_required', 'Give either month, or both from and to', ['month']),
  )
  .refine(
    ({ from, to }) => !from || !to || from <= to,
    because('end_before_start', 'The last day is before the first', ['to']),
  )
  .refine(
    ({ from, to }) => !from || !to || daysBetween(from, to) < MAX_PERIOD_DAYS,
    because('period_too_long', `A period has at most ${MAX_PERIOD_DAYS} days`, ['to']),
  );

export type Period = z.output<typeof periodQuery>;

export function rangeOf({ month, from, to }: Period): DateRange {
  if (month) return rangeOfMonth(month);
  if (from && to) return { from, to };
  throw new Error('A period needs a month, or a first and a last day');
}
