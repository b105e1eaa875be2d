import { filterByText } from '@attendance/domain/typed';
import { useState, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import { Pending, useMembership, useQuery } from '#runtime';
import { Button, CheckRow, ListCard, ListScreen, NothingFound, useSearch } from '#ui';
import { useTeamFilter } from '../../../company/teams';
import { strings } from '../strings';
import { LeaveForSeveral } from './leave-for-several';
import { LeaveForOne } from './new-leave-screen';

/** First who, and then the form for one person or for several. */
export default function LeaveForManyScreen(): ReactNode {
  const t = useStrings(strings);
  const { may } = useMembership();
  const { teamId, field: teamField } = useTeamFilter();
  const members = useQuery('listMembers', { query: { teamId } });
  const [chosen, setChosen] = useState<ReadonlySet<string>>(new Set());
  const [isChoosing, setIsChoosing] = useState(true);
  const people =
    members.data?.items.filter(({ id, status }) => status === 'active' && may('rota.change', id)) ??
    [];
  const search = useSearch(people.length);
  const listed = filterByText(people, search.sought, ({ displayName }) => displayName);

  function choose(some: readonly { id: string }[], isChosen: boolean): void {
    const next = new Set(chosen);
    for (const { id } of some) next[isChosen ? 'add' : 'delete'](id);
    setChosen(next);
  }

  const [first] = chosen;
  if (!isChoosing && first) {
    const change = (
      <Button label={t.changePeople} look="soft" compact onPress={() => setIsChoosing(true)} />
    );
    return chosen.size === 1 ? (
      <LeaveForOne memberId={first} actions={change} />
    ) : (
      <LeaveForSeveral memberIds={[...chosen]} actions={change} />
    );
  }
  return (
    <ListScreen
      title={t.enter}
      eyebrow={t.choosePeople}
      above={
        <>
          {teamField}
          {search.field}
          {listed.length > 1 && (
            <ListCard>
              <CheckRow
                label={t.everyone}
                value={listed.every(({ id }) => chosen.has(id))}
                onChange={(isChosen) => choose(listed, isChosen)}
              />
            </ListCard>
          )}
        </>
      }
      items={listed}
      keyOf={({ id }) => id}
      renderItem={(member) => (
        <CheckRow
          label={member.displayName}
          value={chosen.has(member.id)}
          onChange={(isChosen) => choose([member], isChosen)}
        />
      )}
      empty={members.data ? <NothingFound /> : <Pending query={members} />}
      footer={
        <Button
          label={first ? t.next(chosen.size) : t.choosePeople}
          disabled={!first}
          onPress={() => setIsChoosing(false)}
        />
      }
    />
  );
}
