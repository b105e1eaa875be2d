import type { KioskPerson, KioskPunch } from '@attendance/contract';
import { SECOND, type Instant } from '@attendance/domain/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { readLooseEnd } from '#client';
import { useFormat, useStrings } from '#i18n';
import { Button, Card, Column, Icon, Notice, Text, TONES, useColors } from '#ui';
import { ForgottenEnd } from './forgotten-end';
import { strings } from './strings';
import type { KioskOutcome } from './take-punch';
import { useIsOnItsSide } from './use-is-on-its-side';

const LOOKS = {
  counted: { ...TONES.primary, glyph: CircleCheck, shownMs: 5 * SECOND },
  waiting: { ...TONES.attention, glyph: Hourglass, shownMs: 10 * SECOND },
};

export interface TakenPunch {
  person: KioskPerson;
  /** In memory only, to vouch for an answer about the last shift. */
  pin: string;
  kind: KioskPunch['kind'];
  jobId?: string | null;
  at: Instant;
  outcome: Exclude<KioskOutcome, { is: 'refused' | 'unclear' }>;
}

interface ReceiptProps extends TakenPunch {
  onNextPerson: () => void;
  onNobodyNext: () => void;
}

export function Receipt({
  person,
  pin,
  kind,
  jobId,
  at,
  outcome,
  onNextPerson,
  onNobodyNext,
}: ReceiptProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const colors = useColors();
  const isOnItsSide = useIsOnItsSide();
  const { ink, ground, glyph, shownMs } = outcome.is === 'counted' ? LOOKS.counted : LOOKS.waiting;

  const [forgotten, setForgotten] = useState(
    outcome.is === 'counted' ? outcome.shift.forgotten : undefined,
  );
  const finish = useEffectEvent(onNobodyNext);
  useEffect(() => {
    if (forgotten) return undefined;
    const timer = setTimeout(() => finish(), shownMs);
    return () => clearTimeout(timer);
  }, [shownMs, forgotten]);

  function describe(): [title: string, body: string] {
    if (outcome.is === 'unchecked' || outcome.is === 'locked_out')
      return [t.notChecked[outcome.is], t.goesToManager[kind](format.time(at))];
    if (outcome.is !== 'counted') return [t.saved[kind](format.time(at)), t.waits[outcome.is]];
    const { startAt, endAt } = outcome.shift;
    const job = person.jobs?.find(({ id }) => id === jobId)?.name;
    if (endAt && kind === 'break') return [t.breakStarted(format.time(endAt)), t.comeBack];
    if (endAt) return [t.ended(format.time(endAt)), t.workedSince(format.time(startAt))];
    const title = kind === 'switch' ? t.switched(format.time(at)) : t.started(format.time(startAt));
    return [title, job ? `${job} · ${t.goodShift}` : t.goodShift];
  }
  const [title, body] = describe();

  if (forgotten)
    return (
      <Card grow>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ gap: 12 }}>
          <Notice tone="primary" icon={glyph} title={title} body={person.displayName} />
          <ForgottenEnd
            end={readLooseEnd(forgotten)}
            memberId={person.id}
            pin={pin}
            onDone={() => setForgotten(undefined)}
          />
        </ScrollView>
      </Card>
    );

  return (
    <Card grow style={{ backgroundColor: colors[ground] }}>
      <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
        <Column role="alert" align="center" gap={isOnItsSide ? 4 : 12}>
          <Icon glyph={glyph} color={ink} size={isOnItsSide ? 40 : 72} />
          <Text variant="figure" align="center">
            {person.displayName}
          </Text>
          <Text variant="title" color={ink} align="center">
            {title}
          </Text>
          <Text align="center">{body}</Text>
        </Column>
      </ScrollView>
      <Button label={t.next} onPress={onNextPerson} />
    </Card>
  );
}
