import { SECOND } from '@attendance/domain/calendar';
import type { Circle } from '@attendance/domain/zones';
import { circle } from '@turf/circle';
import type { Feature, FeatureCollection, Polygon } from 'geojson';
import type { LayerSpecification } from 'maplibre-gl';
import type { ZoneMapProps } from './ports';

type Zones = Pick<ZoneMapProps, 'zone' | 'otherZones'>;

interface MapView {
  bounds: [west: number, south: number, east: number, north: number];
  padding: Record<'top' | 'right' | 'bottom' | 'left', number>;
  /** A map moves only when this changes, or typing a name would undo the manager's own panning. */
  key: string;
}

export const ZONES_SOURCE = 'zones';
export const MAP_LOAD_TIME_LIMIT = 15 * SECOND;
const PADDING = { top: 48, right: 48, bottom: 48, left: 48 };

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

export function layersIn(color: string): LayerSpecification[] {
  const source = ZONES_SOURCE;
  return [
    {
      id: 'zone-area',
      source,
      type: 'fill',
      filter: ['has', 'opacity'],
      paint: { 'fill-color': color, 'fill-opacity': ['get', 'opacity'] },
    },
    { id: 'zone-edge', source, type: 'line', paint: { 'line-color': color, 'line-width': 2 } },
    {
      id: 'zone-pin',
      source,
      type: 'circle',
      filter: ['!', ['has', 'opacity']],
      paint: {
        'circle-color': color,
        'circle-radius': 7,
        'circle-stroke-color': 'white',
        'circle-stroke-width': 3,
      },
    },
  ];
}

/** The zone being placed, or else the company's others. */
export function viewOf({ zone, otherZones }: Zones): MapView | undefined {
  const corners = (zone ? [zone] : otherZones).flatMap((each) =>
    outlineOf(each, 0).geometry.coordinates.flat(),
  );
  if (corners.length === 0) return undefined;
  const lngs = corners.map(([lng = 0]) => lng);
  const lats = corners.map(([, lat = 0]) => lat);
  const bounds: MapView['bounds'] = [
    Math.min(...lngs),
    Math.min(...lats),
    Math.max(...lngs),
    Math.max(...lats),
  ];
  return { bounds, padding: PADDING, key: bounds.join() };
}
