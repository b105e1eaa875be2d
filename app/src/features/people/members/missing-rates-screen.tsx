import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import * as z from 'zod';
import { commonStrings, useStrings } from '#i18n';
import {
  FormProblem,
  Pending,
  useFirstMembers,
  useForm,
  useGo,
  useMatchingMembers,
  useMembership,
  useWrite,
} from '#runtime';
import { Button, Column, EmptyState, ListRow, ListScreen, Text, TextField, useToast } from '#ui';
import { memberFields } from './member-fields';
import { strings } from './strings';

const ratesByMember = z.record(z.string(), memberFields.shape.hourlyRate);

export default function MissingRatesScreen(): ReactNode {
  const t = { ...useStrings(commonStrings), ...useStrings(strings) };
  const write = useWrite();
  const { currency } = useMembership().company;
  const go = useGo();
  const toast = useToast();
  const query = useFirstMembers();
  const { items: unrated, more, isBehind } = useMatchingMembers(query, { show: 'without_rate' });
  const inputs = useRef(new Map<string, TextInput | null>());
  const [progress, setProgress] = useState('');

  const form = useForm({
    schema: ratesByMember,
    defaults: {},
    async save(typed) {
      const rates = unrated.flatMap(({ id, ratesRevision: revision }) =>
        typed[id] ? { id, revision, hourlyRate: typed[id] } : [],
      );
      for (const [index, { id, revision, hourlyRate }] of rates.entries()) {
        setProgress(t.savingRates(index + 1, rates.length));
        await write('setRate', { params: { id }, body: { hourlyRate }, revision });
      }
      if (rates.length > 0) toast(t.saved);
      go.back();
    },
  });
  // The row at fault may be scrolled far out of view.
  const faulty = unrated.find(({ id }) => id in form.values && form.field(id).error);
  const problem = faulty ? `${faulty.displayName}: ${form.field(faulty.id).error}` : form.problem;

  function focusAfter(id: string): void {
    const next = unrated[unrated.findIndex((member) => member.id === id) + 1];
    if (next) inputs.current.get(next.id)?.focus();
    else void form.submit();
  }

  const footer = (
    <>
      <FormProblem form={{ problem }} />
      <Button
        label={(form.saving && progress) || t.saveRates}
        busy={form.saving}
        onPress={form.submit}
      />
    </>
  );

  return (
    <ListScreen
      title={t.missingRates}
      above={unrated.length > 0 && <Text color="muted">{t.missingRatesHint(currency)}</Text>}
      footer={unrated.length > 0 && footer}
      empty={
        query.data ? (
          !isBehind && <EmptyState icon={CircleCheck} title={t.allRated} body={t.allRatedHint} />
        ) : (
          <Pending query={query} />
        )
      }
      below={more}
      items={unrated}
      keyOf={({ id }) => id}
      renderItem={({ id, displayName, payrollId }) => (
        <ListRow
          title={displayName}
          subtitle={payrollId ?? undefined}
          trailing={
            <Column style={{ width: '42%' }}>
              <TextField
                {...form.field(id)}
                ref={(input) => void inputs.current.set(id, input)}
                label={`${t.rate}: ${displayName}`}
                hideLabel
                placeholder={currency}
                inputMode="decimal"
                enterKeyHint="next"
                value={form.values[id] ?? ''}
                onSubmitEditing={() => focusAfter(id)}
              />
            </Column>
          }
        />
      )}
    />
  );
}
