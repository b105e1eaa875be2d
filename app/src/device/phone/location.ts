import { SECOND } from '@attendance/domain/calendar';
import { isClearOf } from '@attendance/domain/zones';
import { Platform } from 'react-native';
import type { LocationService, Signal, Unsubscribe, WatchedZone, WatchReach } from '../ports';
import { followFixes, freshFix, lastFix } from './fixes';
import {
  hasGeofence,
  onFenceNews,
  onPossibleExit,
  reportPossibleExit,
  startGeofence,
  stopGeofence,
} from './geofence';
import { access, requestAccess } from './location-access';

const WALKING_PACE = { timeInterval: 10 * SECOND, distanceInterval: 20 };

export function createLocationService(foreground: Signal<boolean>): LocationService {
  let watched: { zone: WatchedZone; reach: WatchReach } | undefined;
  let stopFollowing: Unsubscribe | undefined;

  /** The only watch under "while in use", and minutes quicker than a geofence under "always". */
  function followWhileInView(): void {
    stopFollowing?.();
    stopFollowing = undefined;
    if (!watched || !foreground.get()) return;
    const { zone } = watched;
    stopFollowing = followFixes(WALKING_PACE, (fix) => {
      if (isClearOf([zone], fix)) void reportPossibleExit('fix');
    });
  }

  foreground.subscribe(() => {
    followWhileInView();
    // Android forgets its fences when location is switched off, and may fail to set one silently.
    if (Platform.OS === 'android' && foreground.get() && watched?.reach === 'background')
      startGeofence(watched.zone).catch(() => undefined);
  });

  return {
    access,
    requestAccess,
    freshFix,
    lastFix,
    onPossibleExit,
    onFenceNews,

    async watch(zone, isResumed) {
      const reach = (await access()) === 'always' ? 'background' : 'foreground';
      watched = { zone, reach };
      followWhileInView();
      if (reach === 'foreground') await stopGeofence();
      else if (!isResumed || !(await hasGeofence())) await startGeofence(zone);
      return reach;
    },

    async stopWatching() {
      watched = undefined;
      followWhileInView();
      await stopGeofence();
    },
  };
}
