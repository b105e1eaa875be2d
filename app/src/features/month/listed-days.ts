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
 * Newest first, after the day that a link named. A working day without a shift is listed from the
 * first shift on, so that a forgotten scan shows and the weeks before someone joined do not.
 */
export function listedDays(
  days: readonly ListedDay[],
  today: LocalDate,
  linkedDate: LocalDate | undefined,
): ListedDay[] {
  const firstWorked = days.find((day) => day.shifts.length > 0)?.date ?? today;

  function isListed({ date, shifts, voidedShifts, scheduledMinutes, absence }: ListedDay): boolean {
    if (shifts.length + voidedShifts.length > 0) return true;
    return scheduledMinutes > 0 && (absence ? date <= today : date > firstWorked && date < today);
  }

  return [
    ...days.filter((day) => day.date === linkedDate),
    ...days.filter((day) => day.date !== linkedDate && isListed(day)).reverse(),
  ];
}
