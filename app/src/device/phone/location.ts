import { SECOND } from '@attendance/domain/calendar';
import { isClearOf } from '@attendance/domain/zones';
import { Platform } from 'react-native';
import type { LocationService, Signal, Unsubscribe, WatchedZone, WatchReach } from '../ports';
import { followFixes, freshFix } from './fixes';
import { onPossibleExit, reportPossibleExit, startGeofence, stopGeofence } from './geofence';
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
      if (isClearOf([zone], fix)) void reportPossibleExit();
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
    onPossibleExit,

    async watch(zone) {
      const reach = (await access()) === 'always' ? 'background' : 'foreground';
      watched = { zone, reach };
      followWhileInView();
      await (reach === 'background' ? startGeofence(zone) : stopGeofence());
      return reach;
    },

    async stopWatching() {
      watched = undefined;
      followWhileInView();
      await stopGeofence();
    },
  };
}
