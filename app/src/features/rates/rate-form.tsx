import { hourlyRateSchema, type RateRow } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import * as z from 'zod';
import { useFormat, useStrings } from '../../i18n';
import {
  FormProblem,
  typed,
  useClient,
  useForm,
  useGo,
  useMembership,
  useToday,
} from '../../runtime';
import { Button, Card, Screen, TextField, useToast } from '../../ui';
import { CostPreview } from '../cost-preview';
import { RemoveTerm, StartOfTerm, TermHistory } from '../dated-terms';
import { strings } from './strings';

const schema = z.object({ hourlyRate: typed.decimal.pipe(hourlyRateSchema), from: typed.date });

interface RateFormProps {
  memberId: string;
  employee: string;
  rates: RateRow[];
  correcting: RateRow | undefined;
}

export function RateForm({ memberId, employee, rates, correcting }: RateFormProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const { api } = useClient();
  const go = useGo();
  const toast = useToast();
  const today = useToday();
  const { currency } = useMembership().company;

  const form = useForm({
    schema,
    defaults: {
      hourlyRate: correcting ? format.decimalToEdit(correcting.hourlyRate) : '',
      from: correcting?.from ?? today,
    },
    async save(body) {
      await api.call('setRate', { params: { id: memberId }, body });
      toast(t.saved);
      go.back();
    },
  });
  const { isDirty } = useFormState({ control: form.control });
  const rate = isDirty ? schema.safeParse(form.values).data : undefined;

  return (
    <Screen
      title={t.title}
      eyebrow={format.person(employee)}
      footer={
        <>
          <FormProblem form={form} />
          <Button label={t.save} busy={form.saving} onPress={form.submit} />
        </>
      }
    >
      <Card gap={16}>
        <TextField
          label={t.title}
          hint={t.hint(currency)}
          inputMode="decimal"
          {...form.field('hourlyRate')}
        />
        <StartOfTerm field={form.field('from')} terms={rates} correcting={correcting} />
      </Card>
      <CostPreview change={rate && { rate: { ...rate, memberId } }} />
      {correcting ? (
        <RemoveTerm
          label={t.remove}
          consequence={t.removeBody}
          change={{ removeRate: { memberId, from: correcting.from } }}
          remove={() => {
            form.reset();
            return api.call('removeRate', { params: { id: memberId, from: correcting.from } });
          }}
        />
      ) : (
        <TermHistory
          terms={rates}
          titleOf={({ hourlyRate }) => format.money(hourlyRate)}
          onCorrect={({ from }) => go.to('CorrectRate', { memberId, from })}
        />
      )}
    </Screen>
  );
}
