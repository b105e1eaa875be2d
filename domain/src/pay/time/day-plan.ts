import { MINUTE, MINUTES_PER_DAY, toMinuteOfDay, type WallClock } from '../../calendar';
import { placeBlock, type Block, type PlacedBlock } from '../../schedules';
import type { CalendarDay } from '../calendar-day';
import type { Holiday } from '../pay-day';
import { appended } from './appended';

export interface DayBlock extends Omit<PlacedBlock, 'date'> {
  day: CalendarDay;
}

/** A day's blocks, laid on the calendar. Its minutes are those of the wall clock, less breaks. */
export interface DayPlan {
  blocks: readonly Block[];
  placed: readonly DayBlock[];
  minutes: number;
  /** Those of them that count as the next day's scheduled minutes. */
  minutesNextDay: number;
  /** Those of them that a holiday frees. */
  freedMinutes: number;
}

/** In minutes from the midnight before its start. With no break, that is empty and at the start. */
export interface BlockReadings {
  start: number;
  breakStart: number;
  breakEnd: number;
  end: number;
}

const DAY_OFF: DayPlan = { blocks: [], placed: [], minutes: 0, minutesNextDay: 0, freedMinutes: 0 };

export function readingsOf(block: Block): BlockReadings {
  const start = toMinuteOfDay(block.start);
  return {
    start,
    breakStart: nextShowing(start, block.breakStart),
    breakEnd: nextShowing(start, block.breakEnd),
    end: nextShowing(start, block.end),
  };
}

/** The reading from which a day's blocks need not be worked. */
export function freedFrom(holiday: Holiday | null): number {
  return holiday ? toMinuteOfDay(holiday.startsAt ?? '00:00') : Infinity;
}

export function dueMinutesOf(blocks: readonly Block[], holiday: Holiday | null): number {
  let minutes = 0;
  for (const readings of blocks.map(readingsOf))
    minutes += minutesFrom(0, readings) - minutesFrom(freedFrom(holiday), readings);
  return minutes;
}

export function planOfDay(
  wallClock: WallClock,
  day: CalendarDay,
  blocks: readonly Block[],
): DayPlan {
  if (blocks.length === 0) return DAY_OFF;
  const plan = { blocks, placed: DAY_OFF.placed, minutes: 0, minutesNextDay: 0, freedMinutes: 0 };
  for (const block of blocks) {
    const readings = readingsOf(block);
    plan.minutes += minutesFrom(0, readings);
    if (day.policy.overnight === 'split')
      plan.minutesNextDay += minutesFrom(MINUTES_PER_DAY, readings);
    if (day.holiday) plan.freedMinutes += minutesFrom(freedFrom(day.holiday), readings);
    const placed = day.isSteady
      ? placeOnSteadyDay(day, readings)
      : placeOnAnyDay(wallClock, day, block);
    plan.placed = appended(plan.placed, placed);
  }
  return plan;
}

function placeOnAnyDay(wallClock: WallClock, day: CalendarDay, block: Block): DayBlock {
  const { startAt, endAt, unpaidBreak } = placeBlock(wallClock, day.date, block);
  return { startAt, endAt, unpaidBreak, day };
}

function placeOnSteadyDay(
  day: CalendarDay,
  { start, breakStart, breakEnd, end }: BlockReadings,
): DayBlock {
  const midnight = day.startAt;
  const unpaidBreak =
    breakEnd > breakStart
      ? { startAt: midnight + breakStart * MINUTE, endAt: midnight + breakEnd * MINUTE }
      : null;
  return { startAt: midnight + start * MINUTE, endAt: midnight + end * MINUTE, unpaidBreak, day };
}

function nextShowing(start: number, time?: string): number {
  const minute = time ? toMinuteOfDay(time) : start;
  return minute < start ? minute + MINUTES_PER_DAY : minute;
}

function minutesFrom(reading: number, { start, breakStart, breakEnd, end }: BlockReadings): number {
  const beforeBreak = breakStart - Math.max(reading, start);
  const afterBreak = end - Math.max(reading, breakEnd);
  return Math.max(0, beforeBreak) + Math.max(0, afterBreak);
}
