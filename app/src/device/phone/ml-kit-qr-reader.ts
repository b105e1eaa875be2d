import type { ReactNode } from 'react';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { QrReaderProps } from './qr-reader';

/** One array for good, because the library rebuilds the camera's session for each new one. */
const FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Android's reader, which is Google's ML Kit. */
export function QrReader({ onCode, children }: QrReaderProps): ReactNode {
  const output = useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned(codes) {
      for (const { rawValue } of codes) if (rawValue) onCode(rawValue);
    },
    // One frame could not be read, and the next is on its way.
    onError: () => undefined,
  });
  return children(output);
}
