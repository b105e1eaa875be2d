import { routes } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useClient, useForm, useGo, useSignal } from '#runtime';
import { Button, Notice, TextField } from '#ui';
import { Step, type StepProps } from './step';
import { strings } from './strings';

export function AddressStep({ email, onSubmit }: StepProps): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const wasRevoked = useSignal(useClient().session.wasDisplayRevoked);
  const form = useForm({
    schema: routes.requestCode.body,
    defaults: { email },
    save: (values) => onSubmit(values.email),
    refusalField: 'email',
    guarded: false,
  });

  return (
    <Step
      notice={wasRevoked && <Notice {...t.displayRevoked} onPress={() => go.to('PairDisplay')} />}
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
