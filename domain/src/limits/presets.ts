import type { PresetName } from '../pay';
import { NO_LIMITS, type WorkLimits } from './work-limits';

const HOURS = 60;

/** The general rule for adults in each place, to start from. None is a claim of legal compliance. */
export const PRESET_LIMITS = {
  turkiye: { ...NO_LIMITS, minRestMinutes: 11 * HOURS, maxDayMinutes: 11 * HOURS, maxDaysInRow: 6 },
  california: { ...NO_LIMITS, maxDaysInRow: 6 },
  germany: {
    minRestMinutes: 11 * HOURS,
    maxDayMinutes: 10 * HOURS,
    maxWeekMinutes: 48 * HOURS,
    maxDaysInRow: 6,
  },
  british_columbia: { ...NO_LIMITS, minRestMinutes: 8 * HOURS, maxDaysInRow: 6 },
  ontario: {
    minRestMinutes: 8 * HOURS,
    maxDayMinutes: 13 * HOURS,
    maxWeekMinutes: 48 * HOURS,
    maxDaysInRow: 6,
  },
  france: {
    minRestMinutes: 11 * HOURS,
    maxDayMinutes: 10 * HOURS,
    maxWeekMinutes: 48 * HOURS,
    maxDaysInRow: 6,
  },
} satisfies Partial<Record<PresetName, WorkLimits>>;

export type LimitsPreset = keyof typeof PRESET_LIMITS;

export function hasPresetLimits(name: PresetName | undefined): name is LimitsPreset {
  return name !== undefined && name in PRESET_LIMITS;
}
