import { FIRST_POLICY, isPlainStandard, presetOf, type DatedPolicy } from '@attendance/domain/pay';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useFormat, useStrings } from '../../i18n';
import { FormProblem, useClient, useForm, useGo } from '../../runtime';
import { Button, Card, ListCard, ListRow, Screen, useToast } from '../../ui';
import { CostPreview } from '../cost-preview';
import { RemoveTerm, StartOfTerm, TermHistory } from '../dated-terms';
import { CountingCard } from './counting-card';
import { MultipliersCard } from './multipliers-card';
import { PresetCard } from './preset-card';
import { RulesCard } from './rules-card';
import { strings } from './strings';
import { toTypedPolicy, typedPolicy } from './typed-policy';

interface PayRulesFormProps {
  start: DatedPolicy;
  policies: DatedPolicy[];
  correcting: DatedPolicy | undefined;
}

export function PayRulesForm({ start, policies, correcting }: PayRulesFormProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const { api } = useClient();
  const go = useGo();
  const toast = useToast();
  const [showsAll, setShowsAll] = useState(!isPlainStandard(start));

  const form = useForm({
    schema: typedPolicy,
    defaults: toTypedPolicy(format, start),
    async save(body) {
      await api.call('setPayRules', { body });
      toast(t.saved);
      go.back();
    },
  });
  const { isDirty } = useFormState({ control: form.control });
  const payRules = isDirty ? typedPolicy.safeParse(form.values).data : undefined;

  function titleOf({ rules }: DatedPolicy): string {
    const preset = presetOf(rules);
    const multipliers = [...new Set(rules.map(({ mult }) => `${format.decimal(mult)}×`))].sort();
    return [preset ? t.presets[preset] : t.ownRules, ...multipliers].join(' · ');
  }

  return (
    <Screen
      title={t.title}
      footer={
        <>
          <CostPreview brief change={payRules && { payRules }} />
          <FormProblem form={form} />
          <Button label={t.save} busy={form.saving} onPress={form.submit} />
        </>
      }
    >
      {showsAll ? (
        <>
          <PresetCard form={form} />
          <RulesCard form={form} />
          <CountingCard form={form} />
        </>
      ) : (
        <>
          <MultipliersCard form={form} />
          <ListCard>
            <ListRow
              icon={SlidersHorizontal}
              title={t.moreRules}
              subtitle={t.moreRulesHint}
              onPress={() => setShowsAll(true)}
            />
          </ListCard>
        </>
      )}
      <Card>
        <StartOfTerm field={form.field('from')} terms={policies} correcting={correcting} />
      </Card>
      {!correcting && (
        <TermHistory
          terms={policies}
          titleOf={titleOf}
          onCorrect={({ from }) => go.to('CorrectPayRules', { from })}
        />
      )}
      {correcting && correcting.from !== FIRST_POLICY.from && (
        <RemoveTerm
          label={t.remove}
          consequence={t.removeBody}
          change={{ removePayRules: { from: correcting.from } }}
          remove={() => {
            form.reset();
            return api.call('removePayRules', { params: { from: correcting.from } });
          }}
        />
      )}
    </Screen>
  );
}
