/** Null is no limit. */
export interface WorkLimits {
  minRestMinutes: number | null;
  maxDayMinutes: number | null;
  maxWeekMinutes: number | null;
  maxDaysInRow: number | null;
}

export const NO_LIMITS: WorkLimits = {
  minRestMinutes: null,
  maxDayMinutes: null,
  maxWeekMinutes: null,
  maxDaysInRow: null,
};

export function hasLimits(limits: WorkLimits): boolean {
  const { minRestMinutes, maxDayMinutes, maxWeekMinutes, maxDaysInRow } = limits;
  return Boolean(minRestMinutes ?? maxDayMinutes ?? maxWeekMinutes ?? maxDaysInRow);
}
