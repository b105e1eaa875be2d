import { routes } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { FormScreen, useForm, useGo, useWrite } from '#runtime';
import { Card } from '#ui';
import { InviteCodeField } from '../../identity/sign-in';
import { strings } from './strings';

export default function JoinScreen(): ReactNode {
  const t = useStrings(strings);
  const write = useWrite();
  const go = useGo();
  const form = useForm({
    schema: routes.joinCompany.body,
    defaults: { code: '' },
    async save(body) {
      const { memberId } = await write('joinCompany', { body });
      if (memberId === null) go.back();
    },
    refusalField: 'code',
    guarded: false,
  });

  return (
    <FormScreen title={t.join} width="narrow" form={form} submitLabel={t.joinNow}>
      <Card>
        <InviteCodeField {...form.field('code')} />
      </Card>
    </FormScreen>
  );
}
