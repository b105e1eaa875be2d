import type { Unsettled } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useGo } from '#runtime';
import { Avatar, Column, ListRow, Notice, Text } from '#ui';
import { UNDECIDED, unsettledStrings } from './unsettled-strings';

interface BeforeLockingProps {
  unsettled: Unsettled;
  onLeave: () => void;
}

/** What the days that are about to be locked still need, each leading to where it is done. */
export function BeforeLocking({ unsettled, onLeave }: BeforeLockingProps): ReactNode {
  const t = useStrings(unsettledStrings);
  const format = useFormat();
  const go = useGo();
  const { count, people } = unsettled.hoursWithoutRate;

  return (
    <>
      {UNDECIDED.filter((kind) => unsettled[kind] > 0).map((kind) => (
        <Notice
          key={kind}
          title={t[kind](unsettled[kind])}
          onPress={() => {
            onLeave();
            go.to('Review');
          }}
        />
      ))}
      {count > 0 && (
        <Column gap={0}>
          <Notice title={t.withoutRate(count)} body={t.staysUnpriced} />
          {people.map(({ memberId, employee, minutes }) => (
            <ListRow
              key={memberId}
              leading={<Avatar name={format.person(employee)} />}
              title={format.person(employee)}
              subtitle={format.duration(minutes)}
              onPress={() => {
                onLeave();
                go.to('Rates', { memberId });
              }}
            />
          ))}
          {count > people.length && <Text color="muted">{t.andMore(count - people.length)}</Text>}
        </Column>
      )}
    </>
  );
}
