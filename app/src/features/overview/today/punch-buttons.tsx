import { justEnded } from '@attendance/domain/workday';
import Coffee from 'lucide-react-native/icons/coffee';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
import { canLocate } from '#client';
import { useStrings } from '#i18n';
import { useClient, useGo, useSignal } from '#runtime';
import { Button, useConfirm } from '#ui';
import { JobSheet } from '../../clock/job-choice';
import { strings } from './strings';
import { useEarlyReturnWarning } from './use-early-return-warning';
import { usePunch } from './use-punch';
import type { WorkInView } from './use-work';

/** In a doubt the ways to end are offered too, and the button that is pressed is the answer. */
export function StartButtons({ work }: { work: WorkInView }): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const confirm = useConfirm();
  const { punch, watch } = useClient();
  const { today, shifts, doubt, now } = work;
  const byLocation = canLocate(useSignal(watch.access)) && Boolean(today?.zones.length);
  const start = usePunch((jobId?: string | null) => punch.start(undefined, jobId));
  const warning = useEarlyReturnWarning(work);
  const [isPicking, setIsPicking] = useState(false);

  async function startHere(): Promise<void> {
    if (warning && !(await confirm(warning))) return;
    if (work.mustPickJob) setIsPicking(true);
    else await start.run();
  }

  return (
    <>
      {doubt && (
        <EndButtons isMain={false} mayPause={work.allowsBreaks && doubt.kind === 'left_open'} />
      )}
      <Button
        label={t.scanToStart}
        icon={ScanLine}
        look={byLocation ? 'soft' : 'primary'}
        disabled={start.busy}
        onPress={() => go.to('Scan', { to: 'start' })}
      />
      {byLocation && (
        <Button
          label={
            justEnded(shifts, now)?.endMethod === 'break' ? t.backFromBreak : t.startWithLocation
          }
          icon={MapPin}
          busy={start.busy}
          onPress={startHere}
        />
      )}
      {isPicking && (
        <JobSheet jobs={today?.jobs ?? []} onPick={start.run} onClose={() => setIsPicking(false)} />
      )}
    </>
  );
}

export function EndButtons({
  isMain = true,
  mayPause,
}: {
  isMain?: boolean;
  mayPause: boolean;
}): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const pause = usePunch(useClient().punch.takeBreak);

  return (
    <>
      {mayPause && (
        <Button
          label={t.takeBreak}
          icon={Coffee}
          look={isMain ? 'soft' : 'plain'}
          busy={pause.busy}
          onPress={pause.run}
        />
      )}
      <Button
        label={t.scanToEnd}
        icon={ScanLine}
        look={isMain ? 'primary' : 'soft'}
        disabled={pause.busy}
        onPress={() => go.to('Scan', { to: 'end' })}
      />
    </>
  );
}
