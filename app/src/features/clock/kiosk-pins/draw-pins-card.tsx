import { MAX_PINS_AT_ONCE, PIN_GROUPS, type Reply } from '@attendance/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useAction, useClient } from '#runtime';
import { Button, Card, CheckRow, Column, Heading, ListCard, Text, useConfirm } from '#ui';
import { strings } from './strings';

interface DrawPinsCardProps {
  counts: NonNullable<Reply<'listPins'>['counts']>;
  onDrawn: (people: Reply<'drawPins'>['items']) => void;
}

export function DrawPinsCard({ counts, onDrawn }: DrawPinsCardProps): ReactNode {
  const t = useStrings(strings);
  const { decimal } = useFormat();
  const { api } = useClient();
  const confirm = useConfirm();
  const [group, setGroup] = useState<(typeof PIN_GROUPS)[number]>('missing');

  const draw = useAction(async () => {
    const query = { show: group, limit: MAX_PINS_AT_ONCE };
    const { items: chosen } = await api.call('listPins', { query });
    if (chosen.length === 0) return;
    const replacesAny = chosen.some(({ hasPin }) => hasPin);
    if (replacesAny && !(await confirm({ ...t.replaceQuestion, destructive: true }))) return;
    const memberIds = chosen.map(({ memberId }) => memberId);
    onDrawn((await api.call('drawPins', { body: { memberIds } })).items);
  });

  return (
    <>
      <Card>
        <Column gap={0}>
          <Text variant="hero">{t.count(counts.everyone - counts.missing, counts.everyone)}</Text>
          <Text variant="caption">{t.havePin}</Text>
        </Column>
        <Text>{t.explanation}</Text>
      </Card>
      <Column role="radiogroup" aria-label={t.makeFor}>
        <Heading>{t.makeFor}</Heading>
        <ListCard>
          {PIN_GROUPS.map((each) => (
            <CheckRow
              key={each}
              role="radio"
              label={t.groups[each](counts[each])}
              value={each === group}
              onChange={() => setGroup(each)}
            />
          ))}
        </ListCard>
        {counts[group] > MAX_PINS_AT_ONCE && (
          <Text color="muted">{t.onlyFirst(decimal(MAX_PINS_AT_ONCE))}</Text>
        )}
      </Column>
      <Button
        label={t.make}
        icon={KeyRound}
        busy={draw.busy}
        disabled={counts[group] === 0}
        onPress={draw.run}
      />
    </>
  );
}
