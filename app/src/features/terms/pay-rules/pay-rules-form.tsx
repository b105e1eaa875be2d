import { FIRST_POLICY, isPlainStandard, presetOf, type DatedPolicy } from '@attendance/domain/pay';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { FormScreen, RemoveButton, useFinish, useForm, useGo, useWrite } from '#runtime';
import { Card, ListCard, ListRow } from '#ui';
import { CostPreview } from '../../payroll/cost-preview';
import { StartOfTerm, TermHistory, useSince, useTermEditing } from '../dated-terms';
import { CountingCard } from './counting-card';
import { MultipliersCard } from './multipliers-card';
import { PresetCard } from './preset-card';
import { RulesCard } from './rules-card';
import { strings } from './strings';
import { toTypedPolicy, typedPolicy } from './typed-policy';

interface PayRulesFormProps {
  start: DatedPolicy;
  policies: DatedPolicy[];
  revision: number;
  correcting: DatedPolicy | undefined;
}

export function PayRulesForm({
  start,
  policies,
  revision,
  correcting,
}: PayRulesFormProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const write = useWrite();
  const go = useGo();
  const finish = useFinish();
  const since = useSince();
  const editing = useTermEditing({ terms: policies, correcting });
  const [showsAll, setShowsAll] = useState(false);
  if (!showsAll && !isPlainStandard(start)) setShowsAll(true);

  const form = useForm({
    schema: typedPolicy,
    defaults: toTypedPolicy(format, { ...start, from: editing.opensOn }),
    record: { revision, lines: policies.map((policy) => `${titleOf(policy)} · ${since(policy)}`) },
    async save(policy, seen) {
      const body = { ...policy, ...editing.datesOf(policy.from) };
      await write('setPayRules', { body, revision: seen });
      finish(t.saved);
    },
  });
  const edited = form.isEdited ? form.read() : undefined;
  const payRules = edited && { ...edited, ...editing.datesOf(edited.from) };

  function titleOf({ rules }: DatedPolicy): string {
    const preset = presetOf(rules);
    const multipliers = [...new Set(rules.map(({ mult }) => `${format.decimal(mult)}×`))].sort();
    return [preset ? t.presets[preset] : t.ownRules, ...multipliers].join(' · ');
  }

  return (
    <FormScreen
      title={t.title}
      form={form}
      submitLabel={t.save}
      preview={<CostPreview brief change={payRules && { payRules }} />}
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
        <StartOfTerm field={form.field('from')} editing={editing} />
      </Card>
      {!correcting && (
        <TermHistory
          editing={editing}
          titleOf={titleOf}
          onCorrect={({ from }) => go.to('CorrectPayRules', { from })}
        />
      )}
      {correcting && editing.isWhollyOpen && correcting.from !== FIRST_POLICY.from && (
        <RemoveButton
          label={t.remove}
          consequence={t.removeBody}
          preview={<CostPreview change={{ removePayRules: { from: correcting.from } }} />}
          form={form}
          remove={() => write('removePayRules', { params: { from: correcting.from }, revision })}
        />
      )}
    </FormScreen>
  );
}
