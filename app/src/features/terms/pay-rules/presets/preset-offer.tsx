import { LATEST_DATE } from '@attendance/domain/calendar';
import { fullerPresetFor } from '@attendance/domain/pay';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useGo } from '#runtime';
import { Notice } from '#ui';
import { usePolicy } from '../../dated-terms';
import { presetStrings } from './preset-strings';

/** For a company that has a place's overtime rules and none of the rest, nor has it planned. */
export function PresetOffer(): ReactNode {
  const t = useStrings(presetStrings);
  const go = useGo();
  const policy = usePolicy(LATEST_DATE);
  const name = policy && fullerPresetFor(policy);
  if (!name) return null;
  return (
    <Notice
      tone="primary"
      title={t.offer(t.names[name])}
      body={t.offerBody}
      onPress={() => go.to('PayPreset', { name })}
    />
  );
}
