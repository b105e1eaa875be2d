import { presetOfPolicy, type PayPolicy } from '@attendance/domain/pay';
import { useFormat, useStrings } from '#i18n';
import { presetStrings } from './preset-strings';

/** "California · 1.5× · 2×" */
export function usePolicyTitle(): (policy: PayPolicy) => string {
  const t = useStrings(presetStrings);
  const { decimal } = useFormat();
  return (policy) => {
    const preset = presetOfPolicy(policy);
    const multipliers = [...new Set(policy.rules.map(({ mult }) => `${decimal(mult)}×`))].sort();
    return [
      preset ? t.names[preset] : t.ownRules,
      ...multipliers,
      ...policy.premiums.map(({ name }) => name),
    ].join(' · ');
  };
}
