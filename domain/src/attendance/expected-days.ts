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
import {
  placeBlock,
  type AbsenceKind,
  type Block,
  type PlacedBlock,
  type Schedules,
} from '../schedules';

export interface ExpectedDay {
  span: Span;
  graceMinutes: number;
  absence: AbsenceKind | null;
  /** The day's blocks, less whatever a holiday takes. */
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
      const result =
        placed.get(blocks) ??
        blocks
          .map((block) => placeBlock(wallClock, date, block))
          .map((block) => ({ ...block, endAt: Math.min(block.endAt, freeFrom) }))
          .filter(({ startAt, endAt }) => startAt < endAt);
      placed.set(blocks, result);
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
      const absence = schedules.absenceOf(memberId, date);
      return {
        span,
        graceMinutes,
        absence,
        blocks,
        due: absence ? [] : blocks.filter((block) => isEmployedThrough(block, span)),
      };
    });
  };
}
