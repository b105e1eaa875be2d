import type { Camera, DevicePermission } from '../ports';
import { closeCamera, openCamera, Scanner } from './scanner';

const ACCESS: Record<PermissionState, DevicePermission> = {
  prompt: 'not_asked',
  denied: 'blocked',
  granted: 'granted',
};

export const camera: Camera = {
  Scanner,

  async access() {
    if (!navigator.mediaDevices) return 'unavailable';
    return ACCESS[(await navigator.permissions.query({ name: 'camera' })).state];
  },

  async requestAccess() {
    try {
      closeCamera(await openCamera());
      return 'granted';
    } catch (error) {
      return error instanceof DOMException && error.name === 'NotAllowedError'
        ? 'blocked'
        : 'unavailable';
    }
  },
};
