import type { Instant, Span } from '../../calendar';
import type { BlocksOn } from '../../schedules';
import type { CalendarDay } from '../calendar-day';
import type { PayCalendar } from '../pay-calendar';
import { planOfDay, type DayBlock, type DayPlan } from './day-plan';

/** With blocks on fewer days than this, a week has no rest day. */
const FULL_WEEK_DAYS = 5;

/** When one person was meant to work. */
export class Timetable {
  private readonly plans: (DayPlan | undefined)[];

  constructor(
    readonly calendar: PayCalendar,
    private readonly blocksOn: BlocksOn,
  ) {
    this.plans = calendar.slots();
  }

  planOf(day: CalendarDay): DayPlan {
    const { wallClock } = this.calendar;
    return (this.plans[day.index] ??= planOfDay(wallClock, day, this.blocksOn(day.date)));
  }

  planAt(index: number): DayPlan {
    return this.plans[index] ?? this.planOf(this.calendar.day(index));
  }

  scheduledMinutesOn(day: CalendarDay): number {
    const { minutes, minutesNextDay } = this.planOf(day);
    return minutes - minutesNextDay + this.planAt(day.index - 1).minutesNextDay;
  }

  dueMinutesOn(day: CalendarDay): number {
    const { minutes, freedMinutes } = this.planOf(day);
    return minutes - freedMinutes;
  }

  /** The last day on which no block starts, in a full week. */
  isRestDay(day: CalendarDay): boolean {
    if (this.planOf(day).blocks.length > 0) return false;
    const first = day.index - day.daysIntoWeek;
    let workingDays = 0;
    for (let index = first + 6; index >= first; index--) {
      if (this.planAt(index).blocks.length > 0) workingDays++;
      else if (index > day.index) return false;
    }
    return workingDays >= FULL_WEEK_DAYS;
  }

  /** The blocks of the span's days and of the day on either side, earliest first. */
  blocksAround({ startAt, endAt }: Span): DayBlock[] {
    const blocks: DayBlock[] = [];
    const last = this.calendar.dayAt(endAt).index + 1;
    for (let index = this.calendar.dayAt(startAt).index - 1; index <= last; index++) {
      for (const block of this.planAt(index).placed) blocks.push(block);
    }
    return blocks;
  }

  /** Those that share some time with the span, earliest first. */
  blocksDuring(startAt: Instant, endAt: Instant): readonly DayBlock[] {
    let blocks = NO_BLOCKS;
    const last = this.calendar.dayAt(endAt).index;
    for (let index = this.calendar.dayAt(startAt).index - 1; index <= last; index++) {
      const { placed } = this.planAt(index);
      for (const block of placed) {
        if (Math.min(endAt, block.endAt) <= Math.max(startAt, block.startAt)) continue;
        // Nearly every shift is in its day's one block, and then needs no list of its own.
        blocks = blocks.length === 0 && placed.length === 1 ? placed : [...blocks, block];
      }
    }
    return blocks;
  }
}

const NO_BLOCKS: readonly DayBlock[] = [];
