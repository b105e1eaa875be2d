import type { ReactNode } from 'react';
import type { CameraOutput } from 'react-native-vision-camera';

export interface QrReaderProps {
  onCode: (payload: string) => void;
  /** Draws the camera that feeds this output. */
  children: (output: CameraOutput) => ReactNode;
}
