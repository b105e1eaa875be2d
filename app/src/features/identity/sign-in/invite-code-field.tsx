import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import type { FieldBinding } from '#runtime';
import { TextField } from '#ui';
import { strings } from './strings';

export function InviteCodeField(binding: FieldBinding<string>): ReactNode {
  const t = useStrings(strings);
  return (
    <TextField
      label={t.inviteCode}
      hint={t.inviteHint}
      autoCapitalize="characters"
      autoCorrect={false}
      autoFocus
      {...binding}
    />
  );
}
