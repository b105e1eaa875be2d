import type { KioskPerson, KioskPunch } from '@attendance/contract';
import { SECOND, type Instant } from '@attendance/domain/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Button, Card, Column, Icon, Text, TONES, useColors } from '#ui';
import { strings } from './strings';
import type { KioskOutcome } from './take-punch';

const LOOKS = {
  counted: { ...TONES.primary, glyph: CircleCheck, shownMs: 5 * SECOND },
  waiting: { ...TONES.attention, glyph: Hourglass, shownMs: 10 * SECOND },
};

export interface TakenPunch {
  person: KioskPerson;
  kind: KioskPunch['kind'];
  at: Instant;
  outcome: Exclude<KioskOutcome, { is: 'refused' }>;
}

interface ReceiptProps extends TakenPunch {
  onNextPerson: () => void;
  onNobodyNext: () => void;
}

export function Receipt({
  person,
  kind,
  at,
  outcome,
  onNextPerson,
  onNobodyNext,
}: ReceiptProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const colors = useColors();
  const { ink, ground, glyph, shownMs } = outcome.is === 'counted' ? LOOKS.counted : LOOKS.waiting;

  const finish = useEffectEvent(onNobodyNext);
  useEffect(() => {
    const timer = setTimeout(() => finish(), shownMs);
    return () => clearTimeout(timer);
  }, [shownMs]);

  function describe(): [title: string, body: string] {
    if (outcome.is !== 'counted') return [t.saved[kind](format.time(at)), t.waits[outcome.is]];
    const { startAt, endAt } = outcome.shift;
    return endAt
      ? [t.ended(format.time(endAt)), t.workedSince(format.time(startAt))]
      : [t.started(format.time(startAt)), t.goodShift];
  }
  const [title, body] = describe();

  return (
    <Card grow style={{ backgroundColor: colors[ground] }}>
      <Column role="alert" grow align="center" justify="center">
        <Icon glyph={glyph} color={ink} size={72} />
        <Text variant="figure" align="center">
          {person.displayName}
        </Text>
        <Text variant="title" color={ink} align="center">
          {title}
        </Text>
        <Text align="center">{body}</Text>
      </Column>
      <Button label={t.next} onPress={onNextPerson} />
    </Card>
  );
}
