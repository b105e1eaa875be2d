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
  useWrite,
} from '#runtime';
import { Card, TextField } from '#ui';
import { CostPreview } from '../../payroll/cost-preview';
import { StartOfTerm, TermHistory, useSince, useTermEditing } from '../dated-terms';
import { strings } from './strings';

const schema = z.object({ hourlyRate: typed.decimal.pipe(hourlyRateSchema), from: typed.date });

interface RateFormProps {
  memberId: string;
  employee: string;
  rates: RateRow[];
  revision: number;
  hasLockedDays: boolean;
  correcting: RateRow | undefined;
}

export function RateForm({
  memberId,
  employee,
  rates,
  revision,
  hasLockedDays,
  correcting,
}: RateFormProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const write = useWrite();
  const go = useGo();
  const finish = useFinish();
  const since = useSince();
  const editing = useTermEditing({
    terms: rates,
    correcting,
    firstCoversAll: true,
    startIsOpen: !hasLockedDays,
  });
  const { currency } = useMembership().company;

  const titleOf = ({ hourlyRate, monthlySalary }: RateRow): string =>
    monthlySalary ? t.aMonth(format.money(monthlySalary)) : format.money(hourlyRate ?? '0');

  const form = useForm({
    schema: schema.transform((rate) => ({ ...rate, ...editing.datesOf(rate.from) })),
    defaults: {
      hourlyRate: correcting?.hourlyRate ? format.decimalToEdit(correcting.hourlyRate) : '',
      from: editing.opensOn,
    },
    record: {
      revision,
      lines: rates.map((rate) => `${titleOf(rate)} · ${since(rate)}`),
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
        <StartOfTerm field={form.field('from')} editing={editing} />
      </Card>
      <CostPreview change={rate && { rate: { ...rate, memberId } }} />
      {correcting && editing.isWhollyOpen && (
        <RemoveButton
          label={t.remove}
          consequence={t.removeBody}
          preview={<CostPreview change={{ removeRate: { memberId, from: correcting.from } }} />}
          form={form}
          remove={() =>
            write('removeRate', { params: { id: memberId, from: correcting.from }, revision })
          }
        />
      )}
      {!correcting && (
        <TermHistory
          editing={editing}
          titleOf={titleOf}
          onCorrect={({ from }) => go.to('CorrectRate', { memberId, from })}
        />
      )}
    </FormScreen>
  );
}
