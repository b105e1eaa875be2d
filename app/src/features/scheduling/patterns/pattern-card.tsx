import type { Pattern } from '@attendance/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useGo, useToday } from '#runtime';
import { Button, Card, Column, Heading, Row, Text } from '#ui';
import { describeWeeklyHours } from '../schedules';
import { crewsOf } from './crews';
import { daysOn } from './starting-places';
import { patternStrings } from './strings';

const NAMES_SHOWN = 4;

export function PatternCard({ pattern }: { pattern: Pattern }): ReactNode {
  const t = useStrings(patternStrings);
  const format = useFormat();
  const go = useGo();
  const today = useToday();
  const crews = crewsOf(format, pattern, today);
  const days = daysOn(pattern, today);
  const { id: patternId, name, changesOn } = pattern;

  function namesOf(members: Pattern['members']): string {
    const names = members
      .slice(0, NAMES_SHOWN)
      .map(({ displayName }) => displayName)
      .join(', ');
    return members.length > NAMES_SHOWN ? t.andMore(names, members.length - NAMES_SHOWN) : names;
  }

  return (
    <Card>
      <Column gap={0}>
        <Heading>{name}</Heading>
        <Text variant="caption">{`${t.lengthOf(days.length)} · ${describeWeeklyHours(format, days)}`}</Text>
        {changesOn && (
          <Text variant="caption" color="attention">
            {t.changesOn(format.date(changesOn))}
          </Text>
        )}
      </Column>
      {crews.length === 0 && <Text color="muted">{t.nobody}</Text>}
      {crews.map(({ label, members }) => (
        <Column key={label} gap={0}>
          <Text variant="label" color="primary">
            {label}
          </Text>
          <Text>{namesOf(members)}</Text>
        </Column>
      ))}
      <Row wrap gap={4}>
        <Button
          label={t.assign}
          icon={UserPlus}
          look="soft"
          compact
          onPress={() => go.to('AssignPattern', { patternId })}
        />
        <Button
          label={t.edit}
          icon={Pencil}
          look="plain"
          compact
          onPress={() => go.to('Pattern', { patternId })}
        />
      </Row>
    </Card>
  );
}
