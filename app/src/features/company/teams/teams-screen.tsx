import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { LastUpdated, Pending, useGo, useQuery } from '#runtime';
import { Button, EmptyState, ListRow, ListScreen, Text } from '#ui';
import { strings } from './strings';

export default function TeamsScreen(): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const query = useQuery('listTeams');
  const teams = query.data?.items ?? [];

  return (
    <ListScreen
      title={t.teams}
      above={<LastUpdated query={query} />}
      items={teams}
      keyOf={({ id }) => id}
      renderItem={({ id, name, headcount, supervisors }) => {
        const names = supervisors.map(({ displayName }) => displayName).join(', ');
        return (
          <ListRow
            icon={Users}
            title={name}
            subtitle={`${t.people(headcount)} · ${names ? t.supervisedBy(names) : t.unsupervised}`}
            onPress={() => go.to('EditTeam', { teamId: id })}
          />
        );
      }}
      empty={
        query.data ? (
          <EmptyState icon={Users} title={t.emptyTitle} body={t.emptyBody} />
        ) : (
          <Pending query={query} />
        )
      }
      below={teams.length > 0 && <Text variant="caption">{t.howToFill}</Text>}
      footer={<Button label={t.add} icon={Plus} onPress={() => go.to('EditTeam')} />}
    />
  );
}
