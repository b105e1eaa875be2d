import {
  addDays,
  datesIn,
  DAY,
  weekdayOf,
  weekOf,
  type DateRange,
  type Instant,
  type LocalDate,
  type Span,
  type WallClock,
} from '../calendar';
import { MAX_SHIFT_LENGTH } from '../shifts';
import type { Holiday } from './pay-day';
import { countsWeeks, policyOn, type DatedPolicy, type PayPolicy } from './rules';

export interface CompanyTerms {
  wallClock: WallClock;
  policies: readonly DatedPolicy[];
  holidays: readonly Holiday[];
}

export interface CalendarDay extends Span {
  date: LocalDate;
  /** Its place in the calendar. */
  index: number;
  weekday: number;
  /** 0 on the first day of its policy's week. */
  daysIntoWeek: number;
  policy: PayPolicy;
  holiday: Holiday | null;
  /** Infinite, one way or the other, unless it is a half day. */
  holidayStartsAt: Instant;
}

/** The longest shift, a night block beside it, and the day beside the range that both may touch. */
const MARGIN_DAYS = MAX_SHIFT_LENGTH / DAY + 3;

/** All that a company's people have in common over a range, worked out once. */
export class PayCalendar {
  readonly wallClock: WallClock;
  /** The range, and before it the days that its weekly rules count. */
  readonly countedDays: readonly CalendarDay[];
  /** Only shifts with a part inside it bear on the range. */
  readonly shiftSpan: Span;
  /** Only these dates' blocks and locked figures bear on the range. */
  readonly reach: DateRange;
  private readonly days: readonly CalendarDay[];

  constructor(
    terms: CompanyTerms,
    readonly range: DateRange,
  ) {
    const from = firstCountedDate(terms.policies, range);
    const { to } = range;
    this.wallClock = terms.wallClock;
    this.shiftSpan = this.wallClock.spanOf({ from: addDays(from, -1), to: addDays(to, 1) });
    this.reach = { from: addDays(from, -MARGIN_DAYS), to: addDays(to, MARGIN_DAYS) };
    this.days = datesIn(this.reach).map((date, index) => calendarDay(terms, date, index));
    this.countedDays = this.days.slice(MARGIN_DAYS, -MARGIN_DAYS);
  }

  day(index: number): CalendarDay {
    const day = this.days[index];
    if (!day) throw new RangeError('A shift reaches beyond the pay calendar');
    return day;
  }

  dayAt(instant: Instant): CalendarDay {
    let day = this.day(Math.floor((instant - this.day(0).startAt) / DAY));
    while (instant < day.startAt) day = this.day(day.index - 1);
    while (instant >= day.endAt) day = this.day(day.index + 1);
    return day;
  }
}

/** Where the week's start was changed, one week's first days may lie inside an earlier week. */
function firstCountedDate(policies: readonly DatedPolicy[], { from, to }: DateRange): LocalDate {
  let first = from;
  for (let date = to; date >= first; date = addDays(date, -1)) {
    const policy = policyOn(policies, date);
    if (!countsWeeks(policy)) continue;
    const week = weekOf(date, policy.weekStart);
    if (week.from < first) first = week.from;
  }
  return first;
}

function calendarDay(terms: CompanyTerms, date: LocalDate, index: number): CalendarDay {
  const { wallClock, policies, holidays } = terms;
  const { startAt, endAt } = wallClock.spanOf({ from: date, to: date });
  const weekday = weekdayOf(date);
  const policy = policyOn(policies, date);
  const holiday = holidays.find((candidate) => candidate.date === date) ?? null;
  const wholeDayStart = holiday ? -Infinity : Infinity;
  return {
    date,
    index,
    startAt,
    endAt,
    weekday,
    daysIntoWeek: (weekday - policy.weekStart + 7) % 7,
    policy,
    holiday,
    holidayStartsAt: holiday?.startsAt
      ? wallClock.instantOf(date, holiday.startsAt)
      : wholeDayStart,
  };
}
