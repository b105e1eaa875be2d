import { personName } from '@attendance/contract';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { commonStrings, useStrings } from '../../i18n';
import { useClient, useForm, useGo, useMe } from '../../runtime';
import { Button, Card, Screen, TextField } from '../../ui';
import { strings } from './strings';

const schema = z.object({ displayName: personName });

export default function EditNameScreen(): ReactNode {
  const t = { ...useStrings(commonStrings), ...useStrings(strings) };
  const { api } = useClient();
  const go = useGo();
  const form = useForm({
    schema,
    defaults: { displayName: useMe().displayName },
    save: (body) => api.call('updateMe', { body }).then(go.back),
    refusalField: 'displayName',
  });

  return (
    <Screen
      title={t.name}
      width="narrow"
      footer={<Button label={t.save} busy={form.saving} onPress={form.submit} />}
    >
      <Card>
        <TextField
          label={t.name}
          hideLabel
          hint={t.nameHint}
          autoComplete="name"
          autoFocus
          {...form.field('displayName')}
        />
      </Card>
    </Screen>
  );
}
