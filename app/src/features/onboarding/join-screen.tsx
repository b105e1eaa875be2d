import { routes } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { useClient, useForm } from '../../runtime';
import { Button, Card, Screen, TextField } from '../../ui';
import { strings } from './strings';

export default function JoinScreen(): ReactNode {
  const t = useStrings(strings);
  const { api } = useClient();
  const form = useForm({
    schema: routes.joinCompany.body,
    defaults: { code: '' },
    save: (body) => api.call('joinCompany', { body }),
    refusalField: 'code',
    guarded: false,
  });

  return (
    <Screen
      title={t.join}
      width="narrow"
      footer={<Button label={t.joinNow} busy={form.saving} onPress={form.submit} />}
    >
      <Card>
        <TextField
          label={t.inviteCode}
          hint={t.inviteHint}
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus
          {...form.field('code')}
        />
      </Card>
    </Screen>
  );
}
