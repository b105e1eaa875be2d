import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '#i18n';
import { useDevice } from '#runtime';
import { Card, EmptyState, LIGHT_COLORS, Pill, Row, useIsWide } from '#ui';
import type { ZoneMapProps } from '../../../device/ports';
import { strings } from './strings';

export function MapCard(
  props: Pick<ZoneMapProps, 'styleUrl' | 'zone' | 'otherZones' | 'onPlace'>,
): ReactNode {
  const t = useStrings(strings);
  const { ZoneMap } = useDevice();
  const height = useIsWide() ? 340 : 240;
  const [hasFailed, setHasFailed] = useState(false);

  // As tall as the map, which can fail at any moment: the form must not move under a finger.
  if (hasFailed)
    return (
      <EmptyState
        icon={MapIcon}
        tone="attention"
        title={t.mapFailed}
        body={t.mapFailedBody}
        minHeight={height}
      />
    );
  return (
    <Card style={{ height, padding: 0, overflow: 'hidden' }}>
      {/* The map's own ground is light in both themes. */}
      <ZoneMap
        {...props}
        color={LIGHT_COLORS.primary}
        accessibilityLabel={t.map}
        onFailure={() => setHasFailed(true)}
      />
      {!props.zone && (
        <Row style={styles.hint}>
          <Pill label={t.tapMap} />
        </Row>
      )}
    </Card>
  );
}

// It leaves the other corners to the map's own controls and credit.
const styles = StyleSheet.create({
  hint: { position: 'absolute', top: 10, left: 10, right: 56, pointerEvents: 'none' },
});
