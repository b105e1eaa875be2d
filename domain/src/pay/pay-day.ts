import type { Instant, LocalDate, LocalTime } from '../calendar';
import type { Amount } from '../money';
import type { Block } from '../schedules';
import type { PayRule } from './rules';
import type { Totals } from './totals';

/** All that pay needs to know of a shift. An open one is listed on its day and earns nothing. */
export interface PayShift {
  id: string;
  startAt: Instant;
  endAt: Instant | null;
  needsReview: boolean;
}

export interface Holiday {
  date: LocalDate;
  name: string;
  /** Null for a whole day. */
  startsAt: LocalTime | null;
}

/** One day's minutes under one rule. */
export interface PayLine {
  rule: PayRule;
  minutes: number;
  /** Null where the day has no rate. */
  amount: Amount | null;
}

/** Why the worked time differs from the punches. `minutes` is negative where it took time away. */
export type Adjustment =
  | { kind: 'break'; minutes: number }
  | {
      kind: 'grace' | 'rounding';
      minutes: number;
      edge: 'start' | 'end';
      punchedAt: Instant;
      countedAt: Instant;
    };

export interface PayDay<Shift = PayShift> extends Totals {
  date: LocalDate;
  /** Those that start on this date. */
  blocks: readonly Block[];
  holiday: Holiday | null;
  scheduledMinutes: number;
  ordinaryMinutes: number;
  hourlyRate: Amount | null;
  lines: PayLine[];
  adjustments: Adjustment[];
  /** A shift that is split at midnight is listed on each of its days. */
  shifts: Shift[];
  /** Where nights are kept whole, a shift that starts after midnight but before this is this day's. */
  nightEndsAt: Instant | null;
}

/** What a day adds toward a weekly threshold: its minutes that no other kind of rule took. */
export function weeklyMinutesOf(day: Pick<PayDay, 'ordinaryMinutes' | 'lines'>): number {
  return day.lines.reduce(
    (sum, { rule, minutes }) => (rule.kind === 'weekly' ? sum + minutes : sum),
    day.ordinaryMinutes,
  );
}
