import {
  addDays,
  type Instant,
  type LocalDate,
  type LocalTime,
  type Month,
  type WallClock,
} from '@attendance/domain/calendar';
import { writeTime, type HourCycle } from '@attendance/domain/typed';
import type { Region } from '../client';

export interface DateFormat {
  hourCycle: HourCycle;
  /** "17:00" or "5:00 PM" */
  timeOfDay(time: LocalTime): string;
  /** "09:00–17:00" or "9 AM–5:30 PM" */
  timeSpan(start: LocalTime, end: LocalTime): string;
  /** "09:00" on the company's clock. */
  time(instant: Instant | string): string;
  /** "17 Mar, 09:00" on the company's clock. */
  dateTime(instant: Instant | string): string;
  /** "17 Mar 2026, 09:00", for what may be years old */
  fullDateTime(instant: Instant | string): string;
  /** "17 Mar 2026" */
  date(date: LocalDate): string;
  /** "17 Mar" */
  dayOfMonth(date: LocalDate): string;
  /** "Tue 17" */
  day(date: LocalDate): string;
  /** "Tuesday 17 March" */
  longDay(date: LocalDate): string;
  /** "March 2026" */
  month(month: Month): string;
  /** "March" */
  monthName(month: Month): string;
  /** 0 is Sunday. */
  weekday(weekday: number, length?: 'long' | 'short'): string;
}

const A_SUNDAY = '2023-01-01';

export function createDateFormat(
  { dateLocale, hourCycle }: Region,
  wallClock: WallClock,
): DateFormat {
  // Dates are local already, so Intl is asked only for words and never about a zone.
  function writer(options: Intl.DateTimeFormatOptions): (date: string) => string {
    let intl: Intl.DateTimeFormat | undefined;
    return (date) =>
      (intl ??= new Intl.DateTimeFormat(dateLocale, { ...options, timeZone: 'UTC' })).format(
        Date.parse(date),
      );
  }

  const dayOfMonth = writer({ day: 'numeric', month: 'short' });
  const weekdays = { long: writer({ weekday: 'long' }), short: writer({ weekday: 'short' }) };
  const timeOfDay = (time: LocalTime): string => writeTime(time, hourCycle);
  const time = (instant: Instant | string): string =>
    timeOfDay(wallClock.timeAt(new Date(instant).getTime()));
  const fullDate = writer({ day: 'numeric', month: 'short', year: 'numeric' });
  const withTime =
    (writeDate: (date: LocalDate) => string) =>
    (instant: Instant | string): string =>
      `${writeDate(wallClock.dateAt(new Date(instant).getTime()))}, ${time(instant)}`;

  return {
    hourCycle,
    timeOfDay,
    timeSpan: (...ends) =>
      ends
        .map(timeOfDay)
        .join('–')
        .replace(/:00(?=\s)/g, ''),
    time,
    dateTime: withTime(dayOfMonth),
    fullDateTime: withTime(fullDate),
    date: fullDate,
    dayOfMonth,
    day: (date) => `${weekdays.short(date)} ${Number(date.slice(8))}`,
    longDay: writer({ weekday: 'long', day: 'numeric', month: 'long' }),
    month: writer({ month: 'long', year: 'numeric' }),
    monthName: writer({ month: 'long' }),
    weekday: (weekday, length = 'long') => weekdays[length](addDays(A_SUNDAY, weekday)),
  };
}
