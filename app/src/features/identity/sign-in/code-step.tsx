import { routes } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useAction, useForm } from '#runtime';
import { Button, TextField, useToast } from '#ui';
import { Step, type StepProps } from './step';
import { strings } from './strings';

const schema = routes.verifyCode.body.pick({ code: true });

interface CodeStepProps extends StepProps {
  onResend: () => Promise<void>;
  onStartOver: () => void;
}

export function CodeStep({ email, onSubmit, onResend, onStartOver }: CodeStepProps): ReactNode {
  const t = useStrings(strings);
  const toast = useToast();
  const form = useForm({
    schema,
    defaults: { code: '' },
    save: ({ code }) => onSubmit(code),
    refusalField: 'code',
    guarded: false,
  });
  const resend = useAction(() => onResend().then(() => toast(t.resent)));

  return (
    <Step
      heading={t.checkMail}
      body={t.sentTo(email)}
      links={
        <>
          <Button label={t.resend} look="plain" compact busy={resend.busy} onPress={resend.run} />
          <Button label={t.otherAddress} look="plain" compact onPress={onStartOver} />
        </>
      }
    >
      <TextField
        label={t.code}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        {...form.field('code')}
      />
      <Button label={t.verify} busy={form.saving} onPress={form.submit} />
    </Step>
  );
}
