import type { Instant } from '@attendance/domain/calendar';
import type { LooseEnd } from '@attendance/domain/workday';
import Coffee from 'lucide-react-native/icons/coffee';
import LogOut from 'lucide-react-native/icons/log-out';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { canLocate } from '#client';
import { useFormat, useStrings } from '#i18n';
import { useAction, useClient, useGo, useSignal, useWhen } from '#runtime';
import { useToast } from '#ui';
import { ActualEndForm, looseEndStrings } from '../../clock/loose-ends';
import { NoteCard } from './note-card';
import { usePunch } from './use-punch';

/** Asks how a shift really ended, until it is answered. */
export function LooseEndCard({ end }: { end: LooseEnd }): ReactNode {
  const t = useStrings(looseEndStrings);
  const when = useWhen();
  const toast = useToast();
  const go = useGo();
  const { wallClock } = useFormat();
  const { punch, watch } = useClient();
  const access = useSignal(watch.access);
  const resume = usePunch(punch.resume);

  async function send(endAt?: Instant): Promise<void> {
    await punch.giveActualEnd(end, endAt);
    if (endAt) toast(t.sent);
  }
  const answer = useAction(send);

  if (end.kind === 'forgotten')
    return (
      <NoteCard
        icon={TimerOff}
        color="attention"
        title={t.whenDidItEnd}
        body={t.neverEnded(when(end.startAt))}
      >
        <ActualEndForm end={end} onSend={send} />
      </NoteCard>
    );

  const exit = { icon: LogOut, color: 'attention', title: t.autoExit(when(end.endAt)) } as const;
  const didLeave = { label: t.didLeave, look: 'plain', onPress: () => answer.run() } as const;
  const { backAt } = end;

  if (end.kind === 'no_return') {
    const ask = (): void => go.to('MissingShift', { date: wallClock.dateAt(end.endAt) });
    return (
      <NoteCard
        icon={Coffee}
        color="attention"
        title={t.noReturn(when(end.endAt))}
        body={t.ifWorkedOn}
        actions={[didLeave, { label: t.workedOn, onPress: ask }]}
      />
    );
  }
  if (end.kind === 'exit_earlier')
    return (
      <NoteCard {...exit} body={t.ifStayedLonger}>
        <ActualEndForm end={end} onSend={send} otherwise={didLeave} />
      </NoteCard>
    );
  if (backAt !== null)
    return (
      <NoteCard
        {...exit}
        body={t.ifStayedUntil(when(backAt))}
        actions={[didLeave, { label: t.neverLeft, onPress: () => answer.run(backAt) }]}
      />
    );
  return (
    <NoteCard
      {...exit}
      body={t.ifStillHere}
      actions={[
        didLeave,
        canLocate(access) && { label: t.stillHere, busy: resume.busy, onPress: resume.run },
      ]}
    />
  );
}
