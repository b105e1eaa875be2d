import { useState, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useMembership, usePeopleChoice } from '#runtime';
import { Button, ListScreen } from '#ui';
import { useTeamFilter } from '../../../company/teams';
import { strings } from '../strings';
import { LeaveForSeveral } from './leave-for-several';
import { LeaveForOne } from './new-leave-screen';

/** First who, and then the form for one person or for several. */
export default function LeaveForManyScreen(): ReactNode {
  const t = useStrings(strings);
  const { may } = useMembership();
  const { teamId, field: teamField } = useTeamFilter();
  const { chosen, controls, list } = usePeopleChoice({
    teamId,
    isOffered: ({ id }) => may('rota.change', id),
  });
  const [isChoosing, setIsChoosing] = useState(true);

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
          {controls}
        </>
      }
      {...list}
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
