import type { TimeOffItem } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useAction, useClient, useGo } from '#runtime';
import { Button, Column, Row } from '#ui';
import { MarkAsLeave } from '../../../scheduling/leave';
import { ItemLayout, ItemPerson } from '../item-layout';
import type { ReviewOutcome } from '../strings';
import { timeOffStrings } from './strings';

interface NoShowCardProps {
  item: Extract<TimeOffItem, { kind: 'no_show' }>;
  outcome: ReviewOutcome | undefined;
  onDecided: (outcome: ReviewOutcome) => void;
}

export function NoShowCard({
  item: { memberId, employee, date, dayRevision },
  outcome,
  onDecided,
}: NoShowCardProps): ReactNode {
  const t = useStrings(timeOffStrings);
  const { longDay } = useFormat();
  const { api } = useClient();
  const go = useGo();
  const excusing = useAction(async () => {
    await api.call('excuseNoShow', { body: { memberId, date } });
    onDecided('accepted');
  });
  const person = (
    <ItemPerson
      employee={employee}
      subtitle={longDay(date)}
      outcome={outcome}
      onPress={() => go.to('Timesheet', { memberId, date })}
    />
  );
  if (outcome) return person;

  return (
    <ItemLayout
      person={person}
      story={{ kind: t.noShow, title: t.missed, lines: [t.salaryStands], warning: null }}
    >
      <Column gap={8}>
        <MarkAsLeave
          memberId={memberId}
          date={date}
          revision={dayRevision}
          onMarked={() => onDecided('fixed')}
        />
        <Row wrap gap={8} justify="center">
          <Button
            label={t.addShift}
            look="plain"
            compact
            onPress={() => go.to('MissingShift', { memberId, date })}
          />
          <Button
            label={t.payAsUsual}
            look="plain"
            compact
            busy={excusing.busy}
            onPress={excusing.run}
          />
        </Row>
      </Column>
    </ItemLayout>
  );
}
