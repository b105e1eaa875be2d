import type { Member } from '@attendance/contract';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useAction, useGo, useWrite } from '#runtime';
import { Column, ListCard, ListRow } from '#ui';
import { useTeams } from '../../company/teams';
import { memberStrings } from './member-strings';
import { TeamSelect } from './team-select';

/** The team that a member is in, and those that they supervise. With no teams it shows nothing. */
export function MemberTeams({ member }: { member: Member }): ReactNode {
  const t = useStrings(memberStrings);
  const teams = useTeams();
  const go = useGo();
  const write = useWrite();
  const move = useAction((teamId: string | null) =>
    write('updateMember', {
      params: { id: member.id },
      body: { teamId },
      revision: member.revision,
    }),
  );
  if (!teams?.length || member.account === 'deleted') return null;

  const supervised = teams.filter(({ id }) => member.supervises.includes(id));
  return (
    <ListCard>
      <Column style={{ paddingVertical: 14 }}>
        <TeamSelect label={t.team} value={member.teamId} onChange={move.run} />
      </Column>
      {member.status === 'active' && member.account === 'joined' && (
        <ListRow
          icon={ClipboardCheck}
          title={supervised.length > 0 ? t.supervises : t.makeSupervisor}
          subtitle={supervised.map(({ name }) => name).join(', ')}
          onPress={() => go.to('SupervisedTeams', { memberId: member.id })}
        />
      )}
    </ListCard>
  );
}
