import { fullerPresetFor, PRESET_NAMES, presetOfPolicy } from '@attendance/domain/pay';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useGo } from '#runtime';
import { ListCard, ListRow, Pill, Screen } from '#ui';
import { usePolicy } from '../../dated-terms';
import { presetStrings } from './preset-strings';

export default function PresetsScreen(): ReactNode {
  const t = useStrings(presetStrings);
  const go = useGo();
  const policy = usePolicy();
  const current = policy && !fullerPresetFor(policy) && presetOfPolicy(policy);
  return (
    <Screen title={t.title}>
      <ListCard>
        {PRESET_NAMES.map((name) => (
          <ListRow
            key={name}
            title={t.names[name]}
            subtitle={t.summaries[name]}
            trailing={name === current && <Pill label={t.inUse} />}
            onPress={() => go.to('PayPreset', { name })}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
