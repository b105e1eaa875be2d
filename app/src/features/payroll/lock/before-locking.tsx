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
  const { hoursWithoutRate, negativeGross } = unsettled;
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
      <PeopleNotice
        count={hoursWithoutRate.count}
        title={t.withoutRate(hoursWithoutRate.count)}
        body={unsettled.needsEveryRate ? t.waitsForRate : t.staysUnpriced}
        named={hoursWithoutRate.people.map(({ memberId, employee, minutes }) => ({
          key: memberId,
          employee,
          subtitle: format.duration(minutes),
          onPress: () => {
            onLeave();
            go.to('Rates', { memberId });
          },
        }))}
      />
      <PeopleNotice
        count={negativeGross.count}
        title={t.negativeGross(negativeGross.count)}
        body={t.whyNegative}
        named={negativeGross.items.map(({ memberId, employee, gross, from, to }) => ({
          key: memberId + from,
          employee,
          subtitle: labelOf({ from, to }),
          trailing: gross !== null && <Text variant="strong">{format.money(gross)}</Text>,
          onPress: () => {
            onLeave();
            go.to('Timesheet', { memberId, ...periodOf({ from, to }) });
          },
        }))}
      />
    </>
  );
}

interface PeopleNoticeProps {
  count: number;
  title: string;
  body: string;
  /** The first few of them. */
  named: {
    key: string;
    employee: string;
    subtitle: string;
    trailing?: ReactNode;
    onPress: () => void;
  }[];
}

function PeopleNotice({ count, title, body, named }: PeopleNoticeProps): ReactNode {
  const t = useStrings(unsettledStrings);
  const { person } = useFormat();
  if (count === 0) return null;
  return (
    <Column gap={0}>
      <Notice title={title} body={body} />
      {named.map(({ key, employee, ...row }) => (
        <ListRow
          key={key}
          leading={<Avatar name={person(employee)} />}
          title={person(employee)}
          {...row}
        />
      ))}
      {count > named.length && <Text color="muted">{t.andMore(count - named.length)}</Text>}
    </Column>
  );
}
