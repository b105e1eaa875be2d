import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useState, type ReactNode } from 'react';
import { commonStrings, useStrings } from '#i18n';
import { useDevice, useSignal } from '#runtime';
import { EmptyState } from '#ui';
import type { DevicePermission } from '../../../device/ports';
import { strings } from './strings';
import { Viewfinder } from './viewfinder';

/** The viewfinder, or what stands in its way. */
export function CameraGate({ onScan }: { onScan: (payload: string) => unknown }): ReactNode {
  const t = useStrings(strings);
  const { tryAgain } = useStrings(commonStrings);
  const { camera, foreground, openSettings } = useDevice();
  const isInFront = useSignal(foreground);
  const [access, setAccess] = useState<DevicePermission>();

  // Asked again on each return, which may be from the system's settings.
  useEffect(() => {
    if (isInFront) camera.access().then(setAccess, () => setAccess('not_asked'));
  }, [camera, isInFront]);

  const ask = (): Promise<void> => camera.requestAccess().then(setAccess);
  // Safari may ask again as the camera opens, and be refused.
  const explainFailure = (): Promise<void> =>
    camera.access().then(
      (now) => setAccess(now === 'blocked' ? now : 'unavailable'),
      () => setAccess('unavailable'),
    );
  const retry = { label: tryAgain, onPress: ask };
  const obstacle = { icon: CameraOff, tone: 'attention', title: t.cameraNeeded } as const;

  switch (access) {
    case undefined:
      return null;
    case 'granted':
      return <Viewfinder onScan={onScan} onFailure={explainFailure} />;
    case 'not_asked':
    case 'denied':
      return (
        <EmptyState
          icon={Camera}
          title={t.cameraNeeded}
          body={t.cameraWhy}
          action={{ label: t.allowCamera, look: 'primary', onPress: ask }}
        />
      );
    case 'blocked':
      if (!openSettings)
        return <EmptyState {...obstacle} body={t.cameraBlockedInBrowser} action={retry} />;
      return (
        <EmptyState
          {...obstacle}
          body={t.cameraBlocked}
          action={{ label: t.openSettings, onPress: openSettings }}
        />
      );
    case 'unavailable':
      return <EmptyState {...obstacle} title={t.noCamera} body={t.noCameraBody} action={retry} />;
  }
}
