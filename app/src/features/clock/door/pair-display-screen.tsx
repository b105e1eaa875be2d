import { routes } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { FormScreen, useClient, useForm, useParams, useSignal } from '#runtime';
import { Card, Notice, Screen, Text, TextField } from '#ui';
import { strings } from './strings';

const schema = routes.pairDisplay.body.pick({ code: true });

export default function PairDisplayScreen(): ReactNode {
  const t = useStrings(strings);
  const { api, session, queue } = useClient();
  const [{ code = '' }] = useParams<'PairDisplay'>();
  const credential = useSignal(session);
  const user = credential?.kind === 'user' ? credential : null;
  const hasUnsent = useSignal(queue).waiting.length > 0;

  const form = useForm({
    schema,
    defaults: { code },
    async save(values) {
      const { token } = await api.call('pairDisplay', {
        body: { ...values, sessionToken: user?.token },
      });
      await session.replace({ kind: 'display', token });
      if (user) await queue.erase(user.userId);
    },
    refusalField: 'code',
    guarded: false,
  });

  if (hasUnsent)
    return (
      <Screen title={t.pairTitle} width="narrow">
        <Notice {...t.sendPunchesFirst} />
      </Screen>
    );
  return (
    <FormScreen title={t.pairTitle} width="narrow" form={form} submitLabel={t.pair}>
      <Card gap={16}>
        <Text>{t.pairExplanation}</Text>
        <TextField
          label={t.pairingCode}
          hint={t.pairingCodeHint}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          autoFocus
          {...form.field('code')}
        />
      </Card>
      {user && <Notice {...t.signsYouOut} />}
    </FormScreen>
  );
}
