import { Map as MapLibre, NavigationControl, setWorkerUrl, type GeoJSONSource } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';
import type { ZoneMapProps } from '../ports';
import { layersIn, MAP_LOAD_TIME_LIMIT, shapesOf, viewOf, ZONES_SOURCE } from '../zone-shapes';

export interface OpenMap {
  show(zones: Pick<ZoneMapProps, 'zone' | 'otherZones'>): void;
}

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
    setTimeout(reject, MAP_LOAD_TIME_LIMIT);
  });

  map.addControl(new NavigationControl({ showCompass: false }));
  map.addSource(ZONES_SOURCE, { type: 'geojson', data: shapesOf({ zone: null, otherZones: [] }) });
  for (const layer of layersIn(color)) map.addLayer(layer);
  map.on('click', ({ lngLat }) => onPlace(lngLat.wrap()));

  let shown: string | undefined;
  return {
    show(zones) {
      if (closing.aborted) return;
      void map.getSource<GeoJSONSource>(ZONES_SOURCE)?.setData(shapesOf(zones));
      const view = viewOf(zones);
      if (!view || view.key === shown) return;
      map.fitBounds(view.bounds, {
        padding: view.padding,
        animate: shown !== undefined,
        maxDuration: 800,
      });
      shown = view.key;
    },
  };
}
