import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import type { ZoneMapProps } from '../ports';
import type { OpenMap } from './map-library';

export function ZoneMap({
  styleUrl,
  color,
  accessibilityLabel,
  zone,
  otherZones,
  ...events
}: ZoneMapProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<OpenMap>();
  const onPlace = useEffectEvent(events.onPlace);
  const onFailure = useEffectEvent(events.onFailure);

  useEffect(() => {
    const closing = new AbortController();
    async function open(): Promise<void> {
      // Larger than all the rest of the app, so it is fetched only here.
      const { openMap } = await import('./map-library');
      const container = containerRef.current;
      if (!container || closing.signal.aborted) return;
      setMap(
        await openMap(
          container,
          { styleUrl, color, accessibilityLabel, onPlace: (point) => onPlace(point) },
          closing.signal,
        ),
      );
    }
    open().catch(() => !closing.signal.aborted && onFailure());
    return () => closing.abort();
  }, [styleUrl, color, accessibilityLabel]);

  useEffect(() => map?.show({ zone, otherZones }), [map, zone, otherZones]);

  return <div ref={containerRef} style={{ width: '100%', height: '100%' }} />;
}
