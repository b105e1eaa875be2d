import { MAX_PINS_AT_ONCE, type Reply } from '@attendance/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useAction, useClient } from '#runtime';
import { Button, Card, CheckRow, Column, Heading, ListCard, Text, useConfirm } from '#ui';
import { strings } from './strings';

const GROUPS = ['missing', 'everyone'] as const;

interface DrawPinsCardProps {
  members: Reply<'listPins'>['items'];
  onDrawn: (people: Reply<'drawPins'>['items']) => void;
}

export function DrawPinsCard({ members, onDrawn }: DrawPinsCardProps): ReactNode {
  const t = useStrings(strings);
  const { api } = useClient();
  const confirm = useConfirm();
  const [group, setGroup] = useState<(typeof GROUPS)[number]>('missing');
  const groups = { missing: members.filter(({ hasPin }) => !hasPin), everyone: members };
  const chosen = groups[group].slice(0, MAX_PINS_AT_ONCE);

  const draw = useAction(async () => {
    const replacesAny = chosen.some(({ hasPin }) => hasPin);
    if (replacesAny && !(await confirm({ ...t.replaceQuestion, destructive: true }))) return;
    const memberIds = chosen.map(({ memberId }) => memberId);
    onDrawn((await api.call('drawPins', { body: { memberIds } })).items);
  });

  return (
    <>
      <Card>
        <Column gap={0}>
          <Text variant="hero">
            {t.count(members.length - groups.missing.length, members.length)}
          </Text>
          <Text variant="caption">{t.havePin}</Text>
        </Column>
        <Text>{t.explanation}</Text>
      </Card>
      <Column role="radiogroup" aria-label={t.makeFor}>
        <Heading>{t.makeFor}</Heading>
        <ListCard>
          {GROUPS.map((each) => (
            <CheckRow
              key={each}
              role="radio"
              label={t.groups[each](groups[each].length)}
              value={each === group}
              onChange={() => setGroup(each)}
            />
          ))}
        </ListCard>
      </Column>
      <Button
        label={t.make}
        icon={KeyRound}
        busy={draw.busy}
        disabled={chosen.length === 0}
        onPress={draw.run}
      />
    </>
  );
}
