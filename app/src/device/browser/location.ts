import { isClearOf, type LocationFix } from '@attendance/domain/zones';
import type { LocationAccess, LocationService, WatchedZone } from '../ports';

const ACCESS: Record<PermissionState, LocationAccess> = {
  prompt: 'not_asked',
  denied: 'blocked',
  granted: 'while_in_use',
};
const FRESH = { enableHighAccuracy: true, maximumAge: 0 };

const permission = (): Promise<PermissionStatus> =>
  navigator.permissions.query({ name: 'geolocation' });

function toFix({ coords }: GeolocationPosition): LocationFix {
  return { lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy };
}

function readFix(timeLimitMs: number): Promise<LocationFix | null> {
  return new Promise((resolve) => {
    // The browser's own limit does not run while it shows a prompt.
    setTimeout(() => resolve(null), timeLimitMs);
    navigator.geolocation.getCurrentPosition(
      (position) => resolve(toFix(position)),
      () => resolve(null),
      { ...FRESH, timeout: timeLimitMs },
    );
  });
}

export function createLocationService(): LocationService {
  let watched: WatchedZone | undefined;
  let fixesUnderWay = 0;
  let watchId: number | undefined;
  let onExit: (() => Promise<void>) | undefined;
  // Safari goes on reporting "prompt" after the person has answered.
  let answer: PermissionState = 'prompt';

  async function access(): Promise<LocationAccess> {
    const { state } = await permission();
    return ACCESS[state === 'prompt' ? answer : state];
  }

  /** Chromium gives no new fix to someone standing still while a watch runs, so the watch pauses for one. */
  function syncWatch(): void {
    if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
    watchId = undefined;
    if (!watched || fixesUnderWay > 0) return;
    const zones = [watched];
    watchId = navigator.geolocation.watchPosition(
      (position) => {
        if (isClearOf(zones, toFix(position))) void onExit?.();
      },
      null,
      FRESH,
    );
  }

  return {
    access,

    async requestAccess() {
      if ((await access()) !== 'not_asked') return access();
      // Asking for a position is the only way to prompt. With no time to find one, none is read.
      answer = await new Promise((resolve) => {
        navigator.geolocation.getCurrentPosition(
          () => resolve('granted'),
          (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
          { timeout: 1 },
        );
      });
      return access();
    },

    async freshFix(timeLimitMs) {
      fixesUnderWay++;
      syncWatch();
      const fix = await readFix(timeLimitMs);
      fixesUnderWay--;
      syncWatch();
      return fix;
    },

    async watch(zone) {
      watched = zone;
      syncWatch();
      return 'foreground';
    },

    async stopWatching() {
      watched = undefined;
      syncWatch();
    },

    onAccessChange(listener) {
      void permission().then((status) => status.addEventListener('change', () => listener()));
    },

    onPossibleExit(listener) {
      onExit = listener;
    },
  };
}
