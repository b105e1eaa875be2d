import { PermissionStatus, type PermissionResponse } from 'expo';
import type { Permission } from '../ports';

export function permissionOf({
  status,
  canAskAgain,
}: PermissionResponse): Exclude<Permission, 'unavailable'> {
  if (status === PermissionStatus.GRANTED) return 'granted';
  if (status === PermissionStatus.UNDETERMINED) return 'not_asked';
  return canAskAgain ? 'denied' : 'blocked';
}
