import { routes } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { useClient, useForm, useGo } from '../../runtime';
import { Button, Card, Screen, TextField } from '../../ui';
import { strings } from './strings';

export default function JoinScreen(): ReactNode {
  const t = useStrings(strings);
  const { api } = useClient();
  const go = useGo();
  const form = useForm({
    schema: routes.joinCompany.body,
    defaults: { code: '' },
    async save(body) {
      const { memberId } = await api.call('joinCompany', { body });
      if (memberId === null) go.back();
    },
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
