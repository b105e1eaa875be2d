import {
  addDays,
  datesIn,
  type DateRange,
  type LocalDate,
  type LocalTime,
  type OpenSpan,
  type Span,
  type WallClock,
} from '../calendar';
import type { LeaveKind } from '../leave';
import { leaveDaysOf } from '../pay';
import {
  placeBlock,
  scheduledMinutesOf,
  type AbsenceKind,
  type Block,
  type PlacedBlock,
  type Schedules,
} from '../schedules';

export interface ExpectedDay {
  span: Span;
  graceMinutes: number;
  /** Null where they are due for some of the day. */
  absence: AbsenceKind | null;
  /** For all of the day or a part, to the nearest half. */
  leave: { kind: LeaveKind; days: number } | null;
  /** Those of a part of the day's leave, which may be taken at either end. */
  excusedMinutes: number;
  /** The day's blocks, less whatever a holiday frees. */
  blocks: readonly PlacedBlock[];
  /** Those that the person must turn up for: none on leave, before joining or after leaving. */
  due: readonly PlacedBlock[];
}

interface Expectations {
  wallClock: WallClock;
  schedules: Schedules;
  holidays: readonly { date: LocalDate; startsAt?: LocalTime | null }[];
  graceMinutesOn: (date: LocalDate) => number;
}

/** Past this, people have hours of their own, and keeping them only costs time and memory. */
const MOST_SHARED = 200;

export type ExpectedDaysOf = (memberId: string, employments: readonly OpenSpan[]) => ExpectedDay[];

/** What is expected of anyone on each day of a range. People with the same blocks share the work. */
export function expectedDaysIn(range: DateRange, expectations: Expectations): ExpectedDaysOf {
  const { wallClock, schedules, holidays, graceMinutesOn } = expectations;
  const holidayStarts = new Map(
    holidays.map(({ date, startsAt }) => [date, wallClock.instantOf(date, startsAt ?? '00:00')]),
  );

  const calendar = datesIn(range).map((date) => {
    const freeFrom = holidayStarts.get(date) ?? holidayStarts.get(addDays(date, 1)) ?? Infinity;
    const placed = new Map<readonly Block[], PlacedBlock[]>();
    const place = (blocks: readonly Block[]): PlacedBlock[] => {
      const known = placed.get(blocks);
      if (known) return known;
      const result: PlacedBlock[] = [];
      for (const block of blocks) {
        const one = placeBlock(wallClock, date, block);
        if (!block.worksHoliday) one.endAt = Math.min(one.endAt, freeFrom);
        if (one.startAt < one.endAt) result.push(one);
      }
      if (placed.size < MOST_SHARED) placed.set(blocks, result);
      return result;
    };
    const span = wallClock.spanOf({ from: date, to: date });
    return { date, span, graceMinutes: graceMinutesOn(date), place };
  });

  return (memberId, employments) => {
    const blocksOn = schedules.blocksOf(memberId);
    // Someone who is employed to the end of a day is due for all of its night.
    const isEmployedThrough = (block: Span, day: Span): boolean =>
      employments.some(
        ({ startAt, endAt }) =>
          startAt <= block.startAt && (block.endAt <= (endAt ?? Infinity) || endAt === day.endAt),
      );
    return calendar.map(({ date, span, graceMinutes, place }) => {
      const blocks = place(blocksOn(date));
      const leave = schedules.timeOffOf(memberId, date);
      const absence = leave ? schedules.absenceOf(memberId, date) : null;
      const excusedMinutes = absence ? 0 : (leave?.minutes ?? 0);
      const days = excusedMinutes
        ? leaveDaysOf(excusedMinutes, scheduledMinutesOf(blocksOn(date)))
        : 1;
      return {
        span,
        graceMinutes,
        absence,
        leave: leave ? { kind: leave.type.kind, days } : null,
        excusedMinutes,
        blocks,
        due: absence ? [] : blocks.filter((block) => isEmployedThrough(block, span)),
      };
    });
  };
}
