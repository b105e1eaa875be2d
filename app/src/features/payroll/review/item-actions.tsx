import type { HoursItem, ShiftRequest } from '@attendance/contract';
import { useState, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useAction, useWrite } from '#runtime';
import { Button, Column, Row, Text, type ButtonProps } from '#ui';
import { ReasonSheet } from '../../clock/corrections';
import { decide } from './decide';
import { strings, type ReviewOutcome } from './strings';
import { useItemStrings } from './use-item-strings';
import { useOptions, type ReviewOption } from './use-options';

interface ItemActionsProps {
  item: HoursItem;
  onDecided: (outcome: ReviewOutcome) => void;
}

export function ItemActions({ item, onDecided }: ItemActionsProps): ReactNode {
  const t = useStrings(strings);
  const describe = useItemStrings();
  const write = useWrite();
  const [isDeclining, setIsDeclining] = useState(false);
  const [chosenLabel, setChosenLabel] = useState<string>();
  const [likeliest, ...others] = useOptions(item, () => setIsDeclining(true));
  const fix = 'fix' in item ? item.fix : null;

  const choosing = useAction(async ({ label, choose, outcome }: ReviewOption) => {
    setChosenLabel(label);
    await (outcome ? decide(choose, outcome, onDecided) : choose());
  });

  const buttonFor = (option: ReviewOption): ButtonProps => ({
    label: option.label,
    compact: true,
    busy: choosing.busy && chosenLabel === option.label,
    onPress: () => choosing.run(option),
  });

  const decline = (note: string, { id, revision }: ShiftRequest): Promise<void> =>
    decide(
      () => write('declineRequest', { params: { id }, body: { note }, revision }),
      'declined',
      onDecided,
    );

  return (
    <Column gap={6}>
      <Button {...buttonFor(likeliest)} />
      {fix && (
        <Text variant="caption" align="center">
          {describe.cost(fix)}
        </Text>
      )}
      <Row wrap gap={8}>
        {others.map((option) => (
          <Column key={option.label} style={{ flexGrow: 1, maxWidth: '100%' }}>
            <Button look="soft" {...buttonFor(option)} />
          </Column>
        ))}
      </Row>
      {item.kind === 'request' && (
        <ReasonSheet
          isOpen={isDeclining}
          action={t.declineRequest}
          body={t.declineBody}
          save={(note) => decline(note, item.request)}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </Column>
  );
}
