import type { Instant, LocalDate, OpenSpan } from '../calendar';
import {
  weeklyMinutesOf,
  calculatePay,
  type PayCalendar,
  type PayPolicy,
  type PayShift,
} from '../pay';
import type { BlocksOn } from '../schedules';
import type { ExpectedDay } from './expected-days';
import { workAsPlanned } from './planned-work';

interface WeekSoFar {
  blocksOn: BlocksOn;
  days: readonly ExpectedDay[];
  /** Oldest first. */
  shifts: readonly OpenSpan[];
}

interface Forecast {
  thresholdMinutes: number;
  minutesSoFar: number;
  minutesExpected: number;
  passesOn: LocalDate;
}

/** Lowest first. */
export function weeklyThresholdsOf({ rules }: PayPolicy): number[] {
  return rules
    .filter(({ kind }) => kind === 'weekly')
    .map(({ afterMinutes = 0 }) => afterMinutes)
    .sort((a, b) => a - b);
}

/**
 * The next weekly threshold that someone will pass by working the rest of the week as scheduled.
 * The pay rules themselves do the counting, so breaks and daily overtime come off as they will.
 */
export function forecastWeek(
  week: PayCalendar,
  thresholds: readonly number[],
  { blocksOn, days, shifts }: WeekSoFar,
  now: Instant,
): Forecast | null {
  const punched = shifts.map(({ startAt, endAt }) => ({
    id: '',
    startAt,
    endAt,
    needsReview: false,
  }));
  function runningTotals(planned: readonly PayShift[]): { date: LocalDate; minutes: number }[] {
    let minutes = 0;
    return calculatePay(week, { shifts: planned, blocksOn, rates: [] }).map((day) => {
      minutes += weeklyMinutesOf(day);
      return { date: day.date, minutes };
    });
  }

  const minutesSoFar = runningTotals(workAsPlanned(punched, [], now)).at(-1)?.minutes ?? 0;
  const thresholdMinutes = thresholds.find((threshold) => threshold >= minutesSoFar);
  if (thresholdMinutes === undefined) return null;

  const expected = runningTotals(workAsPlanned(punched, days, now));
  const passing = expected.find(({ minutes }) => minutes > thresholdMinutes);
  if (!passing) return null;
  const minutesExpected = (expected.at(-1) ?? passing).minutes;
  return { thresholdMinutes, minutesSoFar, minutesExpected, passesOn: passing.date };
}
