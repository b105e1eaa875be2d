import { periodOf, type Unsettled } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useGo } from '#runtime';
import { Avatar, Column, ListRow, Notice, Text } from '#ui';
import { usePeriodLabel } from '../periods';
import { UNDECIDED, unsettledStrings } from './unsettled-strings';

interface BeforeLockingProps {
  unsettled: Unsettled;
  onLeave: () => void;
}

/** What the days that are about to be locked still need, each leading to where it is done. */
export function BeforeLocking({ unsettled, onLeave }: BeforeLockingProps): ReactNode {
  const t = useStrings(unsettledStrings);
  const format = useFormat();
  const labelOf = usePeriodLabel();
  const go = useGo();
  const {
    hoursWithoutRate: { count, people },
    negativeGross,
  } = unsettled;
  const {
    unapproved = 0,
    changed = 0,
    unconfirmed = 0,
    firstUnapproved,
  } = unsettled.signOffs ?? {};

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
      {firstUnapproved && (
        <Notice
          title={t.unapproved(unapproved)}
          body={changed > 0 ? t.changedSince(changed) : undefined}
          onPress={() => {
            onLeave();
            go.to('Timesheets', periodOf(firstUnapproved));
          }}
        />
      )}
      {unconfirmed > 0 && <Notice tone="neutral" title={t.unconfirmed(unconfirmed)} />}
      {count > 0 && (
        <Column gap={0}>
          <Notice
            title={t.withoutRate(count)}
            body={unsettled.needsEveryRate ? t.waitsForRate : t.staysUnpriced}
          />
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
      {negativeGross.count > 0 && (
        <Column gap={0}>
          <Notice title={t.negativeGross(negativeGross.count)} body={t.whyNegative} />
          {negativeGross.items.map(({ memberId, employee, gross, from, to }) => (
            <ListRow
              key={memberId + from}
              leading={<Avatar name={format.person(employee)} />}
              title={format.person(employee)}
              subtitle={labelOf({ from, to })}
              trailing={gross !== null && <Text variant="strong">{format.money(gross)}</Text>}
              onPress={() => {
                onLeave();
                go.to('Timesheet', { memberId, ...periodOf({ from, to }) });
              }}
            />
          ))}
          {negativeGross.count > negativeGross.items.length && (
            <Text color="muted">{t.andMore(negativeGross.count - negativeGross.items.length)}</Text>
          )}
        </Column>
      )}
    </>
  );
}
