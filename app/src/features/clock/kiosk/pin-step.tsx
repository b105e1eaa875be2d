import { PIN_LENGTH, type KioskPerson, type KioskPunch } from '@attendance/contract';

import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ApiError, failedWith } from '#client';
import { describeFailure, useFormat, useStrings } from '#i18n';
import { useClient, useDevice } from '#runtime';
import { Button, Column, EmptyState, Notice, Row, Text } from '#ui';
import { looseEndStrings } from '../loose-ends';
import { PinPad } from './pin-pad';
import type { TakenPunch } from './receipt';
import { strings } from './strings';
import { takePunch, type KioskOutcome, type UnclearPunch } from './take-punch';

const ACTIONS = [
  { kind: 'start', icon: LogIn, look: 'primary' },
  { kind: 'end', icon: LogOut, look: 'soft' },
] as const;

interface PinStepProps {
  asksForPin: boolean;

  person: KioskPerson;
  onSending: (isSending: boolean) => void;
  onTaken: (punch: TakenPunch) => void;
}

/** The person says which they mean: a guess would turn one forgotten end into a day of wrong punches. */
export function PinStep({ asksForPin, person, onSending, onTaken }: PinStepProps): ReactNode {
  const t = useStrings(strings);
  const client = useClient();
  const format = useFormat();
  const device = useDevice();
  const { now } = useClient();
  const [pin, setPin] = useState('');
  const [sending, setSending] = useState<KioskPunch['kind'] | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  const [unclear, setUnclear] = useState<UnclearPunch | null>(null);
  const asking = useStrings(looseEndStrings);
  useEffect(() => unclear?.release, [unclear]);

  function explain(error: unknown): string {
    if (failedWith(error, 'already_on_shift')) return t.alreadyOnShift;
    if (failedWith(error, 'not_on_shift')) return t.notOnShift;
    if (failedWith(error, 'not_found') || failedWith(error, 'forbidden')) return t.noLongerListed;

    return error instanceof ApiError ? describeFailure(format.language, error) : t.couldNotSave;
  }

  async function submit(kind: KioskPunch['kind']): Promise<void> {
    const at = now();
    setSending(kind);
    onSending(true);
    setProblem(null);
    const outcome = await takePunch(
      client,
      person.id,
      kind,
      asksForPin ? pin : null,
      unclear !== null,
    ).catch((error: unknown): KioskOutcome => ({ is: 'refused', error }));
    await unclear?.discard();
    device.buzz(
      ['counted', 'saved', 'sent_for_approval'].includes(outcome.is) ? 'success' : 'failure',
    );
    setSending(null);
    onSending(false);
    setUnclear(outcome.is === 'unclear' ? outcome : null);
    if (outcome.is === 'unclear') return;
    if (outcome.is !== 'refused') return onTaken({ person, pin, kind, at, outcome });
    if (!failedWith(outcome.error, 'already_on_shift')) setPin('');
    setProblem(explain(outcome.error));
  }

  if (unclear)
    return (
      <>
        <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
          <EmptyState icon={ArrowLeftRight} title={asking.whichWay} body={t.stillOpen} />
        </ScrollView>
        {ACTIONS.map(({ kind, icon }) => (
          <Button
            key={kind}
            icon={icon}
            look="soft"
            label={kind === 'start' ? asking.arriving : asking.leaving}
            busy={sending === kind}
            disabled={sending !== null}
            onPress={() => submit(kind)}
          />
        ))}
      </>
    );

  const prompt = sending ? t.checkingPin : t.typePin;
  const isReady = !sending && (!asksForPin || pin.length === PIN_LENGTH);
  return (
    <>
      <ScrollView contentContainerStyle={{ flexGrow: 1, gap: 12 }}>
        {problem && <Notice tone="error" title={problem} />}
        {!problem && <Text>{asksForPin ? prompt : t.pressButton}</Text>}
        {asksForPin ? (
          // Keyed, so that after a refusal it takes the keyboard back from the button.
          <PinPad key={problem} pin={pin} onChange={setPin} />
        ) : (
          <Notice icon={WifiOff} {...t.noPinOffline} />
        )}
      </ScrollView>
      <Row wrap gap={8}>
        {ACTIONS.map(({ kind, ...appearance }) => (
          <Column key={kind} style={{ flexGrow: 1, flexBasis: 110 }}>
            <Button
              {...appearance}
              label={t.actions[kind]}
              busy={sending === kind}
              disabled={!isReady}
              onPress={() => submit(kind)}
            />
          </Column>
        ))}
      </Row>
    </>
  );
}
