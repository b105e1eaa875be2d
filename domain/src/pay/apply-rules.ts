import { MINUTE, type Instant, type Span } from '../calendar';
import type { CalendarDay } from './pay-calendar';
import type { PayRule } from './rules';

/** What the rules ask of a day, beside the calendar. */
export interface DayContext {
  scheduledMinutes: number;
  /** What the week's earlier days added toward a weekly threshold. */
  weeklyMinutes: number;
  /** How many of the week's earlier days have work. */
  daysWorked: number;
}

interface Progress extends DayContext {
  at: Instant;
  workedMinutes: number;
}

/**
 * The minutes that each of the day's rules takes, in the rules' order. It steps from one threshold
 * to the next, since a rule that has begun to apply does so for the rest of the day.
 */
export function applyRules(
  day: CalendarDay,
  context: DayContext,
  worked: readonly Span[],
): number[] {
  const { rules } = day.policy;
  const { scheduledMinutes, weeklyMinutes, daysWorked } = context;
  const taken = rules.map(() => 0);
  const progress = { scheduledMinutes, weeklyMinutes, daysWorked, at: 0, workedMinutes: 0 };

  for (const { startAt, endAt } of worked) {
    progress.at = startAt;
    while (progress.at < endAt) {
      let step = (endAt - progress.at) / MINUTE;
      let taker = 0;
      for (const rule of rules) {
        const wait = minutesUntil(rule, day, progress);
        if (wait <= 0) break;
        step = Math.min(step, wait);
        taker++;
      }
      const rule = rules[taker];
      if (rule) taken[taker] = (taken[taker] ?? 0) + step;
      if (!rule || rule.kind === 'weekly') progress.weeklyMinutes += step;
      progress.workedMinutes += step;
      progress.at += step * MINUTE;
    }
  }
  return taken;
}

/** How much more work it takes, at the least, before the rule applies. */
function minutesUntil(
  { kind, afterMinutes = 0 }: PayRule,
  day: CalendarDay,
  { at, workedMinutes, scheduledMinutes, weeklyMinutes, daysWorked }: Progress,
): number {
  switch (kind) {
    case 'holiday':
      return (day.holidayStartsAt - at) / MINUTE;
    case 'weekend':
      return day.weekday === 0 || day.weekday === 6 ? 0 : Infinity;
    case 'day_off':
      return scheduledMinutes === 0 ? 0 : Infinity;
    case 'beyond_schedule':
      return scheduledMinutes > 0 ? scheduledMinutes - workedMinutes : Infinity;
    case 'daily':
      return afterMinutes - workedMinutes;
    case 'seventh_day':
      return daysWorked === 6 ? afterMinutes - workedMinutes : Infinity;
    case 'weekly':
      return afterMinutes - weeklyMinutes;
  }
}
