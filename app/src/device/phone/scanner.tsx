import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, getDefaultCameraDevice, type CameraDevice } from 'react-native-vision-camera';
import type { ScannerProps } from '../ports';
import { useQrOutput } from './use-qr-output';

export async function findCamera(): Promise<CameraDevice | undefined> {
  return (await getDefaultCameraDevice('back')) ?? getDefaultCameraDevice('front');
}

/** The library's own `CodeScanner` has no torch, and throws until it has found a camera. */
export function Scanner({ torch, onCode, onReady, onFailure }: ScannerProps): ReactNode {
  const [device, setDevice] = useState<CameraDevice>();
  const onNoCamera = useEffectEvent(onFailure);
  const output = useQrOutput(onCode);

  useEffect(() => {
    findCamera().then(
      (found) => (found ? setDevice(found) : onNoCamera()),
      () => onNoCamera(),
    );
  }, []);

  // Setting the torch, even to off, is an error on Android until the camera has opened.
  const [hasStarted, setHasStarted] = useState(false);
  const [torchMode, setTorchMode] = useState<'on' | 'off'>();
  if (hasStarted && torch !== (torchMode === 'on')) setTorchMode(torch ? 'on' : 'off');

  if (!device) return null;
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      isActive
      device={device}
      outputs={[output]}
      torchMode={device.hasTorch ? torchMode : undefined}
      // Android's quicker preview ignores rounded corners and screen transitions.
      implementationMode="compatible"
      onStarted={() => {
        setHasStarted(true);
        onReady({ hasTorch: device.hasTorch });
      }}
      onError={() => onFailure()}
    />
  );
}
