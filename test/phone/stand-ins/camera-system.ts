/** vision-camera has no JavaScript that runs without its C++, so the whole package is stood in for. */
export class CameraSystem {
  status = 'authorized';
  statusAfterPrompt = 'authorized';
  devices = { back: { id: 'back', hasTorch: true } };

  packages = {
    'react-native-vision-camera': () => ({
      Camera: 'CameraView',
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
    'react-native-vision-camera-barcode-scanner': () => ({
      useBarcodeScannerOutput: (options) => options,
    }),
  };
}
