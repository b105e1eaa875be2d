import { useState, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useAction, useWrite } from '#runtime';
import { Button, Card, CheckRow, Heading, Text } from '#ui';
import { strings } from './strings';
import { useProposedTypes } from './use-proposed-types';
import { useTypeSummary } from './use-type-summary';

export function ProposalsCard(): ReactNode {
  const t = useStrings(strings);
  const summarise = useTypeSummary();
  const write = useWrite();
  const proposed = useProposedTypes();
  const [unwanted, setUnwanted] = useState<string[]>([]);
  const wanted = proposed.filter(({ name }) => !unwanted.includes(name));
  const adding = useAction(async () => {
    for (const body of wanted) await write('createLeaveType', { body });
  });
  if (proposed.length === 0) return null;

  return (
    <Card gap={4}>
      <Heading>{t.proposed}</Heading>
      <Text variant="caption">{t.proposedHint}</Text>
      {proposed.map((type) => (
        <CheckRow
          key={type.name}
          label={type.name}
          hint={summarise(type)}
          value={wanted.includes(type)}
          onChange={(isWanted) =>
            setUnwanted(
              isWanted ? unwanted.filter((name) => name !== type.name) : [...unwanted, type.name],
            )
          }
        />
      ))}
      {wanted.length > 0 && (
        <Button
          label={t.addProposed(wanted.length)}
          compact
          busy={adding.busy}
          onPress={adding.run}
        />
      )}
    </Card>
  );
}
