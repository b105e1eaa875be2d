import { GeofencingRegionState, startGeofencingAsync, type LocationRegion } from 'expo-location';
import { defineTask, isTaskRegisteredAsync, unregisterTaskAsync } from 'expo-task-manager';
import type { WatchedZone } from '../ports';

/** Phones keep this name across updates of the app. */
const TASK = 'zone-exit';
/** A smaller fence fires on the drift of Wi-Fi positioning alone. */
const MIN_FENCE_RADIUS_M = 100;

let onExit: (() => Promise<void>) | undefined;

// At module scope, because an event for a task that is not yet defined unregisters the task.
defineTask<{ region?: LocationRegion } | null>(TASK, async ({ data }) => {
  // The event's type will not do: iOS calls it an exit when it does not know where the phone is.
  if (data?.region?.state === GeofencingRegionState.Outside) await reportPossibleExit();
});

export function onPossibleExit(listener: () => Promise<void>): void {
  onExit = listener;
}

export async function reportPossibleExit(): Promise<void> {
  await onExit?.();
}

export function startGeofence({ id, lat, lng, radiusM }: WatchedZone): Promise<void> {
  const region = {
    identifier: id,
    latitude: lat,
    longitude: lng,
    radius: Math.max(radiusM, MIN_FENCE_RADIUS_M),
    // On iOS the library drops an exit unless it has seen an entry since the last one.
    notifyOnEnter: true,
    notifyOnExit: true,
  };
  return startGeofencingAsync(TASK, [region]);
}

/** Not `stopGeofencingAsync`, which throws on Android once the permission has been withdrawn. */
export async function stopGeofence(): Promise<void> {
  if (await isTaskRegisteredAsync(TASK)) await unregisterTaskAsync(TASK);
}
