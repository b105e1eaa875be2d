import type { Shift, TimesheetDay } from '@attendance/contract';
import type { LocalDate, WallClock } from '@attendance/domain/calendar';

export interface ListedDay extends TimesheetDay {
  /** They count for nothing, and are shown so that their history can be read. */
  voidedShifts: Shift[];
}

export function withVoidedShifts(
  days: readonly TimesheetDay[],
  voided: readonly Shift[],
  wallClock: WallClock,
): ListedDay[] {
  return days.map((day) => ({
    ...day,
    voidedShifts: voided.filter(
      ({ startAt }) => wallClock.dateAt(Date.parse(startAt)) === day.date,
    ),
  }));
}

/**
 * Newest first, after the day that a link named. In a period with any shift, an employee's working
 * days without one are listed too, so that a forgotten scan shows.
 */
export function listedDays(
  days: readonly ListedDay[],
  today: LocalDate,
  linkedDate: LocalDate | undefined,
): ListedDay[] {
  const hasWorked = days.some((day) => day.shifts.length > 0);

  function isListed(day: ListedDay): boolean {
    if (day.shifts.length + day.voidedShifts.length + day.lines.length > 0) return true;
    if (day.scheduledMinutes === 0 && !day.leave?.minutes) return false;
    return day.absence ? day.date <= today : hasWorked && day.employed && day.date < today;
  }

  return [
    ...days.filter((day) => day.date === linkedDate),
    ...days.filter((day) => day.date !== linkedDate && isListed(day)).reverse(),
  ];
}
