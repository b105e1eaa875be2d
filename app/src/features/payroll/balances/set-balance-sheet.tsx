import { MAX_BALANCE, reasonSchema, twoPlaces } from '@attendance/contract';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { commonStrings, useStrings } from '#i18n';
import { FormProblem, typed, useForm, useToday, useWrite } from '#runtime';
import { Button, DateField, Sheet, TextField } from '#ui';
import { useQuantity } from '../../terms/leave-types';
import type { ShownAccount } from './shown-account';
import { strings } from './strings';

export function SetBalanceSheet({
  account,
  onClose,
}: {
  account: ShownAccount;
  onClose: () => void;
}): ReactNode {
  const t = { ...useStrings(commonStrings), ...useStrings(strings) };
  const quantity = useQuantity();
  const today = useToday();
  const write = useWrite();
  const { memberId, typeId, unit, balance, startsOn } = account;
  const form = useForm({
    schema: z.object({
      on: typed.date,
      balance: typed[unit].pipe(twoPlaces(-MAX_BALANCE[unit], MAX_BALANCE[unit])),
      reason: reasonSchema,
    }),
    defaults: {
      on: startsOn > today ? startsOn : today,
      balance: '',
      reason: balance === 0 ? t.openingReason : '',
    },
    record: { revision: account.revision, lines: [quantity(balance, unit)] },
    guarded: false,
    save: (body, revision) =>
      write('setLeaveBalance', { params: { id: memberId, typeId }, body, revision }).then(onClose),
  });
  return (
    <Sheet
      title={t.setBalance}
      onClose={onClose}
      footer={
        <>
          <FormProblem form={form} />
          <Button label={t.save} busy={form.saving} onPress={form.submit} />
        </>
      }
    >
      <TextField
        label={t.in[unit]}
        keyboardType="numbers-and-punctuation"
        {...form.field('balance')}
      />
      <DateField label={t.asOf} hint={t.asOfHint} today={today} {...form.field('on')} />
      <TextField label={t.reason} {...form.field('reason')} />
    </Sheet>
  );
}
