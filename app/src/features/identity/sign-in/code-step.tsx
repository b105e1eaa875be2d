import { routes } from '@attendance/contract';
import type { ReactNode } from 'react';
import { describeFailure, useFormat, useStrings } from '#i18n';
import { useAction, useForm } from '#runtime';
import { Button, Notice, TextField, useToast } from '#ui';
import { Step, type StepProps } from './step';
import { strings } from './strings';
import type { Mailing } from './use-mailed-code';

const schema = routes.verifyCode.body.pick({ code: true });

interface CodeStepProps extends StepProps {
  mailing: Mailing;
  onResend: () => Promise<Mailing>;
  onStartOver: () => void;
}

export function CodeStep({
  email,
  mailing,
  onSubmit,
  onResend,
  onStartOver,
}: CodeStepProps): ReactNode {
  const t = useStrings(strings);
  const { language } = useFormat();
  const toast = useToast();
  const form = useForm({
    schema,
    defaults: { code: '' },
    save: ({ code }) => onSubmit(code),
    refusalField: 'code',
    guarded: false,
  });
  const resend = useAction(async () => {
    if ((await onResend()).is === 'sent') toast(t.resent);
  });

  return (
    <Step
      heading={t.checkMail}
      body={mailing.is === 'sent' ? t.sentTo(email) : t.typeCodeFor(email)}
      links={
        <>
          <Button label={t.resend} look="plain" compact busy={resend.busy} onPress={resend.run} />
          <Button label={t.otherAddress} look="plain" compact onPress={onStartOver} />
        </>
      }
    >
      {mailing.is === 'slow' && <Notice {...t.slowMail} />}
      {mailing.is === 'sent_earlier' && <Notice {...t.sentEarlier} />}
      {mailing.is === 'failed' && (
        <Notice
          tone="error"
          title={t.maybeNotSent}
          body={describeFailure(language, mailing.error)}
        />
      )}
      <TextField
        label={t.code}
        hint={t.codeHint}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        {...form.field('code')}
      />
      <Button label={t.verify} busy={form.saving} onPress={form.submit} />
    </Step>
  );
}
