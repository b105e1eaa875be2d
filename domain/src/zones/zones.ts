import { distance } from '@turf/distance';

export interface Point {
  lat: number;
  lng: number;
}

export interface Circle extends Point {
  radiusM: number;
}

export interface LocationFix extends Point {
  /** The radius of the circle of error, in metres. */
  accuracy: number;
  mocked?: boolean;
}

export const MIN_RADIUS_M = 50;
export const MAX_RADIUS_M = 2000;
export const MAX_FIX_ERROR_M = 100;

export function metresBetween(a: Point, b: Point): number {
  return distance([a.lng, a.lat], [b.lng, b.lat], { units: 'meters' });
}

/** The zone that a fix proves someone to be in. Where zones overlap, the nearest centre wins. */
export function zoneAt<Zone extends Circle>(
  zones: readonly Zone[],
  fix: LocationFix,
): Zone | undefined {
  if (fix.accuracy > MAX_FIX_ERROR_M) return undefined;
  return zones
    .map((zone) => ({ zone, metres: metresBetween(zone, fix) }))
    .filter(({ zone, metres }) => metres <= zone.radiusM)
    .sort((a, b) => a.metres - b.metres)[0]?.zone;
}

/** Whether a fix proves that someone has left: its whole circle of error is clear of every zone. */
export function isClearOf(zones: readonly Circle[], fix: LocationFix): boolean {
  return zones.every((zone) => metresBetween(zone, fix) > zone.radiusM + fix.accuracy);
}
