import { IS_IOS } from './native-module';

/** vision-camera has no JavaScript that runs without its C++, so the whole package is stood in for. */
export class CameraSystem {
  status = 'authorized';
  statusAfterPrompt = 'authorized';
  devices = { back: { id: 'back', hasTorch: true } };

  /** One frame with these codes in it. One that is seen but cannot be read has no payload. */
  show({ outputs: [output] }, ...payloads) {
    if (output.types?.includes('qr')) output.onObjectsScanned(payloads.map((value) => ({ value })));
    if (output.barcodeFormats?.includes('qr-code'))
      output.onBarcodeScanned(payloads.map((rawValue) => ({ rawValue })));
  }

  packages = {
    'react-native-vision-camera': () => ({
      Camera: 'CameraView',
      useObjectOutput: IS_IOS ? (options) => options : undefined,
      isScannedCode: (object) => 'value' in object,
      getDefaultCameraDevice: async (position) => this.devices[position],
      VisionCamera: Object.defineProperty(
        {
          requestCameraPermission: async () =>
            (this.status = this.statusAfterPrompt) === 'authorized',
        },
        'cameraPermissionStatus',
        { get: () => this.status },
      ),
    }),
    'react-native-vision-camera-barcode-scanner': () => {
      if (IS_IOS) throw new Error('BarcodeScannerFactory has not been registered');
      return { useBarcodeScannerOutput: (options) => options };
    },
  };
}
