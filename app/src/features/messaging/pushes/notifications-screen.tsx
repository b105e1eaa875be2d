import type { ReminderKind } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { Loaded, useAction, useClient, useMe, useMembership, useQuery } from '#runtime';
import { Heading, ListCard, Screen, Text, Toggle } from '#ui';
import { useTeams } from '../../company/teams';
import { usePolicy } from '../../terms/dated-terms';
import { PushStatus } from './push-status';
import { strings } from './strings';

export default function NotificationsScreen(): ReactNode {
  const t = useStrings(strings);
  const reminders = useQuery('getReminders');
  const { may } = useMembership();
  const teams = useTeams();
  const kinds: ReminderKind[] = useMe().membership?.worksShifts
    ? ['notStarted', 'stillOnShift']
    : [];
  const meals = usePolicy()?.meals ?? [];
  if (may('shifts.work') && meals.length > 0) kinds.push('mealDue');
  if (may('shifts.review')) kinds.push('notArrivedDigest');

  return (
    <Screen title={t.title}>
      <PushStatus />
      {may('members.manage') && teams?.some(({ supervisors }) => supervisors.length > 0) && (
        <AllTeamsToggle />
      )}
      {kinds.length > 0 && (
        <>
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
        </>
      )}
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

function AllTeamsToggle(): ReactNode {
  const t = useStrings(strings);
  const { api } = useClient();
  const { data } = useQuery('getAlertChoices');
  const choose = useAction((allTeams: boolean) =>
    api.call('setAlertChoices', { body: { allTeams } }),
  );
  return (
    data && (
      <ListCard>
        <Toggle
          {...t.allTeams}
          value={data.allTeams}
          onChange={(value) => void choose.run(value)}
        />
      </ListCard>
    )
  );
}
