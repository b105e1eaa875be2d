import { STANDARD_POLICY, type PayPolicy, type PayRule, type RuleKind } from './rules';

const always = (kind: RuleKind, mult: string): PayRule => ({ kind, mult });
const after = (kind: RuleKind, hours: number, mult: string): PayRule => ({
  kind,
  mult,
  afterMinutes: hours * 60,
});
const policy = (...rules: PayRule[]): PayPolicy => ({ ...STANDARD_POLICY, rules });

/** Starting points for a manager to adjust. None is a claim of legal compliance. */
export const PRESETS = {
  standard: STANDARD_POLICY,
  weekends_on_rota: policy(
    always('holiday', '2'),
    always('day_off', '2'),
    always('beyond_schedule', '1.5'),
  ),
  turkiye: policy(
    always('holiday', '2'),
    always('day_off', '2'),
    after('daily', 11, '1.5'),
    after('weekly', 45, '1.5'),
  ),
  us_federal: policy(after('weekly', 40, '1.5')),
  california: policy(
    after('seventh_day', 8, '2'),
    after('seventh_day', 0, '1.5'),
    after('daily', 12, '2'),
    after('daily', 8, '1.5'),
    after('weekly', 40, '1.5'),
  ),
  british_columbia: {
    ...policy(after('daily', 12, '2'), after('daily', 8, '1.5'), after('weekly', 40, '1.5')),
    weekStart: 0,
  },
  ontario: policy(after('weekly', 44, '1.5')),
  france: policy(after('weekly', 43, '1.5'), after('weekly', 35, '1.25')),
} satisfies Record<string, PayPolicy>;

export type PresetName = keyof typeof PRESETS;

export const PRESET_NAMES = Object.keys(PRESETS) as PresetName[];

/** The preset with these kinds and thresholds in this order, whatever the multipliers. */
export function presetOf(rules: readonly PayRule[]): PresetName | undefined {
  const outline = (list: readonly PayRule[]): string =>
    list.map(({ kind, afterMinutes = 0 }) => `${kind} ${afterMinutes}`).join();
  return PRESET_NAMES.find((name) => outline(PRESETS[name].rules) === outline(rules));
}

/** Whether three multipliers say all there is to it: for weekdays, weekends and holidays. */
export function isPlainStandard({
  rules,
  overnight,
  graceMinutes,
  roundToMinutes,
}: PayPolicy): boolean {
  const multOf = (kind: RuleKind): string | undefined =>
    rules.find((rule) => rule.kind === kind)?.mult;
  const countsPlainly = overnight === 'split' && graceMinutes === 0 && roundToMinutes === 0;
  return countsPlainly && presetOf(rules) === 'standard' && multOf('weekend') === multOf('day_off');
}
