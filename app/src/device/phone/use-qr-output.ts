import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

/** One array for good, because the library rebuilds the camera's session for each new one. */
const FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Android's reader, which is Google's ML Kit. */
export function useQrOutput(onCode: (payload: string) => void): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned(codes) {
      for (const { rawValue } of codes) if (rawValue) onCode(rawValue);
    },
    // One frame could not be read, and the next is on its way.
    onError: () => undefined,
  });
}
