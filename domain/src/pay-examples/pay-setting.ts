import { STANDARD_POLICY, type PayPolicy } from '../pay';

/** One thing in a policy that a sentence can say: an entry of one of its lists, or a single value. */
export type PaySetting =
  | { key: 'rules' | 'premiums' | 'minimumBreaks' | 'meals'; index: number }
  | { key: (typeof SINGLE_SETTINGS)[number]; index?: undefined };

const SINGLE_SETTINGS = [
  'averageRate',
  'paidBreakMinutes',
  'deductScheduledBreaks',
  'paidHolidays',
  'restDayMinutes',
  'partMonth',
  'overnight',
] as const;

/** Each entry of its lists, and each value that is not the standard one. */
export function settingsInUse(policy: PayPolicy): PaySetting[] {
  return [
    ...(['rules', 'premiums', 'minimumBreaks', 'meals'] as const).flatMap((key) =>
      policy[key].map((_, index) => ({ key, index })),
    ),
    ...SINGLE_SETTINGS.filter((key) => policy[key] !== STANDARD_POLICY[key]).map((key) => ({
      key,
    })),
  ];
}
