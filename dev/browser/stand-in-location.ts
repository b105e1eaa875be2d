import { isClearOf, type LocationFix } from '@attendance/domain/zones';
import { createStore } from '../../app/src/client/store';
import type { LocationAccess, LocationService, WatchedZone } from '../../app/src/device/ports';
import { serverState } from './server-state';

export const PLACES = ['Inside the zone', 'Outside the zone', 'No permission'] as const;
export const place = createStore<(typeof PLACES)[number]>('Inside the zone');

const METRES_PER_DEGREE = 111_195;
const METRES_OUTSIDE = 200;

let watched: WatchedZone | null = null;
let onExit: (() => Promise<void>) | undefined;

function currentFix(): LocationFix {
  const [{ lat, lng, radiusM } = { lat: 41.0082, lng: 28.9784, radiusM: 100 }] =
    serverState.get().zones;
  const metresNorth = place.get() === 'Outside the zone' ? radiusM + METRES_OUTSIDE : 0;
  return { lat: lat + metresNorth / METRES_PER_DEGREE, lng, accuracy: 10 };
}

place.subscribe(() => {
  if (watched && isClearOf([watched], currentFix())) void onExit?.();
  // The app looks at its permission again when it comes back from the system's settings.
  document.dispatchEvent(new Event('visibilitychange'));
});

const access = async (): Promise<LocationAccess> =>
  place.get() === 'No permission' ? 'blocked' : 'always';

export const standInLocation: LocationService = {
  access,
  requestAccess: access,
  freshFix: async () => currentFix(),
  async watch(zone) {
    watched = zone;
    return 'background';
  },
  async stopWatching() {
    watched = null;
  },
  onPossibleExit(listener) {
    onExit = listener;
  },
};
