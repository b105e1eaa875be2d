import {
  PRESET_NAMES,
  presetOfPolicy,
  withPreset,
  type PayPolicy,
  type PresetName,
} from '@attendance/domain/pay';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Card, Select, type Option } from '#ui';
import type { PolicyEditor } from '../cards/setting-row';
import { toTypedPolicy } from '../policy-text';
import type { TypedPolicy } from '../typed-policy';
import { presetStrings } from './preset-strings';

export function PresetCard({
  editor: { form, soFar, setOpen },
  stored,
}: {
  editor: PolicyEditor;
  stored: PayPolicy;
}): ReactNode {
  const t = useStrings(presetStrings);
  const format = useFormat();
  const preset = presetOfPolicy(soFar);
  const options: Option<PresetName | undefined>[] = PRESET_NAMES.map((name) => ({
    value: name,
    label: t.names[name],
    hint: t.summaries[name],
  }));

  function choose(name: PresetName | undefined): void {
    if (!name) return;
    const { overnight, weekStart } = stored;
    const policy = withPreset({ ...soFar, overnight, weekStart }, name);
    const values = toTypedPolicy(format, { ...policy, from: form.values.from });
    for (const key of Object.keys(values) as (keyof TypedPolicy)[])
      form.field(key).onChange(values[key]);
    setOpen(null);
  }

  return (
    <Card>
      <Select
        label={t.preset}
        hint={preset ? `${t.hint} ${t.leavesOut(t.omissions[preset])}` : t.hint}
        options={preset ? options : [{ value: undefined, label: t.ownRules }, ...options]}
        value={preset}
        onChange={choose}
      />
    </Card>
  );
}
