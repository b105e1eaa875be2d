import type { ComponentType } from 'react';
import type { DevicePermission } from './permission';

export interface ScannerProps {
  torch: boolean;
  /** Called many times for one code. */
  onCode: (payload: string) => void;
  onReady: (camera: { hasTorch: boolean }) => void;
  onFailure: () => void;
}

export interface Camera {
  access(): Promise<DevicePermission>;
  requestAccess(): Promise<DevicePermission>;
  /** Fills its parent with the preview, and holds the camera for as long as it is mounted. */
  Scanner: ComponentType<ScannerProps>;
}
