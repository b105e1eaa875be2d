import { VisionCamera, type PermissionStatus } from 'react-native-vision-camera';
import type { Camera, DevicePermission } from '../ports';
import { findCamera, Scanner } from './scanner';

const ACCESS: Record<PermissionStatus, DevicePermission> = {
  'not-determined': 'not_asked',
  authorized: 'granted',
  denied: 'blocked',
  restricted: 'blocked',
};

async function access(): Promise<DevicePermission> {
  const permission = ACCESS[VisionCamera.cameraPermissionStatus];
  return permission === 'blocked' || (await findCamera()) ? permission : 'unavailable';
}

export const camera: Camera = {
  Scanner,
  access,

  async requestAccess() {
    await VisionCamera.requestCameraPermission();
    const answer = await access();
    // After a refusal that Android will let the app follow up, the library says "not determined".
    return answer === 'not_asked' ? 'denied' : answer;
  },
};
