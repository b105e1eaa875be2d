import type { Reply } from '@attendance/contract';
import { THE_START, type LocalDate } from '@attendance/domain/calendar';
import {
  policyOn,
  PRESET_NAMES,
  withPreset,
  type DatedPolicy,
  type PayPolicy,
  type PresetName,
} from '@attendance/domain/pay';
import { settingsInUse } from '@attendance/domain/pay-examples';
import { useState, type ReactNode } from 'react';
import * as z from 'zod';
import { useStrings } from '#i18n';
import {
  FormScreen,
  MissingScreen,
  typed,
  useGo,
  useForm,
  useParams,
  useQuery,
  useWrite,
} from '#runtime';
import { Card, Heading, Notice, Text, useToast } from '#ui';
import { CostPreview } from '../../../payroll/cost-preview';
import { StartOfTerm, useIsLocked, useSince, useTermEditing } from '../../dated-terms';
import { SentenceCard, SentenceRow } from '../sentences/sentence-row';
import { SettingExample } from '../sentences/setting-example';
import { useSettingSentence } from '../sentences/use-setting-sentence';
import { strings } from '../strings';
import { presetStrings } from './preset-strings';
import { usePolicyTitle } from './use-policy-title';

const schema = z.object({ from: typed.date });

export default function PresetScreen(): ReactNode {
  const t = useStrings(presetStrings);
  const [params] = useParams<'PayPreset'>();
  const name = PRESET_NAMES.find((known) => known === params.name);
  const query = useQuery('listPayRules');
  const setup = useQuery('getSetup');
  if (!query.data || !setup.data || !name)
    return <MissingScreen title={t.preset} query={query.data ? setup : query} />;
  return <PresetForm key={name} name={name} history={query.data} hasRates={setup.data.hasRates} />;
}

interface PresetFormProps {
  name: PresetName;
  history: Reply<'listPayRules'>;
  hasRates: boolean;
}

function PresetForm({
  name,
  history: { items: policies, revision },
  hasRates,
}: PresetFormProps): ReactNode {
  const t = useStrings(presetStrings);
  const { saved } = useStrings(strings);
  const write = useWrite();
  const go = useGo();
  const toast = useToast();
  const since = useSince();
  const sentenceOf = useSettingSentence();
  const titleOf = usePolicyTitle();
  const [open, setOpen] = useState<string | null>(null);
  // Until anyone has a wage there is no pay to keep, and shifts entered for earlier days need the rules too.
  const isUntouched = !useIsLocked()(THE_START) && !hasRates && policies.length === 1;
  const editing = useTermEditing({ terms: policies, correcting: undefined });
  const presetFrom = (from: LocalDate): DatedPolicy => ({
    ...withPreset(policyOn(policies, from), name),
    from: isUntouched ? THE_START : from,
  });
  const form = useForm({
    schema: schema.transform(({ from }) => presetFrom(from)),
    defaults: { from: editing.opensOn },
    record: { revision, lines: policies.map((policy) => `${titleOf(policy)} · ${since(policy)}`) },
    guarded: false,
    async save(body, seen) {
      await write('setPayRules', { body, revision: seen });
      toast(saved);
      // Not back to the list: Setup has what the preset proposes next.
      go.toSection('Setup');
    },
  });

  const payRules = form.read();
  const preset = payRules ?? presetFrom(editing.opensOn);
  const sentencesOf = (policy: PayPolicy): string[] =>
    settingsInUse(policy).map((setting) => sentenceOf(policy, setting));
  const kept = sentencesOf(preset);
  const dropped = sentencesOf(policyOn(policies, preset.from)).filter(
    (sentence) => !kept.includes(sentence),
  );

  return (
    <FormScreen
      title={t.names[name]}
      eyebrow={t.preset}
      form={form}
      submitLabel={t.use}
      preview={hasRates && <CostPreview brief change={payRules && { payRules }} />}
    >
      <Notice tone="neutral" title={t.hint} body={t.leavesOut(t.omissions[name])} />
      <SentenceCard title={t.rules} hint={t.rulesHint}>
        {settingsInUse(preset).map((setting) => {
          const sentence = sentenceOf(preset, setting);
          return (
            <SentenceRow
              key={sentence}
              sentence={sentence}
              isOpen={sentence === open}
              onToggle={() => setOpen(sentence === open ? null : sentence)}
            >
              <SettingExample policy={preset} setting={setting} />
            </SentenceRow>
          );
        })}
      </SentenceCard>
      {dropped.length > 0 && (
        <Card gap={4}>
          <Heading>{t.dropped}</Heading>
          {[...new Set(dropped)].map((sentence) => (
            <Text key={sentence} color="muted">
              {sentence}
            </Text>
          ))}
        </Card>
      )}
      {!isUntouched && (
        <Card>
          <StartOfTerm field={form.field('from')} editing={editing} />
        </Card>
      )}
    </FormScreen>
  );
}
