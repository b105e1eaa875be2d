import { GeofencingRegionState, startGeofencingAsync, type LocationRegion } from 'expo-location';
import { defineTask, isTaskRegisteredAsync, unregisterTaskAsync } from 'expo-task-manager';
import type { ExitSource, WatchedZone } from '../ports';

/** Phones keep this name across updates of the app. */
const TASK = 'zone-exit';
/** A smaller fence fires on the drift of Wi-Fi positioning alone. */
const MIN_FENCE_RADIUS_M = 100;

let onExit: ((source: ExitSource) => Promise<void>) | undefined;
let onNews: ((news: 'set' | 'entered') => Promise<void>) | undefined;

// At module scope, because an event for a task that is not yet defined unregisters the task.
defineTask<{ region?: LocationRegion } | null>(TASK, async ({ data }) => {
  // The event's type will not do: iOS calls it an exit when it does not know where the phone is.
  const state = data?.region?.state;
  if (state === GeofencingRegionState.Outside) await reportPossibleExit('geofence');
  if (state === GeofencingRegionState.Inside) await onNews?.('entered');
});

export function onPossibleExit(listener: typeof onExit): void {
  onExit = listener;
}

export function onFenceNews(listener: typeof onNews): void {
  onNews = listener;
}

export async function reportPossibleExit(source: ExitSource): Promise<void> {
  await onExit?.(source);
}

export const hasGeofence = (): Promise<boolean> => isTaskRegisteredAsync(TASK);

export async function startGeofence({ id, lat, lng, radiusM }: WatchedZone): Promise<void> {
  const region = {
    identifier: id,
    latitude: lat,
    longitude: lng,
    radius: Math.max(radiusM, MIN_FENCE_RADIUS_M),
    // On iOS the library drops an exit unless it has seen an entry since the last one.
    notifyOnEnter: true,
    notifyOnExit: true,
  };
  await onNews?.('set');
  await startGeofencingAsync(TASK, [region]);
}

/** Not `stopGeofencingAsync`, which throws on Android once the permission has been withdrawn. */
export async function stopGeofence(): Promise<void> {
  if (await hasGeofence()) await unregisterTaskAsync(TASK);
}
