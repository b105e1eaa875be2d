import { PermissionStatus, type PermissionResponse } from 'expo';
import type { Withheld } from '../ports';

export function permissionOf({ status, canAskAgain }: PermissionResponse): Withheld | 'granted' {
  if (status === PermissionStatus.GRANTED) return 'granted';
  if (status === PermissionStatus.UNDETERMINED) return 'not_asked';
  return canAskAgain ? 'denied' : 'blocked';
}
