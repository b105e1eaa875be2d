import { routes, type Team } from '@attendance/contract';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { commonStrings, useStrings } from '#i18n';
import {
  FormScreen,
  MissingScreen,
  RemoveButton,
  useFinish,
  useForm,
  useGo,
  useParams,
  useQuery,
  useWrite,
} from '#runtime';
import { Card, ListCard, ListRow, TextField } from '#ui';
import { strings } from './strings';

export default function EditTeamScreen(): ReactNode {
  const t = useStrings(strings);
  const [{ teamId }] = useParams<'EditTeam'>();
  const teams = useQuery('listTeams');
  const team = teams.data?.items.find(({ id }) => id === teamId);
  if (teamId && !team) return <MissingScreen title={t.edit} query={teams} />;
  return <TeamForm key={teamId} team={team} />;
}

function TeamForm({ team }: { team: Team | undefined }): ReactNode {
  const t = { ...useStrings(commonStrings), ...useStrings(strings) };
  const go = useGo();
  const write = useWrite();
  const finish = useFinish();
  const form = useForm({
    schema: routes.createTeam.body,
    defaults: { name: team?.name ?? '' },
    record: team && { revision: team.revision, lines: [team.name] },
    async save(body, revision) {
      await (team
        ? write('renameTeam', { params: { id: team.id }, body, revision })
        : write('createTeam', { body }));
      finish(t.saved);
    },
  });

  return (
    <FormScreen title={team ? t.edit : t.add} width="narrow" form={form} submitLabel={t.save}>
      <Card>
        <TextField label={t.name} autoFocus={!team} {...form.field('name')} />
      </Card>
      {team && (
        <>
          <ListCard>
            <ListRow
              icon={Users}
              title={t.showPeople}
              subtitle={t.people(team.headcount)}
              onPress={() => go.to('Team', { team: team.id })}
            />
          </ListCard>
          <RemoveButton
            label={t.delete}
            consequence={t.deleteBody}
            form={form}
            remove={() => write('deleteTeam', { params: { id: team.id }, revision: team.revision })}
          />
        </>
      )}
    </FormScreen>
  );
}
