import { personName, routes } from '@attendance/contract';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useStrings } from '#i18n';
import { FormProblem, useForm } from '#runtime';
import { Button, TextField } from '#ui';
import { InviteCodeField } from './invite-code-field';
import { Step } from './step';
import { strings } from './strings';

const openSchema = z.object({ displayName: personName, inviteCode: z.string() });
const invitedSchema = openSchema.extend({ inviteCode: routes.joinCompany.body.shape.code });

interface NameStepProps {
  email: string;
  needsInvite: boolean;
  onSubmit: (displayName: string, inviteCode?: string) => Promise<void>;
  onStartOver: () => void;
}

export function NameStep({ email, needsInvite, onSubmit, onStartOver }: NameStepProps): ReactNode {
  const t = useStrings(strings);
  const form = useForm({
    schema: needsInvite ? invitedSchema : openSchema,
    defaults: { displayName: '', inviteCode: '' },
    save: ({ displayName, inviteCode }) => onSubmit(displayName, inviteCode || undefined),
    guarded: false,
  });

  return (
    <Step
      heading={needsInvite ? t.byInvitation : t.noAccount}
      body={needsInvite ? t.needsInvite(email) : t.offerAccount(email)}
      links={<Button label={t.otherAddress} look="plain" compact onPress={onStartOver} />}
    >
      {needsInvite && <InviteCodeField {...form.field('inviteCode')} />}
      <TextField
        label={t.name}
        hint={t.nameHint}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus={!needsInvite}
        {...form.field('displayName')}
      />
      <FormProblem form={form} />
      <Button label={t.createAccount} busy={form.saving} onPress={form.submit} />
    </Step>
  );
}
