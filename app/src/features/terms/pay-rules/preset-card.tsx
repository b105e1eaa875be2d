import { paySettings } from '@attendance/contract';
import { PRESET_NAMES, presetOf, PRESETS, type PresetName } from '@attendance/domain/pay';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Card, Select, type Option } from '#ui';
import { strings } from './strings';
import { readRule, toTypedRule, type PolicyForm } from './typed-policy';
import { useRuleSentence } from './use-rule-sentence';

const PRESET_SETTINGS = [
  'weekStart',
  ...(Object.keys(paySettings) as (keyof typeof paySettings)[]),
] as const;

export function PresetCard({ form }: { form: PolicyForm }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const sentenceOf = useRuleSentence();
  const preset = presetOf(form.values.rules.map(readRule));

  const options: Option<PresetName | undefined>[] = PRESET_NAMES.map((name) => ({
    value: name,
    label: t.presets[name],
    hint: PRESETS[name].rules
      .map((rule) => `${sentenceOf(rule)}: ${format.decimal(rule.mult)}×`)
      .join('\n'),
  }));

  function choose(name: PresetName | undefined): void {
    if (!name) return;
    form.field('rules').onChange(PRESETS[name].rules.map((rule) => toTypedRule(format, rule)));
    for (const setting of PRESET_SETTINGS) form.field(setting).onChange(PRESETS[name][setting]);
    // A company that keeps its nights whole has its own reason to, whatever the preset.
    if (PRESETS[name].overnight === 'whole') form.field('overnight').onChange('whole');
  }

  return (
    <Card>
      <Select
        label={t.preset}
        hint={preset === 'turkiye' ? `${t.presetHint} ${t.turkiyeHint}` : t.presetHint}
        options={preset ? options : [{ value: undefined, label: t.ownRules }, ...options]}
        value={preset}
        onChange={choose}
      />
    </Card>
  );
}
