import type { TimesheetDay } from '@attendance/contract';
import type { LocalDate } from '@attendance/domain/calendar';

/**
 * Newest first, after the day that a link named. A working day without a shift is listed from the
 * first shift on, so that a forgotten scan shows and the weeks before someone joined do not.
 */
export function listedDays(
  days: readonly TimesheetDay[],
  today: LocalDate,
  linkedDate: LocalDate | undefined,
): TimesheetDay[] {
  const firstWorked = days.find((day) => day.shifts.length > 0)?.date ?? today;

  function isListed({ date, shifts, scheduledMinutes, absence }: TimesheetDay): boolean {
    if (shifts.length > 0) return true;
    return scheduledMinutes > 0 && (absence ? date <= today : date > firstWorked && date < today);
  }

  return [
    ...days.filter((day) => day.date === linkedDate),
    ...days.filter((day) => day.date !== linkedDate && isListed(day)).reverse(),
  ];
}
