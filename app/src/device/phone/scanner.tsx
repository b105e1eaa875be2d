import { useEffect, useEffectEvent, useState, type ComponentType, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  type CameraDevice,
  type CameraOutput,
} from 'react-native-vision-camera';
import type { ScannerProps } from '../ports';
import type { QrReaderProps } from './qr-reader';

export async function findCamera(): Promise<CameraDevice | undefined> {
  return (await getDefaultCameraDevice('back')) ?? getDefaultCameraDevice('front');
}

interface Equipment {
  device: CameraDevice;
  Reader: ComponentType<QrReaderProps>;
}

async function findEquipment(): Promise<Equipment> {
  // ML Kit's module throws as it loads wherever its native half is left out, as it is on iOS.
  const [device, { QrReader }] = await Promise.all([
    findCamera(),
    Platform.OS === 'ios' ? import('./system-qr-reader') : import('./ml-kit-qr-reader'),
  ]);
  if (!device) throw new Error('This device has no camera');
  return { device, Reader: QrReader };
}

/** The library's own `CodeScanner` has no torch, and throws until it has found a camera. */
export function Scanner(props: ScannerProps): ReactNode {
  const [equipment, setEquipment] = useState<Equipment>();
  const onNoCamera = useEffectEvent(props.onFailure);
  useEffect(() => {
    findEquipment().then(setEquipment, () => onNoCamera());
  }, []);

  if (!equipment) return null;
  const { device, Reader } = equipment;
  return (
    <Reader onCode={props.onCode}>
      {(output) => <Preview {...props} device={device} output={output} />}
    </Reader>
  );
}

function Preview({
  device,
  output,
  torch,
  onReady,
  onFailure,
}: ScannerProps & { device: CameraDevice; output: CameraOutput }): ReactNode {
  // Setting the torch, even to off, is an error on Android until the camera has opened.
  const [hasStarted, setHasStarted] = useState(false);
  const [torchMode, setTorchMode] = useState<'on' | 'off'>();
  if (hasStarted && torch !== (torchMode === 'on')) setTorchMode(torch ? 'on' : 'off');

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
