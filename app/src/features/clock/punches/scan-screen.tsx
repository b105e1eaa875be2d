import { useIsFocused } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useEffect, type ReactNode } from 'react';
import { canLocate } from '#client';
import { useStrings } from '#i18n';
import { useAction, useClient, useGo, useMembership, useParams, useSignal } from '#runtime';
import { Button, EmptyState, Screen, Skeleton } from '#ui';
import { useAnnounce, useWork } from '../../overview/today';
import { useLocationHelp } from '../consent';
import { looseEndStrings } from '../loose-ends';
import { CameraGate } from './camera-gate';
import { strings } from './strings';
import { useDirection, type Direction } from './use-direction';

/** A tab stays mounted out of view, where it must hold neither the camera nor the last visit's choice. */
export default function ScanScreen(): ReactNode {
  const isFocused = useIsFocused();
  const [{ to }, setParams] = useParams<'Scan'>();
  useEffect(() => {
    if (!isFocused && to) setParams({ to: undefined });
  });
  return isFocused && <Visit key={to} asked={to} />;
}

function Visit({ asked }: { asked: Direction | undefined }): ReactNode {
  const t = useStrings(strings);
  const { whichWay, arriving, leaving } = useStrings(looseEndStrings);
  const { direction, doubt, choose } = useDirection(asked, useWork());

  if (direction)
    return (
      <Screen title={t.titles[direction]} width="narrow">
        <PunchScanner direction={direction} />
      </Screen>
    );
  const choices = (
    <>
      <Button label={arriving} look="soft" onPress={() => choose('start')} />
      <Button label={leaving} look="soft" onPress={() => choose('end')} />
    </>
  );
  return (
    <Screen title={t.title} width="narrow" footer={doubt && choices}>
      {doubt ? <EmptyState icon={ArrowLeftRight} title={whichWay} body={doubt} /> : <Skeleton />}
    </Screen>
  );
}

function PunchScanner({ direction }: { direction: Direction }): ReactNode {
  const go = useGo();
  const { punch, watch } = useClient();
  const { company } = useMembership();
  const hasLocation = canLocate(useSignal(watch.access));
  const help = useLocationHelp();
  const announce = useAnnounce();

  const scan = useAction(async (payload: string) => {
    try {
      void announce(await punch[direction](payload));
    } finally {
      go.instead('Today');
    }
  });

  if (direction === 'start' && !company.allowQrWithoutLocation && !hasLocation)
    return help && <EmptyState icon={MapPinOff} tone="attention" {...help} />;
  return <CameraGate onScan={scan.run} />;
}
