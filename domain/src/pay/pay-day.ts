import type { Instant, LocalDate, LocalTime } from '../calendar';
import type { Amount } from '../money';
import type { Block } from '../schedules';
import type { PayLine } from './pay-line';
import type { PayLeave, PayShift } from './person-records';

export interface Holiday {
  date: LocalDate;
  name: string;
  /** Null for a whole day. */
  startsAt: LocalTime | null;
}

/** A break with no cause is a block's. */
export const BREAK_CAUSES = ['paid', 'minimum'] as const;

/** Why the worked time differs from the punches. `minutes` is negative where it took time away. */
export type TimeAdjustment =
  | { kind: 'break'; minutes: number; cause?: (typeof BREAK_CAUSES)[number] }
  | {
      kind: 'grace' | 'rounding';
      minutes: number;
      edge: 'start' | 'end';
      punchedAt: Instant;
      countedAt: Instant;
    };

export interface LeaveTaken extends Pick<PayLeave, 'code' | 'name' | 'pay'> {
  minutes: number;
  /** To the nearest half. */
  days: number;
  isWholeDay: boolean;
}

/** The first meal that a duty needed and did not have in time. Minutes are those of the duty. */
export interface MissedMeal {
  /** 1 for the first. */
  meal: number;
  byMinutes: number;
  /** Null if it was never taken. */
  takenAfterMinutes: number | null;
  dutyMinutes: number;
}

export interface PayDay<Shift = PayShift> {
  date: LocalDate;
  /** Those that start on this date. */
  blocks: readonly Block[];
  holiday: Holiday | null;
  scheduledMinutes: number;
  /** Those of its blocks, less their breaks and what a holiday frees. */
  dueMinutes: number;
  workedMinutes: number;
  ordinaryMinutes: number;
  overtimeMinutes: number;
  /** Null on a salary too. */
  hourlyRate: Amount | null;
  lines: PayLine[];
  adjustments: readonly TimeAdjustment[];
  /** A shift that is split at midnight is listed on each of its days. */
  shifts: readonly Shift[];
  /** A shift that runs over several days is counted on the first of them in the range. */
  shiftsToReview: number;
  /** Where nights are kept whole, a shift that starts after midnight but before this is this day's. */
  nightEndsAt: Instant | null;
  leave: LeaveTaken | null;
  /** Waived or not. */
  missedMeal: MissedMeal | null;
  isRestDay: boolean;
  onPayroll: boolean;
  /** The week's lines fall on it. */
  settlesWeek: boolean;
}

/** Figures that are final. Later days build on them rather than work them out again. */
export interface LockedDays<Shift = PayShift> {
  through: LocalDate;
  /** A locked date that is not here had no work and no line. */
  days: readonly PayDay<Shift>[];
}

/** What a day adds toward a weekly threshold: its minutes that no other kind of rule took. */
export function weeklyMinutesOf({ lines }: Pick<PayDay, 'lines'>): number {
  let minutes = 0;
  for (const { item, workedMinutes } of lines)
    if (!item.rule || item.rule.kind === 'weekly') minutes += workedMinutes;
  return minutes;
}

/** To the nearest half of the day's blocks, less their breaks. With no blocks, any leave is a day. */
export function leaveDaysOf(minutes: number, blockMinutes: number): number {
  return minutes > 0 ? Math.round((2 * minutes) / (blockMinutes || minutes)) / 2 : 0;
}
