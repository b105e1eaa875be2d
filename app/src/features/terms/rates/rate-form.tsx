import { hourlyRateSchema, type RateRow } from '@attendance/contract';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useFormat, useStrings } from '#i18n';
import {
  FormScreen,
  RemoveButton,
  typed,
  useFinish,
  useForm,
  useGo,
  useMembership,
  useToday,
  useWrite,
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
  revision: number;
  correcting: RateRow | undefined;
}

export function RateForm({
  memberId,
  employee,
  rates,
  revision,
  correcting,
}: RateFormProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const write = useWrite();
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
    record: {
      revision,
      lines: rates.map(
        ({ hourlyRate, from }) => `${format.money(hourlyRate)} · ${format.date(from)}`,
      ),
    },
    async save(body, seen) {
      await write('setRate', { params: { id: memberId }, body, revision: seen });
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
          remove={() =>
            write('removeRate', { params: { id: memberId, from: correcting.from }, revision })
          }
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
