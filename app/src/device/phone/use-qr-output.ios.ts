import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

const TYPES: ScannedObjectType[] = ['qr'];

/**
 * The system's own reader. `package.json` keeps ML Kit out of the iOS app, which could otherwise
 * not be built for an Apple silicon simulator.
 */
export function useQrOutput(onCode: (payload: string) => void): CameraOutput {
  return useObjectOutput({
    types: TYPES,
    onObjectsScanned(objects) {
      for (const { value } of objects.filter(isScannedCode)) if (value) onCode(value);
    },
  });
}
