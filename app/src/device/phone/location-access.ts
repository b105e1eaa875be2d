import * as Location from 'expo-location';
import type { LocationAccess, WatchReach } from '../ports';
import { permissionOf } from './permission';

export async function access(): Promise<LocationAccess> {
  // First, because iOS reports every app as refused while location is off for the whole phone.
  if (!(await Location.hasServicesEnabledAsync())) return 'services_off';
  const response = await Location.getForegroundPermissionsAsync();
  const permission = permissionOf(response);
  if (permission !== 'granted') return permission;
  if (response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse')
    return 'approximate';
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'always' : 'while_in_use';
}

export async function requestAccess(reach: WatchReach): Promise<LocationAccess> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  // Android ignores a request for the background unless it comes second.
  if (granted && reach === 'background') await Location.requestBackgroundPermissionsAsync();
  return access();
}
