import { routes } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useForm, useGo } from '#runtime';
import { Button, TextField } from '#ui';
import { Step, type StepProps } from './step';
import { strings } from './strings';

export function AddressStep({ email, onSubmit }: StepProps): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const form = useForm({
    schema: routes.requestCode.body,
    defaults: { email },
    save: (values) => onSubmit(values.email),
    refusalField: 'email',
    guarded: false,
  });

  return (
    <Step
      heading={t.pitch}
      body={t.privacy}
      links={
        <Button label={t.pairDisplay} look="plain" compact onPress={() => go.to('PairDisplay')} />
      }
    >
      <TextField
        label={t.email}
        hint={t.emailHint}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('email')}
      />
      <Button label={t.sendCode} busy={form.saving} onPress={form.submit} />
    </Step>
  );
}
