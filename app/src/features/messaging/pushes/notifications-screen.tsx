import type { ReminderKind } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { Loaded, useAction, useClient, useMembership, useQuery } from '#runtime';
import { Heading, ListCard, Screen, Text, Toggle } from '#ui';
import { PushStatus } from './push-status';
import { strings } from './strings';

export default function NotificationsScreen(): ReactNode {
  const t = useStrings(strings);
  const reminders = useQuery('getReminders');
  const kinds: ReminderKind[] = useMembership().may('messages.manage')
    ? ['notArrivedDigest']
    : ['notStarted', 'stillOnShift'];

  return (
    <Screen title={t.title}>
      <PushStatus />
      <Heading>{t.reminders}</Heading>
      <Loaded query={reminders}>
        {(choices) => (
          <ListCard>
            {kinds.map((kind) => (
              <ReminderToggle key={kind} kind={kind} isOn={choices[kind]} />
            ))}
          </ListCard>
        )}
      </Loaded>
      <Text variant="caption">{t.remindersHint}</Text>
    </Screen>
  );
}

function ReminderToggle({ kind, isOn }: { kind: ReminderKind; isOn: boolean }): ReactNode {
  const t = useStrings(strings);
  const { api } = useClient();
  const choose = useAction((value: boolean) =>
    api.call('setReminders', { body: { [kind]: value } }),
  );
  return <Toggle {...t[kind]} value={isOn} onChange={(value) => void choose.run(value)} />;
}
