import {
  addDays,
  datedIn,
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

/** Nearly always all of them, which then need no second list. */
const thoseThat = (blocks: PlacedBlock[], test: (block: PlacedBlock) => boolean): PlacedBlock[] =>
  blocks.every(test) ? blocks : blocks.filter(test);

export type ExpectedDaysOf = (memberId: string, employments: readonly OpenSpan[]) => ExpectedDay[];

/** What is expected of anyone on each day of a range. */
export function expectedDaysIn(range: DateRange, expectations: Expectations): ExpectedDaysOf {
  const { wallClock, schedules, holidays, graceMinutesOn } = expectations;
  const holidayStarts = new Map(
    datedIn({ ...range, to: addDays(range.to, 1) }, holidays).map(({ date, startsAt }) => [
      date,
      wallClock.instantOf(date, startsAt ?? '00:00'),
    ]),
  );

  const calendar = datesIn(range).map((date) => {
    const freeFrom = holidayStarts.get(date) ?? holidayStarts.get(addDays(date, 1)) ?? Infinity;
    const place = (blocks: readonly Block[]): PlacedBlock[] => {
      const whole = blocks.map((block) => placeBlock(wallClock, date, block));
      for (const one of whole) if (!one.worksHoliday) one.endAt = Math.min(one.endAt, freeFrom);
      return thoseThat(whole, ({ startAt, endAt }) => startAt < endAt);
    };
    const span = wallClock.spanOf({ from: date, to: date });
    return { date, span, graceMinutes: graceMinutesOn(date), place };
  });

  return (memberId, employments) => {
    const blocksOn = schedules.blocksOf(memberId);
    const leaveOn = schedules.leaveFinderOf(memberId);
    // Someone who is employed to the end of a day is due for all of its night.
    const isEmployedThrough = (block: Span, day: Span): boolean =>
      employments.some(
        ({ startAt, endAt }) =>
          startAt <= block.startAt && (block.endAt <= (endAt ?? Infinity) || endAt === day.endAt),
      );
    return calendar.map(({ date, span, graceMinutes, place }) => {
      const blocks = place(blocksOn(date));
      const leave = leaveOn(date) && schedules.timeOffOf(memberId, date);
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
        due: absence ? [] : thoseThat(blocks, (block) => isEmployedThrough(block, span)),
      };
    });
  };
}
