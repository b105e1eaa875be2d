import { personName } from '@attendance/contract';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useStrings } from '#i18n';
import { FormProblem, useForm } from '#runtime';
import { Button, TextField } from '#ui';
import { Step, type StepProps } from './step';
import { strings } from './strings';

const schema = z.object({ displayName: personName });

export function NameStep({
  email,
  onSubmit,
  onStartOver,
}: StepProps & { onStartOver: () => void }): ReactNode {
  const t = useStrings(strings);
  const form = useForm({
    schema,
    defaults: { displayName: '' },
    save: ({ displayName }) => onSubmit(displayName),
    guarded: false,
  });

  return (
    <Step
      heading={t.noAccount}
      body={t.offerAccount(email)}
      links={<Button label={t.otherAddress} look="plain" compact onPress={onStartOver} />}
    >
      <TextField
        label={t.name}
        hint={t.nameHint}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        {...form.field('displayName')}
      />
      <FormProblem form={form} />
      <Button label={t.createAccount} busy={form.saving} onPress={form.submit} />
    </Step>
  );
}
