import type { DirectionDoubt } from '@attendance/domain/workday';
import Coffee from 'lucide-react-native/icons/coffee';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { canLocate } from '#client';
import { useStrings } from '#i18n';
import { useClient, useGo, useMembership, useSignal } from '#runtime';
import { Button } from '#ui';
import { strings } from './strings';
import { usePunch } from './use-punch';

interface StartButtonsProps {
  hasZones: boolean;
  isOnBreak: boolean;
  /** With one, the ways to end are offered too, and the button that is pressed is the answer. */
  doubt: DirectionDoubt | null;
}

export function StartButtons({ hasZones, isOnBreak, doubt }: StartButtonsProps): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const { punch, watch } = useClient();
  const byLocation = canLocate(useSignal(watch.access)) && hasZones;
  const start = usePunch(punch.start);
  return (
    <>
      {doubt && <EndButtons isMain={false} mayPause={doubt.kind === 'left_open'} />}
      <Button
        label={t.scanToStart}
        icon={ScanLine}
        look={byLocation ? 'soft' : 'primary'}
        disabled={start.busy}
        onPress={() => go.to('Scan', { to: 'start' })}
      />
      {byLocation && (
        <Button
          label={isOnBreak ? t.backFromBreak : t.startWithLocation}
          icon={MapPin}
          busy={start.busy}
          onPress={start.run}
        />
      )}
    </>
  );
}

export function EndButtons({
  isMain = true,
  mayPause = true,
}: {
  isMain?: boolean;
  mayPause?: boolean;
}): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const { company } = useMembership();
  const pause = usePunch(useClient().punch.takeBreak);
  return (
    <>
      {mayPause && company.allowBreaks && (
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
