import { STANDARD_POLICY, type PayPolicy, type PayRule, type RuleKind } from './rules';

const always = (kind: RuleKind, mult: string): PayRule => ({ kind, mult });
const after = (kind: RuleKind, hours: number, mult: string): PayRule => ({
  kind,
  mult,
  afterMinutes: hours * 60,
});
const policy = (...rules: PayRule[]): PayPolicy => ({ ...STANDARD_POLICY, rules });

const TURKISH_DAY_MINUTES = 450;
const US_SETTINGS = { averageRate: true, paidBreakMinutes: 20, deductScheduledBreaks: false };

/** Starting points for a manager to adjust. None is a claim of legal compliance. */
export const PRESETS = {
  standard: STANDARD_POLICY,
  weekends_on_rota: policy(
    always('holiday', '2'),
    always('day_off', '2'),
    always('beyond_schedule', '1.5'),
  ),
  turkiye: {
    ...policy(
      { ...always('rest_day', '1.5'), dayMinutes: TURKISH_DAY_MINUTES },
      always('rest_day', '1.5'),
      { ...always('holiday', '1'), dayMinutes: TURKISH_DAY_MINUTES },
      always('holiday', '1.5'),
      after('daily', 11, '1.5'),
      { ...after('weekly', 45, '1.5'), roundUpMinutes: 30 },
    ),
    overnight: 'whole',
    partMonth: 'thirtieths',
    paidHolidays: true,
    restDayMinutes: TURKISH_DAY_MINUTES,
    minimumBreaks: [{ afterMinutes: TURKISH_DAY_MINUTES, minutes: 60 }],
  },
  us_federal: { ...policy(after('weekly', 40, '1.5')), ...US_SETTINGS },
  california: {
    ...policy(
      after('seventh_day', 8, '2'),
      after('seventh_day', 0, '1.5'),
      after('daily', 12, '2'),
      after('daily', 8, '1.5'),
      after('weekly', 40, '1.5'),
    ),
    ...US_SETTINGS,
    meals: [
      { overMinutes: 300, byMinutes: 300 },
      { overMinutes: 600, byMinutes: 600 },
    ],
  },
  germany: {
    ...policy(),
    overnight: 'whole',
    paidHolidays: true,
    premiums: [
      { name: 'Night', percent: '25', start: '23:00', end: '06:00' },
      { name: 'Holiday', percent: '125', holiday: true, group: 'day' },
      { name: 'Sunday', percent: '50', weekdays: [0], group: 'day' },
    ],
    minimumBreaks: [
      { afterMinutes: 360, minutes: 30 },
      { afterMinutes: 540, minutes: 45 },
    ],
  },
  british_columbia: {
    ...policy(after('daily', 12, '2'), after('daily', 8, '1.5'), after('weekly', 40, '1.5')),
    weekStart: 0,
  },
  ontario: policy(after('weekly', 44, '1.5')),
  france: policy(after('weekly', 43, '1.5'), after('weekly', 35, '1.25')),
} satisfies Record<string, PayPolicy>;

export type PresetName = keyof typeof PRESETS;

export const PRESET_NAMES = Object.keys(PRESETS) as PresetName[];

/** The `monthlyHours` to propose for a salary, where a preset's country has one usual figure. */
export const PRESET_MONTHLY_HOURS: Partial<Record<PresetName, string>> = { turkiye: '225' };

/** The preset with these kinds and thresholds in this order, whatever the multipliers. */
export function presetOf(rules: readonly PayRule[]): PresetName | undefined {
  return PRESET_NAMES.find((name) => outlineOf(PRESETS[name].rules) === outlineOf(rules));
}

/** The same for a whole policy. Having no rules is not enough to be the preset that has only premiums. */
export function presetOfPolicy({ rules, premiums }: PayPolicy): PresetName | undefined {
  return rules.length + premiums.length > 0 ? presetOf(rules) : undefined;
}

/** Whether three multipliers say all there is to it: for weekdays, weekends and holidays. */
export function isPlainStandard(candidate: PayPolicy): boolean {
  const { rules } = candidate;
  const multOf = (kind: RuleKind): string | undefined =>
    rules.find((rule) => rule.kind === kind)?.mult;
  const countsPlainly = (Object.keys(STANDARD_POLICY) as (keyof PayPolicy)[]).every(
    (setting) =>
      setting === 'rules' ||
      setting === 'weekStart' ||
      JSON.stringify(candidate[setting]) === JSON.stringify(STANDARD_POLICY[setting]),
  );
  const hasConditions = rules.some(({ weekdays, dayMinutes }) => weekdays ?? dayMinutes);
  return (
    countsPlainly &&
    !hasConditions &&
    presetOf(rules) === 'standard' &&
    multOf('weekend') === multOf('day_off')
  );
}

export function monthlyHoursUnder({ rules }: PayPolicy): string | null {
  const preset = presetOf(rules);
  return (preset && PRESET_MONTHLY_HOURS[preset]) ?? null;
}

/** Grace and rounding are the company's own choices. So are its nights and its week, where the preset makes none. */
export function withPreset(
  { graceMinutes, roundToMinutes, overnight, weekStart }: PayPolicy,
  name: PresetName,
): PayPolicy {
  return {
    ...PRESETS[name],
    graceMinutes,
    roundToMinutes,
    ...(overnight === 'whole' && { overnight }),
    ...(PRESETS[name].weekStart === STANDARD_POLICY.weekStart && { weekStart }),
  };
}

const TURKISH_OVERTIME_ONLY = [
  always('holiday', '2'),
  always('day_off', '2'),
  after('daily', 11, '1.5'),
  after('weekly', 45, '1.5'),
];

/** The preset to offer a company that has a place's overtime rules, and none of the rest of its pay. */
export function fullerPresetFor({
  rules,
  averageRate,
  paidBreakMinutes,
  meals,
}: PayPolicy): PresetName | undefined {
  if (outlineOf(rules) === outlineOf(TURKISH_OVERTIME_ONLY)) return 'turkiye';
  const preset = presetOf(rules);
  const hasMore = averageRate || paidBreakMinutes > 0 || meals.length > 0;
  return preset && PRESETS[preset].averageRate && !hasMore ? preset : undefined;
}

function outlineOf(rules: readonly PayRule[]): string {
  return rules.map(({ kind, afterMinutes = 0 }) => `${kind} ${afterMinutes}`).join();
}
