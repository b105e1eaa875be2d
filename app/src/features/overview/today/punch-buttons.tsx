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

export function StartButtons({
  hasZones,
  isOnBreak,
}: {
  hasZones: boolean;
  isOnBreak: boolean;
}): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const { punch, watch } = useClient();
  const byLocation = canLocate(useSignal(watch.access)) && hasZones;
  const start = usePunch(punch.start);
  return (
    <>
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

export function EndButtons(): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const { company } = useMembership();
  const pause = usePunch(useClient().punch.takeBreak);
  return (
    <>
      {company.allowBreaks && (
        <Button
          label={t.takeBreak}
          icon={Coffee}
          look="soft"
          busy={pause.busy}
          onPress={pause.run}
        />
      )}
      <Button
        label={t.scanToEnd}
        icon={ScanLine}
        disabled={pause.busy}
        onPress={() => go.to('Scan', { to: 'end' })}
      />
    </>
  );
}
