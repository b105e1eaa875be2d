import type { HoursItem } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useGo } from '#runtime';
import { Avatar, Column, ListRow, Pill, Row, Text, useIsWide } from '#ui';
import { useShiftStrings } from '../../clock/corrections';
import { ItemActions } from './item-actions';
import { strings, type ReviewOutcome } from './strings';
import { useItemStrings } from './use-item-strings';
import { shiftOf, WhatCameFirst } from './what-came-first';

interface ItemCardProps {
  item: HoursItem;
  outcome: ReviewOutcome | undefined;
  onDecided: (outcome: ReviewOutcome) => void;
}

export function ItemCard({ item, outcome, onDecided }: ItemCardProps): ReactNode {
  const t = useStrings(strings);
  const { title, lines, warning } = useItemStrings().story(item);
  const isWide = useIsWide();
  const person = <Person item={item} outcome={outcome} />;
  if (outcome === 'changed')
    return (
      <Column gap={0}>
        {person}
        <WhatCameFirst item={item} />
      </Column>
    );
  if (outcome) return person;

  const actions = <ItemActions item={item} onDecided={onDecided} />;
  const story = (
    <Column gap={2}>
      <Row wrap gap={8}>
        <Pill label={t.kind[item.kind]} tone="attention" />
        <Text variant="strong">{title}</Text>
      </Row>
      {lines.map((line) => (
        <Text key={line} color="muted">
          {line}
        </Text>
      ))}
      {warning ? (
        <Text variant="strong" color="attention">
          {warning}
        </Text>
      ) : null}
    </Column>
  );

  return isWide ? (
    <Row gap={24} style={{ paddingVertical: 14 }}>
      <Column grow>{person}</Column>
      <Column grow>{story}</Column>
      <Column grow>{actions}</Column>
    </Row>
  ) : (
    <Column gap={0} style={{ paddingBottom: 16 }}>
      {person}
      <Column>
        {story}
        {actions}
      </Column>
    </Column>
  );
}

/** Opens the shift in question or, where there is none, the person's timesheet. */
function Person({ item, outcome }: Omit<ItemCardProps, 'onDecided'>): ReactNode {
  const t = useStrings(strings);
  const { person, wallClock } = useFormat();
  const describe = useShiftStrings();
  const go = useGo();
  const name = person(item.employee);
  const at = 'at' in item ? item.at : undefined;
  const shiftId = shiftOf(item)?.id;

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={at && describe.day(at)}
      trailing={
        outcome && (
          <Pill label={t.outcome[outcome]} tone={outcome === 'changed' ? 'attention' : undefined} />
        )
      }
      onPress={() =>
        shiftId
          ? go.to('Shift', { shiftId })
          : go.to('Timesheet', {
              memberId: item.memberId,
              date: at && wallClock.dateAt(Date.parse(at)),
            })
      }
    />
  );
}
