import { monthOf, rangeOfMonth, type DateRange } from '@attendance/domain/calendar';

/** "2026-03" for a whole month, however it was asked for; otherwise the first and last dates. */
export function namePeriod({ from, to }: DateRange, between: string = '_'): string {
  const month = monthOf(from);
  const whole = rangeOfMonth(month);
  return whole.from === from && whole.to === to ? month : from + between + to;
}
