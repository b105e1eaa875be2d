import type { Today } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import { justEnded, type KnownShift } from '@attendance/domain/workday';
import LogOut from 'lucide-react-native/icons/log-out';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { canLocate } from '#client';
import { useFormat, useStrings } from '#i18n';
import { useClient, useGo, useSignal } from '#runtime';
import { NoteCard } from './note-card';
import { strings } from './strings';
import { usePunch } from './use-punch';

interface CutShortCardProps {
  today: Today;
  shifts: KnownShift[];
  now: Instant;
}

/** For a latest shift that the person did not end themselves. */
export function CutShortCard({ today, shifts, now }: CutShortCardProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const go = useGo();
  const { punch, watch } = useClient();
  const access = useSignal(watch.access);
  const resume = usePunch(punch.resume);

  const ended = justEnded(shifts, now);
  if (ended?.endMethod === 'auto_exit')
    return (
      <NoteCard
        icon={LogOut}
        color="attention"
        title={t.autoExit(format.time(ended.endAt))}
        body={t.autoExitBody}
        actions={[
          canLocate(access) && { label: t.stillHere, busy: resume.busy, onPress: resume.run },
        ]}
      />
    );

  const latest = today.shifts.at(-1);
  if (latest?.endMethod !== 'timeout' || !latest.needsReview) return null;
  return (
    <NoteCard
      icon={TimerOff}
      color="attention"
      title={t.timedOut}
      body={t.timedOutBody}
      actions={[
        { label: t.askForCorrection, onPress: () => go.to('CorrectShift', { shiftId: latest.id }) },
      ]}
    />
  );
}
