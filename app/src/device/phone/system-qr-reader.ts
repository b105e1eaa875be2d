import type { ReactNode } from 'react';
import { isScannedCode, useObjectOutput, type ScannedObjectType } from 'react-native-vision-camera';
import type { QrReaderProps } from './qr-reader';

const TYPES: ScannedObjectType[] = ['qr'];

/**
 * The system's own reader. `package.json` keeps ML Kit out of the iOS app, which could otherwise
 * not be built for an Apple silicon simulator.
 */
export function QrReader({ onCode, children }: QrReaderProps): ReactNode {
  const output = useObjectOutput({
    types: TYPES,
    onObjectsScanned(objects) {
      for (const { value } of objects.filter(isScannedCode)) if (value) onCode(value);
    },
  });
  return children(output);
}
