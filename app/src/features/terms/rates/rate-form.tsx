import { hourlyRateSchema, type RateRow } from '@attendance/contract';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useFormat, useStrings } from '#i18n';
import {
  FormScreen,
  RemoveButton,
  typed,
  useClient,
  useFinish,
  useForm,
  useGo,
  useMembership,
  useToday,
} from '#runtime';
import { Card, TextField } from '#ui';
import { CostPreview } from '../../payroll/cost-preview';
import { StartOfTerm, TermHistory } from '../dated-terms';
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
  const finish = useFinish();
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
      finish(t.saved);
    },
  });
  const rate = form.isEdited ? form.read() : undefined;

  return (
    <FormScreen title={t.title} eyebrow={format.person(employee)} form={form} submitLabel={t.save}>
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
        <RemoveButton
          label={t.remove}
          consequence={t.removeBody}
          preview={<CostPreview change={{ removeRate: { memberId, from: correcting.from } }} />}
          form={form}
          remove={() => api.call('removeRate', { params: { id: memberId, from: correcting.from } })}
        />
      ) : (
        <TermHistory
          terms={rates}
          titleOf={({ hourlyRate }) => format.money(hourlyRate)}
          onCorrect={({ from }) => go.to('CorrectRate', { memberId, from })}
        />
      )}
    </FormScreen>
  );
}
