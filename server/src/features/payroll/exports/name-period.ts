import { periodOf } from '@attendance/contract';
import type { DateRange } from '@attendance/domain/calendar';

/** "2026-03" for a whole month, however it was asked for; otherwise the first and last dates. */
export function namePeriod(range: DateRange, between: string = '_'): string {
  return periodOf(range).month ?? range.from + between + range.to;
}
