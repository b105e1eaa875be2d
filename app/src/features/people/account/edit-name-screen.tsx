import { personName } from '@attendance/contract';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { commonStrings, useStrings } from '#i18n';
import { FormScreen, useClient, useForm, useGo, useMe } from '#runtime';
import { Card, TextField } from '#ui';
import { strings } from './strings';

const schema = z.object({ displayName: personName });

export default function EditNameScreen(): ReactNode {
  const t = { ...useStrings(commonStrings), ...useStrings(strings) };
  const { api } = useClient();
  const go = useGo();
  const { displayName, membership } = useMe();
  const recordedName = membership?.isNamedByManager && membership.displayName;
  const form = useForm({
    schema,
    defaults: { displayName },
    save: (body) => api.call('updateMe', { body }).then(go.back),
    refusalField: 'displayName',
  });

  return (
    <FormScreen title={t.name} width="narrow" form={form} submitLabel={t.save}>
      <Card>
        <TextField
          label={t.name}
          hideLabel
          hint={recordedName ? t.recordedName(recordedName) : t.nameHint}
          autoComplete="name"
          autoFocus
          {...form.field('displayName')}
        />
      </Card>
    </FormScreen>
  );
}
