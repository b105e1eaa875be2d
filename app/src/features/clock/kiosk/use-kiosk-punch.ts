import type { KioskPerson, KioskPunch } from '@attendance/contract';
import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { ApiError, failedWith } from '#client';
import { describeFailure, useFormat, useStrings } from '#i18n';
import { useClient } from '#runtime';
import type { TakenPunch } from './receipt';
import { strings } from './strings';
import { takePunch, type KioskChoice, type KioskOutcome, type UnclearPunch } from './take-punch';

export interface KioskPunchEvents {
  onSending: (isSending: boolean) => void;
  onTaken: (punch: TakenPunch) => void;
}

interface KioskPunching {
  pin: string;
  setPin: Dispatch<SetStateAction<string>>;
  sending: KioskPunch['kind'] | null;
  problem: string | null;
  unclear: UnclearPunch | null;
  submit: (choice: KioskChoice) => Promise<void>;
}

export function useKioskPunch(
  person: KioskPerson,
  asksForPin: boolean,
  { onSending, onTaken }: KioskPunchEvents,
): KioskPunching {
  const t = useStrings(strings);
  const client = useClient();
  const { language } = useFormat();
  const [pin, setPin] = useState('');
  const [sending, setSending] = useState<KioskPunch['kind'] | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const [unclear, setUnclear] = useState<UnclearPunch | null>(null);

  useEffect(() => unclear?.release, [unclear]);

  function explain(error: unknown, kind: KioskPunch['kind']): string {
    if (failedWith(error, 'already_on_shift')) return t.alreadyOnShift;
    if (failedWith(error, 'not_on_shift')) return kind === 'end' ? t.notOnShift : t.startFirst;
    if (failedWith(error, 'not_found') || failedWith(error, 'forbidden')) return t.noLongerListed;
    return error instanceof ApiError ? describeFailure(language, error) : t.couldNotSave;
  }

  async function submit(choice: KioskChoice): Promise<void> {
    const { kind, jobId } = choice;
    const at = client.now();
    setSending(kind);
    onSending(true);
    setProblem(null);
    const outcome = await takePunch(client, person.id, choice, asksForPin ? pin : null).catch(
      (error: unknown): KioskOutcome => ({ is: 'refused', error }),
    );
    await unclear?.discard();
    client.device.buzz(
      ['counted', 'saved', 'sent_for_approval'].includes(outcome.is) ? 'success' : 'failure',
    );
    setSending(null);
    onSending(false);
    setUnclear(outcome.is === 'unclear' ? outcome : null);
    if (outcome.is === 'unclear') return;
    if (outcome.is !== 'refused') return onTaken({ person, pin, kind, jobId, at, outcome });
    if (!failedWith(outcome.error, 'already_on_shift')) setPin('');
    setProblem(explain(outcome.error, kind));
  }

  return { pin, setPin, sending, problem, unclear, submit };
}
