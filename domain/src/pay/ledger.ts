import type { CalendarDay } from './calendar-day';
import type { PayCalendar } from './pay-calendar';
import type { LockedDays, PayDay } from './pay-day';
import type { PayShift, PersonRecords } from './person-records';
import { Timetable } from './time/timetable';
import { workedTimeOf, type WorkedTime } from './time/worked-time';
import { Wages } from './wages';

/** One person's pay, while its days are worked out in order. */
export class Ledger<Shift extends PayShift = PayShift> {
  readonly timetable: Timetable;
  readonly wages: Wages;
  readonly time: WorkedTime<Shift>;
  /** The locked days and those worked out so far, each at its index in the calendar. */
  readonly days: (PayDay | undefined)[];

  constructor(
    readonly calendar: PayCalendar,
    readonly records: PersonRecords<Shift>,
    locked?: LockedDays,
  ) {
    this.timetable = new Timetable(calendar, records.blocksOn);
    this.wages = new Wages(records.rates, records.jobRates);
    this.time = workedTimeOf(this.timetable, records.shifts, locked);
    this.days = calendar.slots();
    for (const figures of locked?.days ?? []) {
      const day = calendar.dayOn(figures.date);
      if (day) this.days[day.index] = figures;
    }
  }

  /** A week whose rest day is locked gets no second one from a later change of hours. */
  isRestDay(day: CalendarDay): boolean {
    const { timetable, calendar, days } = this;
    if (!timetable.isRestDay(day)) return false;
    for (let index = day.index - day.daysIntoWeek; index < day.index; index++)
      if (days[index]?.isRestDay && !timetable.isRestDay(calendar.day(index))) return false;
    return true;
  }

  /** Whether the week's lines fall on it, if it is not locked. */
  settlesWeek({ endsWeek, date }: CalendarDay): boolean {
    if (endsWeek || !this.records.employment) return endsWeek;
    for (const { leftOn } of this.records.employment.spells) if (leftOn === date) return true;
    return false;
  }
}
