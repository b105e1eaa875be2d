import { addDays, type DateRange, type LocalDate } from '@attendance/domain/calendar';
import { createStore } from '#client';

export interface DaysOff extends DateRange {
  memberId: string;
}

/** Only its changes count, so nothing here outlives a sign-out. */
export const latestDaysOff = createStore<DaysOff | null>(null);

const DAYS_AFTER_LEAVING = 61;

/** The coming days on which a leaver may have had shifts. */
export function daysAfterLeaving(memberId: string, lastDay: LocalDate, today: LocalDate): DaysOff {
  const from = lastDay > today ? lastDay : today;
  return { memberId, from, to: addDays(from, DAYS_AFTER_LEAVING) };
}

/** Call it once leave, or a last day, is in force. If someone could take a shift that it uncovers, a sheet offers to open it. */
export function offerCover({ memberId, from, to }: DaysOff): void {
  latestDaysOff.set({ memberId, from, to });
}

/** Where everyone works the same hours nobody is ever free, and so nothing is offered. */
export function canBeCovered(shifts: readonly { freeCount: number }[]): boolean {
  return shifts.some(({ freeCount }) => freeCount > 0);
}
