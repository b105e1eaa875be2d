import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useGo, useMembership, useMinute, useToday } from '#runtime';
import { Button, Column, Pill, Row, Sheet, Text } from '#ui';
import { MarkAsLeave, OffSickButton } from '../../scheduling/leave';
import { CoverButton } from '../../scheduling/open-shifts';
import { concernsOf } from './concerns';
import { EndShiftSheet } from './end-shift-sheet';
import type { LivePerson } from './live-rows';
import { describeStatus } from './person-row';
import { strings } from './strings';

export function PersonSheet({
  person,
  onClose,
}: {
  person: LivePerson;
  onClose: () => void;
}): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const go = useGo();
  const today = useToday();
  const { may } = useMembership();
  const status = describeStatus(format, person);
  const concerns = concernsOf(format, person, useMinute());
  const ping = 'ping' in person && person.ping;

  function openTimesheet(): void {
    onClose();
    go.to('Timesheet', { memberId: person.id });
  }

  const details = (
    <>
      {concerns.length > 0 && (
        <Row wrap gap={4}>
          {concerns.map((concern) => (
            <Pill key={concern.label} {...concern} />
          ))}
        </Row>
      )}
      <Column gap={0}>
        {status && <Text color="muted">{status}</Text>}
        {ping && (
          <Text color="muted">
            {(ping.insideZone ? t.pingInside : t.pingOutside)(format.time(ping.at))}
          </Text>
        )}
      </Column>
      <Button label={t.timesheet} icon={CalendarDays} look="soft" compact onPress={openTimesheet} />
    </>
  );

  if ('shiftId' in person && may('shifts.review', person.id))
    return (
      <EndShiftSheet person={person} onClose={onClose}>
        {details}
      </EndShiftSheet>
    );

  const dueAt = 'state' in person && person.state === 'not_arrived' && person.since;
  return (
    <Sheet title={person.displayName} beside onClose={onClose}>
      {details}
      {dueAt && may('rota.change', person.id) && (
        <MarkAsLeave
          memberId={person.id}
          date={format.wallClock.dateAt(Date.parse(dueAt))}
          revision={person.dayRevision}
          onMarked={onClose}
        />
      )}
      {'dueAt' in person && may('rota.change', person.id) && (
        <OffSickButton
          memberId={person.id}
          date={format.wallClock.dateAt(Date.parse(person.dueAt))}
          revision={undefined}
          onMarked={onClose}
        />
      )}
      {'state' in person && !person.since && (
        <CoverButton memberId={person.id} from={today} to={today} onPress={onClose} />
      )}
    </Sheet>
  );
}
