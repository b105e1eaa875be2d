import { PRESET_NAMES, presetOf, PRESETS, type PresetName } from '@attendance/domain/pay';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Card, Select, type Option } from '#ui';
import { strings } from './strings';
import { readRule, toTypedRule, type PolicyForm } from './typed-policy';
import { useRuleSentence } from './use-rule-sentence';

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
    form.field('weekStart').onChange(PRESETS[name].weekStart);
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
