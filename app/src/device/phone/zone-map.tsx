import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as MapLibre,
  type CameraRef,
  type LayerProps,
} from '@maplibre/maplibre-react-native';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import type { ZoneMapProps } from '../ports';
import {
  boundsOf,
  layersIn,
  MAP_LOAD_TIME_LIMIT,
  MAP_PADDING,
  shapesOf,
  ZONES_SOURCE,
} from '../zone-shapes';

const padding = { top: MAP_PADDING, right: MAP_PADDING, bottom: MAP_PADDING, left: MAP_PADDING };

export function ZoneMap({
  styleUrl,
  color,
  accessibilityLabel,
  onPlace,
  onFailure,
  ...zones
}: ZoneMapProps): ReactNode {
  const cameraRef = useRef<CameraRef>(null);
  const [hasLoaded, setHasLoaded] = useState(false);
  const bounds = boundsOf(zones);
  const [firstView] = useState(bounds && { bounds, padding });

  const giveUp = useEffectEvent(onFailure);
  useEffect(() => {
    if (hasLoaded) return undefined;
    const timer = setTimeout(() => giveUp(), MAP_LOAD_TIME_LIMIT);
    return () => clearTimeout(timer);
  }, [hasLoaded]);

  const showZone = useEffectEvent(() => {
    if (bounds) cameraRef.current?.fitBounds(bounds, { padding, duration: 500, easing: 'ease' });
  });
  // By value, or typing the zone's name would undo the manager's own panning.
  const place = bounds?.join();
  useEffect(() => {
    if (hasLoaded && place) showZone();
  }, [hasLoaded, place]);

  return (
    <MapLibre
      mapStyle={styleUrl}
      accessibilityLabel={accessibilityLabel}
      // A surface view neither scrolls with the form nor takes the card's corners.
      androidView="texture"
      touchRotate={false}
      touchPitch={false}
      logo={false}
      onPress={({
        nativeEvent: {
          lngLat: [lng, lat],
        },
      }) => onPlace({ lat, lng })}
      onDidFinishLoadingStyle={() => setHasLoaded(true)}
      onDidFailLoadingMap={() => !hasLoaded && onFailure()}
    >
      <Camera ref={cameraRef} initialViewState={firstView} />
      <GeoJSONSource id={ZONES_SOURCE} data={shapesOf(zones)}>
        {layersIn(color).map((layer) => (
          // The two map libraries take their types from different releases of one specification.
          <Layer key={layer.id} {...(layer as LayerProps)} />
        ))}
      </GeoJSONSource>
    </MapLibre>
  );
}
