import type { Member } from '@attendance/contract';
import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useAction, useGo, useWrite } from '#runtime';
import { ListCard, ListRow, Sheet, Text, useConfirm, useToast } from '#ui';
import { selectedMembers } from '../../../company/teams';
import { TeamSelect } from '../team-select';
import { selectionStrings } from './strings';

const NAMES_SHOWN = 12;

const CHANGES = [
  {
    name: 'offPayroll',
    icon: Coins,
    body: { onPayroll: false },
    suits: ({ onPayroll }: Member) => onPayroll,
  },
  {
    name: 'onPayroll',
    icon: Coins,
    body: { onPayroll: true },
    suits: ({ onPayroll }: Member) => !onPayroll,
  },
  { name: 'remove', icon: UserMinus, body: { status: 'removed' }, suits: () => true },
] as const;

type Change = (typeof CHANGES)[number];

export function ChangeSheet({
  people,
  onClose,
}: {
  people: readonly Member[];
  onClose: () => void;
}): ReactNode {
  const t = useStrings(selectionStrings);
  const go = useGo();
  const write = useWrite();
  const toast = useToast();
  const confirm = useConfirm();

  const apply = useAction(async (change: Change['body'] | { teamId: string | null }) => {
    const memberIds = people.map(({ id }) => id);
    const revisions = people.map(({ revision }) => revision);
    await write('updateMembers', { body: { ...change, memberIds, revisions } });
    toast(t.changed(people.length));
    onClose();
    selectedMembers.set(null);
  });
  async function ask({ name, body }: Change): Promise<void> {
    const words = t.changes[name];
    if (
      await confirm({ ...words, title: words.title(people.length), destructive: name === 'remove' })
    )
      await apply.run(body);
  }
  function openHours(): void {
    onClose();
    go.to('SelectedHours');
  }

  const names = people.slice(0, NAMES_SHOWN).map(({ displayName }) => displayName);
  return (
    <Sheet title={t.change(people.length)} onClose={onClose}>
      <Text color="muted">{names.concat(people.length > NAMES_SHOWN ? '…' : []).join(', ')}</Text>
      <TeamSelect label={t.moveTo} onChange={(teamId) => apply.run({ teamId })} />
      <ListCard>
        <ListRow icon={Clock} title={t.hours} onPress={openHours} />
        {CHANGES.filter(({ suits }) => people.some(suits)).map((change) => (
          <ListRow
            key={change.name}
            icon={change.icon}
            color={change.name === 'remove' ? 'error' : undefined}
            title={t.changes[change.name].action}
            onPress={() => ask(change)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
