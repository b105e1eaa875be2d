import type { Camera, DevicePermission } from '../ports';
import { cameraPermission, closeCamera, isRefusal, openCamera, Scanner } from './scanner';

const ACCESS: Record<PermissionState, DevicePermission> = {
  prompt: 'not_asked',
  denied: 'blocked',
  granted: 'granted',
};

export const camera: Camera = {
  Scanner,

  async access() {
    if (!navigator.mediaDevices) return 'unavailable';
    return ACCESS[await cameraPermission.state()];
  },

  async requestAccess() {
    try {
      closeCamera(await openCamera());
      return 'granted';
    } catch (error) {
      return isRefusal(error) ? 'blocked' : 'unavailable';
    }
  },
};
