import type { CoverEffect, CoverItem } from '@attendance/contract';
import { useState, type ReactNode } from 'react';
import { failedWith } from '#client';
import { useFormat, useStrings } from '#i18n';
import { useAction, useGo, useWrite } from '#runtime';
import { Button, Column, Text } from '#ui';
import { ReasonSheet } from '../../../clock/corrections';
import { useWarningText } from '../../../scheduling/limits';
import { useCoverWords } from '../../../scheduling/swaps';
import { ItemLayout, ItemPerson } from '../item-layout';
import { strings, type ReviewOutcome } from '../strings';
import { coverStrings } from './strings';

interface CoverCardProps {
  item: CoverItem;
  outcome: ReviewOutcome | undefined;
  onDecided: (outcome: ReviewOutcome) => void;
}

export function CoverCard({
  item: { request, effects },
  outcome,
  onDecided,
}: CoverCardProps): ReactNode {
  const t = { ...useStrings(strings), ...useStrings(coverStrings) };
  const format = useFormat();
  const words = useCoverWords();
  const warningText = useWarningText();
  const write = useWrite();
  const go = useGo();
  const [isDeclining, setIsDeclining] = useState(false);
  const { id, kind, employee, colleague, date, note } = request;
  const params = { id };

  async function decide(sending: Promise<unknown>, decision: ReviewOutcome): Promise<void> {
    try {
      await sending;
      onDecided(decision);
    } catch (error) {
      if (!failedWith(error, 'request_closed')) throw error;
      onDecided('changed');
    }
  }
  const approving = useAction(() =>
    decide(
      write(kind === 'swap' ? 'approveSwap' : 'approveClaim', { params, body: {} }),
      'approved',
    ),
  );

  const person = (
    <ItemPerson
      employee={employee}
      subtitle={format.longDay(date)}
      outcome={outcome}
      onPress={() => go.to('Rota', { date })}
    />
  );
  if (outcome)
    return (
      <Column gap={0}>
        {person}
        {outcome === 'changed' && (
          <Text color="attention" role="alert" style={{ paddingBottom: 14 }}>
            {t.closedMeanwhile}
          </Text>
        )}
      </Column>
    );

  function describe(effect: CoverEffect): string {
    const { displayName, weekMinutes, workedMinutes, overtimeMinutes, cost } = effect;
    const [before, after] = [weekMinutes, weekMinutes + workedMinutes];
    return [
      t.week(displayName, format.duration(before), format.duration(after)),
      overtimeMinutes > 0 && t.overtime(format.duration(overtimeMinutes)),
      cost && Number(cost) !== 0 && `${Number(cost) > 0 ? '+' : ''}${format.money(cost)}`,
    ]
      .filter(Boolean)
      .join(' · ');
  }
  const [title = '', ...inReturn] = words.moves(request);
  const lines = [
    ...inReturn,
    note && `“${note}”`,
    colleague && t.accepted(format.person(colleague)),
    ...effects.map(describe),
  ].flatMap((line) => line || []);
  const warnings = effects.flatMap(({ displayName, warnings: theirs }) =>
    theirs.map(
      (one) => `${displayName}, ${format.day(one.date)}: ${warningText(one, { withLimit: true })}`,
    ),
  );

  return (
    <ItemLayout
      person={person}
      story={{ kind: words.kind(request), title, lines, warning: warnings.join('\n') }}
    >
      <Column gap={6}>
        <Button label={t.approve} compact busy={approving.busy} onPress={approving.run} />
        <Button label={t.decline} look="soft" compact onPress={() => setIsDeclining(true)} />
        <ReasonSheet
          isOpen={isDeclining}
          action={t.declineRequest}
          body={t.declineBody}
          save={(reason) =>
            decide(write('declineCoverRequest', { params, body: { note: reason } }), 'declined')
          }
          onClose={() => setIsDeclining(false)}
        />
      </Column>
    </ItemLayout>
  );
}
