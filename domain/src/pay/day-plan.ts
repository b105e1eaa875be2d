import { MINUTES_PER_DAY, toMinuteOfDay, type WallClock } from '../calendar';
import {
  minutesInto,
  placeBlock,
  scheduledMinutesOf,
  type Block,
  type PlacedBlock,
} from '../schedules';
import type { CalendarDay } from './pay-calendar';

export interface DayBlock extends PlacedBlock {
  day: CalendarDay;
}

/** A day's blocks, laid on the calendar. */
export interface DayPlan {
  blocks: readonly Block[];
  placed: DayBlock[];
  /** Scheduled minutes that count on the day itself, and on the next. */
  minutes: number;
  minutesNextDay: number;
}

/** Bounds the memory of a long report where everyone has hours of their own. */
const MAX_SHARED_PLANS_A_DAY = 500;

const sharedPlans = new WeakMap<CalendarDay, Map<readonly Block[], DayPlan>>();

/** Worked out once for all who have these blocks on this day. */
export function planOfDay(
  wallClock: WallClock,
  day: CalendarDay,
  blocks: readonly Block[],
): DayPlan {
  let plans = sharedPlans.get(day);
  if (!plans) sharedPlans.set(day, (plans = new Map()));
  let plan = plans.get(blocks);
  if (!plan) {
    const minutesNextDay = day.policy.overnight === 'split' ? minutesPastMidnight(blocks) : 0;
    plan = {
      blocks,
      placed: blocks.map((block) => ({ ...placeBlock(wallClock, day.date, block), day })),
      minutes: scheduledMinutesOf(blocks) - minutesNextDay,
      minutesNextDay,
    };
    if (plans.size < MAX_SHARED_PLANS_A_DAY) plans.set(blocks, plan);
  }
  return plan;
}

function minutesPastMidnight(blocks: readonly Block[]): number {
  let minutes = 0;
  for (const block of blocks) {
    const { start, end, breakStart = start, breakEnd = start } = block;
    const midnight = MINUTES_PER_DAY - toMinuteOfDay(start);
    const past = (time: string): number => Math.max(0, minutesInto(block, time) - midnight);
    minutes += past(end) - (past(breakEnd) - past(breakStart));
  }
  return minutes;
}
