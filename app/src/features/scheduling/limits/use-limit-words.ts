import { hasPresetLimits, type LimitsPreset, type WorkLimits } from '@attendance/domain/limits';
import { presetOfPolicy } from '@attendance/domain/pay';
import { useFormat, useStrings } from '#i18n';
import { usePolicy } from '../../terms/dated-terms';
import { strings } from './strings';

export const LIMIT_NAMES = [
  'minRestMinutes',
  'maxDayMinutes',
  'maxWeekMinutes',
  'maxDaysInRow',
] as const;

/** "11 h rest · 6 days in a row", or nothing for no limits. */
export function useLimitsLine(): (limits: WorkLimits) => string {
  const { brief } = useStrings(strings);
  const format = useFormat();
  return (limits) =>
    LIMIT_NAMES.flatMap((name) => {
      const value = limits[name];
      if (!value) return [];
      return brief[name](name === 'maxDaysInRow' ? String(value) : format.duration(value));
    }).join(' · ');
}

/** The place whose pay rules the company has, if it has limits to propose. */
export function useProposedPlace(): LimitsPreset | undefined {
  const policy = usePolicy();
  const preset = policy && presetOfPolicy(policy);
  return hasPresetLimits(preset) ? preset : undefined;
}
