import {
  addDays,
  weekOf,
  type Instant,
  type LocalDate,
  type WallClock,
} from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';

export interface DemoCalendar {
  timeZone: string;
  wallClock: WallClock;
  now: Instant;
  firstDay: LocalDate;
  today: LocalDate;
  holiday: LocalDate;
}

export function demoCalendar(timeZone: string, now: Instant): DemoCalendar {
  const wallClock = wallClockOf(timeZone);
  const today = wallClock.dateAt(now);
  const holiday = weekOf(addDays(today, -21), 1).from;
  return { timeZone, wallClock, now, firstDay: addDays(today, -60), today, holiday };
}
