import type { Instant } from '@attendance/domain/calendar';
import { memo, type ReactNode } from 'react';
import { useFormat, type Format } from '#i18n';
import { Avatar, Column, Pill, Row, Text, Touchable } from '#ui';
import { concernsOf } from './concerns';
import type { LivePerson } from './live-rows';
import { strings } from './strings';

/** "Since 09:24 · QR", or "Due at 09:00". */
export function describeStatus(format: Format, person: LivePerson): string | undefined {
  const t = format.strings(strings);
  if ('shiftId' in person)
    return `${t.since(format.time(person.since))} · ${t.methods[person.method]}`;
  if ('dueAt' in person) return t.dueAt(format.time(person.dueAt));
  if (!person.since) return undefined;
  return (person.state === 'not_arrived' ? t.dueAt : t.leftAt)(format.time(person.since));
}

interface PersonRowProps {
  person: LivePerson;
  jobName: string | undefined;
  now: Instant;
  onOpen: (person: LivePerson) => void;
}

export const PersonRow = memo(function PersonRow({
  person,
  jobName,
  now,
  onOpen,
}: PersonRowProps): ReactNode {
  const format = useFormat();
  const status = [jobName, describeStatus(format, person)].filter(Boolean).join(' · ');
  return (
    <Touchable onPress={() => onOpen(person)}>
      <Row style={{ paddingVertical: 12 }}>
        <Avatar name={person.displayName} />
        <Row grow wrap gap={4}>
          <Column gap={0} style={{ flexGrow: 1, flexShrink: 1 }}>
            <Text variant="strong">{person.displayName}</Text>
            {status ? <Text variant="caption">{status}</Text> : null}
          </Column>
          {concernsOf(format, person, now).map((concern) => (
            <Pill key={concern.label} {...concern} />
          ))}
        </Row>
      </Row>
    </Touchable>
  );
});
