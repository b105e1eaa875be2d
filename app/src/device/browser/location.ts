import { isClearOf, type LocationFix } from '@attendance/domain/zones';
import type { LocationAccess, LocationService, WatchedZone } from '../ports';
import { rememberedPermission } from './remembered-permission';

const ACCESS: Record<PermissionState, LocationAccess> = {
  prompt: 'not_asked',
  denied: 'blocked',
  granted: 'while_in_use',
};
const FRESH = { enableHighAccuracy: true, maximumAge: 0 };

function toFix({ coords }: GeolocationPosition): LocationFix {
  return { lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy };
}

export function createLocationService(geolocation: Geolocation): LocationService {
  const permission = rememberedPermission('geolocation');
  let watched: WatchedZone | undefined;
  let fixesUnderWay = 0;
  let watchId: number | undefined;
  let onExit: (() => Promise<void>) | undefined;
  let onAccessChange: (() => void) | undefined;

  const access = async (): Promise<LocationAccess> => ACCESS[await permission.state()];

  /** The only way in which Safari tells of a refusal. */
  function noteFailure(error: GeolocationPositionError): void {
    if (error.code !== error.PERMISSION_DENIED) return;
    permission.note(false);
    onAccessChange?.();
  }

  function readFix(timeLimitMs: number): Promise<LocationFix | null> {
    return new Promise((resolve) => {
      // The browser's own limit does not run while it shows a prompt.
      setTimeout(() => resolve(null), timeLimitMs);
      geolocation.getCurrentPosition(
        (position) => {
          resolve(toFix(position));
          permission.note(true);
        },
        (error) => {
          resolve(null);
          noteFailure(error);
        },
        { ...FRESH, timeout: timeLimitMs },
      );
    });
  }

  /** Chromium gives no new fix to someone standing still while a watch runs, so the watch pauses for one. */
  function syncWatch(): void {
    if (watchId !== undefined) geolocation.clearWatch(watchId);
    watchId = undefined;
    if (!watched || fixesUnderWay > 0) return;
    const zones = [watched];
    watchId = geolocation.watchPosition(
      (position) => {
        if (isClearOf(zones, toFix(position))) void onExit?.();
      },
      noteFailure,
      FRESH,
    );
  }

  return {
    access,

    async requestAccess() {
      if ((await permission.state()) === 'granted') return access();
      // Asking for a position is the only way to prompt. With no time to find one, none is read.
      const isGranted = await new Promise<boolean>((resolve) => {
        geolocation.getCurrentPosition(
          () => resolve(true),
          (error) => resolve(error.code !== error.PERMISSION_DENIED),
          { timeout: 1 },
        );
      });
      permission.note(isGranted);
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
      onAccessChange = listener;
      void navigator.permissions
        .query({ name: 'geolocation' })
        .then((status) => status.addEventListener('change', () => listener()));
    },

    onPossibleExit(listener) {
      onExit = listener;
    },
  };
}
