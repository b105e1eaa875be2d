import { FIRST_POLICY, isPlainStandard, type DatedPolicy } from '@attendance/domain/pay';
import type { PaySetting } from '@attendance/domain/pay-examples';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { FormScreen, RemoveButton, useFinish, useForm, useGo, useParams, useWrite } from '#runtime';
import { Card, ListCard, ListRow, Notice } from '#ui';
import { CostPreview } from '../../payroll/cost-preview';
import { StartOfTerm, TermHistory, useSince, useTermEditing } from '../dated-terms';
import { BreaksCard } from './cards/breaks-card';
import { CountingCard } from './cards/counting-card';
import { MultipliersCard } from './cards/multipliers-card';
import { PremiumsCard } from './cards/premiums-card';
import { RulesCard } from './cards/rules-card';
import { TimeOffCard } from './cards/time-off-card';
import { readSoFar, toTypedPolicy } from './policy-text';
import { PresetCard } from './presets/preset-card';
import { PresetOffer } from './presets/preset-offer';
import { usePolicyTitle } from './presets/use-policy-title';
import { strings } from './strings';
import { typedPolicy } from './typed-policy';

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
  const [open, setOpen] = useState<PaySetting | null>(null);
  const titleOf = usePolicyTitle();
  const isAboutNights = useParams<'PayRules'>()[0].nights === 'whole';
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

  const editor = { form, soFar: readSoFar(form.values), open, setOpen };

  const keepNightsWhole = useEffectEvent(() => form.field('overnight').onChange('whole'));
  useEffect(() => {
    if (isAboutNights) keepNightsWhole();
  }, [isAboutNights]);

  return (
    <FormScreen
      title={t.title}
      form={form}
      submitLabel={t.save}
      preview={
        showsAll && form.isEdited && !edited ? (
          <Notice tone="neutral" title={t.incomplete} body={t.incompleteBody} />
        ) : (
          <CostPreview brief change={payRules && { payRules }} />
        )
      }
    >
      {isAboutNights ? (
        <CountingCard form={form} />
      ) : showsAll ? (
        <>
          {!correcting && <PresetOffer />}

          <PresetCard editor={editor} stored={start} />
          <RulesCard editor={editor} />
          <PremiumsCard editor={editor} />
          <BreaksCard editor={editor} />
          <TimeOffCard editor={editor} />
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
