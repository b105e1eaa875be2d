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
import { layersIn, MAP_LOAD_TIME_LIMIT, shapesOf, viewOf, ZONES_SOURCE } from '../zone-shapes';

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
  const view = viewOf(zones);
  const [firstView] = useState(view && { bounds: view.bounds, padding: view.padding });

  const giveUp = useEffectEvent(onFailure);
  useEffect(() => {
    if (hasLoaded) return undefined;
    const timer = setTimeout(() => giveUp(), MAP_LOAD_TIME_LIMIT);
    return () => clearTimeout(timer);
  }, [hasLoaded]);

  const showZone = useEffectEvent(() => {
    if (!view) return;
    const { bounds, padding } = view;
    cameraRef.current?.fitBounds(bounds, { padding, duration: 500, easing: 'ease' });
  });
  const place = view?.key;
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
