import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useDevice } from '#runtime';
import { Card, LIGHT_COLORS, Notice, useIsWide } from '#ui';
import type { ZoneMapProps } from '../../../device/ports';
import { strings } from './strings';

export function MapCard(
  props: Pick<ZoneMapProps, 'styleUrl' | 'zone' | 'otherZones' | 'onPlace'>,
): ReactNode {
  const t = useStrings(strings);
  const { ZoneMap } = useDevice();
  const height = useIsWide() ? 340 : 240;
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) return <Notice icon={MapIcon} title={t.mapFailed} body={t.mapFailedBody} />;
  return (
    <Card style={{ height, padding: 0, overflow: 'hidden' }}>
      {/* The map's own ground is light in both themes. */}
      <ZoneMap
        {...props}
        color={LIGHT_COLORS.primary}
        accessibilityLabel={t.map}
        onFailure={() => setHasFailed(true)}
      />
    </Card>
  );
}
