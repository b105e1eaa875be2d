import { MINUTE } from '../../calendar';
import type { MissedMeal } from '../pay-day';
import type { MealRule } from '../rules';
import type { Duty } from './duties';

/** A shorter gap is no meal, and the duty's time runs on through it. */
export const MEAL_MINUTES = 30;

interface DutyTime {
  dutyMinutes: number;
  /** How far into the duty each meal began. */
  takenAfter: number[];
}

/** Judged on the times as punched, so that no rounding makes a short meal long enough. */
export function timeInDuty(duty: Duty): DutyTime {
  const takenAfter: number[] = [];
  let dutyMinutes = 0;
  let lastPunchedOut: number | undefined;
  for (const { punchedIn, punchedOut } of duty) {
    if (punchedOut === punchedIn) continue;
    const gap = (punchedIn - (lastPunchedOut ?? punchedIn)) / MINUTE;
    if (gap >= MEAL_MINUTES) takenAfter.push(dutyMinutes);
    else dutyMinutes += gap;
    dutyMinutes += (punchedOut - punchedIn) / MINUTE;
    lastPunchedOut = punchedOut;
  }
  return { dutyMinutes, takenAfter };
}

export function missedMealOf(duty: Duty, meals: readonly MealRule[]): MissedMeal | null {
  const { dutyMinutes, takenAfter } = timeInDuty(duty);
  let meal = 0;
  for (const { overMinutes, byMinutes } of meals) {
    const takenAfterMinutes = takenAfter.at(meal++) ?? null;
    if (dutyMinutes > overMinutes && (takenAfterMinutes ?? Infinity) > byMinutes)
      return { meal, byMinutes, takenAfterMinutes, dutyMinutes };
  }
  return null;
}
