import { memo, type ReactNode } from 'react';
import { useFormat, useStrings, type Format } from '#i18n';
import { Avatar, Column, Pill, Row, Text, Touchable } from '#ui';
import type { LivePerson } from './live-rows';
import { strings } from './strings';

/** "Since 09:24 · QR", or "Due at 09:00". */
export function describeStatus(format: Format, person: LivePerson): string | undefined {
  const t = strings[format.language];
  if ('shiftId' in person)
    return `${t.since(format.time(person.since))} · ${t.methods[person.method]}`;
  if (!person.since) return undefined;
  return (person.state === 'not_arrived' ? t.dueAt : t.leftAt)(format.time(person.since));
}

interface PersonRowProps {
  person: LivePerson;
  onOpen: (person: LivePerson) => void;
}

export const PersonRow = memo(function PersonRow({ person, onOpen }: PersonRowProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const status = describeStatus(format, person);
  const shift = 'shiftId' in person ? person : null;
  return (
    <Touchable onPress={() => onOpen(person)}>
      <Row style={{ paddingVertical: 12 }}>
        <Avatar name={person.displayName} />
        <Row grow wrap gap={4}>
          <Column gap={0} style={{ flexGrow: 1, flexShrink: 1 }}>
            <Text variant="strong">{person.displayName}</Text>
            {status && <Text variant="caption">{status}</Text>}
          </Column>
          {shift?.ping?.insideZone === false && <Pill tone="error" label={t.outside} />}
          {shift && shift.minutesLate > 0 && (
            <Pill tone="attention" label={t.late(format.duration(shift.minutesLate))} />
          )}
        </Row>
      </Row>
    </Touchable>
  );
});
