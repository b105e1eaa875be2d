import { SECOND } from '@attendance/domain/calendar';
import { MAX_FIX_ERROR_M, type LocationFix } from '@attendance/domain/zones';
import {
  Accuracy,
  getLastKnownPositionAsync,
  watchPositionAsync,
  type LocationObject,
  type LocationOptions,
} from 'expo-location';
import { Platform } from 'react-native';
import type { Unsubscribe } from '../ports';

/** What Wi-Fi gives indoors, where waiting would bring nothing better. */
const SHARP_ENOUGH_M = 35;
const WAIT_FOR_SHARPER = 2 * SECOND;

function toFix({ coords, mocked }: LocationObject): LocationFix | null {
  const { latitude, longitude, accuracy } = coords;
  return accuracy !== null && accuracy >= 0
    ? { lat: latitude, lng: longitude, accuracy, mocked }
    : null;
}

export function followFixes(
  pace: Pick<LocationOptions, 'timeInterval' | 'distanceInterval'>,
  onFix: (fix: LocationFix) => void,
  onFailure?: () => void,
): Unsubscribe {
  const since = Date.now() - SECOND;
  const starting = watchPositionAsync(
    { ...pace, accuracy: Accuracy.High, mayShowUserSettingsDialog: false },
    (position) => {
      // iOS opens with its last known position. Android does not, and may stamp a fix with the
      // satellites' time, which a phone with a wrong clock would take for the past.
      if (Platform.OS === 'ios' && position.timestamp < since) return;
      const fix = toFix(position);
      if (fix) onFix(fix);
    },
    onFailure,
  ).catch(() => onFailure?.());
  return () => void starting.then((subscription) => subscription?.remove());
}

/**
 * `getCurrentPositionAsync` cannot be stopped, and yields nothing until it is content or gives up.
 * Indoors that outlasts the background task, and with no fix a false exit would end the shift.
 */
export function freshFix(timeLimitMs: number): Promise<LocationFix | null> {
  return new Promise((resolve) => {
    let best: LocationFix | null = null;
    const timers = [setTimeout(finish, timeLimitMs)];
    const stop = followFixes({ timeInterval: SECOND, distanceInterval: 0 }, consider, finish);

    function consider(fix: LocationFix): void {
      if (!best || fix.accuracy <= best.accuracy) best = fix;
      if (fix.accuracy <= SHARP_ENOUGH_M) finish();
      else if (fix.accuracy <= MAX_FIX_ERROR_M) timers.push(setTimeout(finish, WAIT_FOR_SHARPER));
    }

    function finish(): void {
      for (const timer of timers) clearTimeout(timer);
      stop();
      resolve(best);
    }
  });
}

export async function lastFix(maxAgeMs: number): Promise<LocationFix | null> {
  const position = await getLastKnownPositionAsync().catch(() => null);
  // Not the library's `maxAge`, which passes any fix that a slow clock takes for the future.
  return position && Math.abs(Date.now() - position.timestamp) < maxAgeMs ? toFix(position) : null;
}
