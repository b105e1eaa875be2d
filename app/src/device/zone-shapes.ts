import type { Circle } from '@attendance/domain/zones';
import { circle } from '@turf/circle';
import type { Feature, FeatureCollection, Polygon } from 'geojson';
import type { ZoneMapProps } from './ports';

type Zones = Pick<ZoneMapProps, 'zone' | 'otherZones'>;

/** West, south, east, north. */
export type Bounds = [number, number, number, number];

function outlineOf({ lat, lng, radiusM }: Circle, opacity: number): Feature<Polygon> {
  return circle([lng, lat], radiusM, { units: 'meters', properties: { opacity } });
}

/** What both maps draw: a polygon with an `opacity` for each zone, and a point for the pin. */
export function shapesOf({ zone, otherZones }: Zones): FeatureCollection {
  const features: Feature[] = otherZones.map((other) => outlineOf(other, 0.08));
  if (zone) {
    features.push(outlineOf(zone, 0.25), {
      type: 'Feature',
      properties: {},
      geometry: { type: 'Point', coordinates: [zone.lng, zone.lat] },
    });
  }
  return { type: 'FeatureCollection', features };
}

/** The zone being placed, or else the company's others. */
export function boundsOf({ zone, otherZones }: Zones): Bounds | undefined {
  const corners = (zone ? [zone] : otherZones).flatMap((each) =>
    outlineOf(each, 0).geometry.coordinates.flat(),
  );
  if (corners.length === 0) return undefined;
  const lngs = corners.map(([lng = 0]) => lng);
  const lats = corners.map(([, lat = 0]) => lat);
  return [Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)];
}
