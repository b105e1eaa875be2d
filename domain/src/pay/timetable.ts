import type { Span } from '../calendar';
import type { BlocksOn } from '../schedules';
import { planOfDay, type DayBlock, type DayPlan } from './day-plan';
import type { CalendarDay, PayCalendar } from './pay-calendar';

/** When one person was meant to work. */
export class Timetable {
  private readonly plans: (DayPlan | undefined)[] = [];

  constructor(
    readonly calendar: PayCalendar,
    private readonly blocksOn: BlocksOn,
  ) {}

  planOf(day: CalendarDay): DayPlan {
    const { wallClock } = this.calendar;
    return (this.plans[day.index] ??= planOfDay(wallClock, day, this.blocksOn(day.date)));
  }

  scheduledMinutesOn(day: CalendarDay): number {
    return this.planOf(day).minutes + this.planOf(this.calendar.day(day.index - 1)).minutesNextDay;
  }

  /** The blocks of the span's days and of the day on either side, earliest first. */
  blocksAround({ startAt, endAt }: Span): DayBlock[] {
    const blocks: DayBlock[] = [];
    const last = this.calendar.dayAt(endAt).index + 1;
    for (let index = this.calendar.dayAt(startAt).index - 1; index <= last; index++) {
      for (const block of this.planOf(this.calendar.day(index)).placed) blocks.push(block);
    }
    return blocks;
  }
}
