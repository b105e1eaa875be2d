import type { LocalDate } from '../calendar';
import type { Schedules } from './schedules';
import { isUnavailableFor, type Unavailability } from './unavailability';

export const BREACH_KINDS = ['short_rest', 'long_day', 'long_week', 'days_in_row'] as const;
export const WARNING_KINDS = [...BREACH_KINDS, 'leave', 'unavailable'] as const;

export type BreachKind = (typeof BREACH_KINDS)[number];
export type WarningKind = (typeof WARNING_KINDS)[number];

/** Something to think twice about. It blocks nothing. */
export interface DayWarning {
  kind: WarningKind;
  date: LocalDate;
  /** For a limit: the minutes of rest or of work, or the days in a row. */
  value?: number;
  limit?: number;
}

interface WarnedDays {
  dates: readonly LocalDate[];
  today: LocalDate;
  unpublished: readonly { date: LocalDate }[];
}

/**
 * A day of leave whose hours are being changed, or hours that an undecided request would take. Approved
 * leave keeps the hours that its days had: they say what it counts and pays, so taking them away is news too.
 */
export function leaveWarningsOf(
  schedules: Schedules,
  memberId: string,
  { dates, today, unpublished }: WarnedDays,
): DayWarning[] {
  const blocksOn = schedules.blocksOf(memberId);
  return dates.flatMap((date) => {
    const leave = schedules.leaveOf(memberId, date);
    if (!leave) return [];
    const isNews =
      (!leave.isApproved && date >= today && blocksOn(date).length > 0) ||
      unpublished.some((day) => day.date === date);
    return isNews ? { kind: 'leave', date } : [];
  });
}

/** For days still to come, on which they are not off anyway. */
export function unavailabilityWarningsOf(
  schedules: Schedules,
  memberId: string,
  { dates, today }: Pick<WarnedDays, 'dates' | 'today'>,
  entries: readonly Unavailability[] | undefined,
): DayWarning[] {
  if (!entries) return [];
  const blocksOn = schedules.blocksOf(memberId);
  return dates
    .filter(
      (date) =>
        date >= today &&
        !schedules.absenceOf(memberId, date) &&
        blocksOn(date).some((block) => isUnavailableFor(entries, date, block)),
    )
    .map((date) => ({ kind: 'unavailable', date }));
}
