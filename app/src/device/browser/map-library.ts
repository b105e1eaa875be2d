import { SECOND } from '@attendance/domain/calendar';
import { Map as MapLibre, NavigationControl, setWorkerUrl, type GeoJSONSource } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';
import type { ZoneMapProps } from '../ports';
import { boundsOf, shapesOf } from '../zone-shapes';

export interface OpenMap {
  show(zones: Pick<ZoneMapProps, 'zone' | 'otherZones'>): void;
}

const LOAD_TIME_LIMIT = 15 * SECOND;
const source = 'zones';

setWorkerUrl(workerUrl);

/** Rejects where the browser has no WebGL or the style does not load. */
export async function openMap(
  container: HTMLElement,
  {
    styleUrl,
    color,
    accessibilityLabel,
    onPlace,
  }: Pick<ZoneMapProps, 'styleUrl' | 'color' | 'accessibilityLabel' | 'onPlace'>,
  closing: AbortSignal,
): Promise<OpenMap> {
  const map = new MapLibre({
    container,
    style: styleUrl,
    dragRotate: false,
    locale: { 'Map.Title': accessibilityLabel },
  });
  closing.addEventListener('abort', () => map.remove());
  await new Promise((resolve, reject) => {
    map.on('style.load', resolve);
    map.on('error', reject);
    setTimeout(reject, LOAD_TIME_LIMIT);
  });

  map.addControl(new NavigationControl({ showCompass: false }));
  map.addSource(source, { type: 'geojson', data: shapesOf({ zone: null, otherZones: [] }) });
  map.addLayer({
    id: 'zone-area',
    source,
    type: 'fill',
    paint: { 'fill-color': color, 'fill-opacity': ['number', ['get', 'opacity'], 0] },
  });
  map.addLayer({
    id: 'zone-edge',
    source,
    type: 'line',
    paint: { 'line-color': color, 'line-width': 2 },
  });
  map.addLayer({
    id: 'zone-pin',
    source,
    type: 'circle',
    filter: ['==', ['geometry-type'], 'Point'],
    paint: {
      'circle-color': color,
      'circle-radius': 7,
      'circle-stroke-color': 'white',
      'circle-stroke-width': 3,
    },
  });
  map.on('click', ({ lngLat }) => onPlace(lngLat.wrap()));

  let shown: string | undefined;
  return {
    show(zones) {
      // Otherwise typing the zone's name would undo the manager's own panning.
      if (closing.aborted || JSON.stringify(zones) === shown) return;
      void map.getSource<GeoJSONSource>(source)?.setData(shapesOf(zones));
      const bounds = boundsOf(zones);
      if (bounds)
        map.fitBounds(bounds, { padding: 48, animate: shown !== undefined, maxDuration: 800 });
      shown = JSON.stringify(zones);
    },
  };
}
