import { PIN_LENGTH, type KioskPerson, type KioskPunch } from '@attendance/contract';
import { MINUTE } from '@attendance/domain/calendar';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ApiError, failedWith } from '#client';
import { describeFailure, useFormat, useStrings } from '#i18n';
import { useClient, useDevice } from '#runtime';
import { Button, Column, Notice, Row, Text } from '#ui';
import { PinPad } from './pin-pad';
import type { TakenPunch } from './receipt';
import { strings } from './strings';
import { takePunch, type KioskOutcome } from './take-punch';

const ACTIONS = [
  { kind: 'start', icon: LogIn, look: 'primary' },
  { kind: 'end', icon: LogOut, look: 'soft' },
] as const;

interface PinStepProps {
  asksForPin: boolean;

  person: KioskPerson;
  onTaken: (punch: TakenPunch) => void;
}

/** The person says which they mean: a guess would turn one forgotten end into a day of wrong punches. */
export function PinStep({ asksForPin, person, onTaken }: PinStepProps): ReactNode {
  const t = useStrings(strings);
  const client = useClient();
  const format = useFormat();
  const device = useDevice();
  const { now } = useClient();
  const [pin, setPin] = useState('');
  const [sending, setSending] = useState<KioskPunch['kind'] | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  function explain(error: unknown): string {
    if (failedWith(error, 'already_on_shift')) return t.alreadyOnShift;
    if (failedWith(error, 'not_on_shift')) return t.notOnShift;
    if (failedWith(error, 'not_found') || failedWith(error, 'forbidden')) return t.noLongerListed;
    if (failedWith(error, 'rate_limited'))
      return t.lockedFor(format.duration(Math.ceil(error.retryAfterMs / MINUTE)));
    return error instanceof ApiError ? describeFailure(format.language, error) : t.couldNotSave;
  }

  async function submit(kind: KioskPunch['kind']): Promise<void> {
    const at = now();
    setSending(kind);
    setProblem(null);
    const outcome = await takePunch(client, person.id, kind, asksForPin ? pin : null).catch(
      (error: unknown): KioskOutcome => ({ is: 'refused', error }),
    );
    device.buzz(outcome.is === 'refused' ? 'failure' : 'success');
    setSending(null);
    if (outcome.is !== 'refused') return onTaken({ person, kind, at, outcome });
    if (!failedWith(outcome.error, 'already_on_shift')) setPin('');
    setProblem(explain(outcome.error));
  }

  const isReady = !sending && (!asksForPin || pin.length === PIN_LENGTH);
  return (
    <>
      <ScrollView contentContainerStyle={{ flexGrow: 1, gap: 12 }}>
        {problem && <Notice tone="error" title={problem} />}
        {!problem && <Text>{asksForPin ? t.typePin : t.pressButton}</Text>}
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
