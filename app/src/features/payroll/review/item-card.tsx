import type { HoursItem } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useGo } from '#runtime';
import { Column } from '#ui';
import { useShiftStrings } from '../../clock/corrections';
import { ItemActions } from './item-actions';
import { ItemLayout, ItemPerson } from './item-layout';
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
  const story = useItemStrings().story(item);
  const person = <Person item={item} outcome={outcome} />;
  if (outcome === 'changed')
    return (
      <Column gap={0}>
        {person}
        <WhatCameFirst item={item} />
      </Column>
    );
  if (outcome) return person;

  return (
    <ItemLayout person={person} story={{ ...story, kind: t.kind[item.kind] }}>
      <ItemActions item={item} onDecided={onDecided} />
    </ItemLayout>
  );
}

/** Opens the shift in question or, where there is none, the person's timesheet. */
function Person({ item, outcome }: Omit<ItemCardProps, 'onDecided'>): ReactNode {
  const { wallClock } = useFormat();
  const describe = useShiftStrings();
  const go = useGo();
  const at = 'at' in item ? item.at : undefined;
  const shiftId = shiftOf(item)?.id;

  return (
    <ItemPerson
      employee={item.employee}
      subtitle={at && describe.day(at)}
      outcome={outcome}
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
