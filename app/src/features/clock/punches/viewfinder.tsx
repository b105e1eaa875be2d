import { readQrPayload } from '@attendance/domain/punches';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStrings } from '#i18n';
import { useDevice, useSignal } from '#runtime';
import { Button, LIGHT_COLORS, RADIUS, Text } from '#ui';
import { strings } from './strings';

interface ViewfinderProps {
  /** Called once, however often the scanner reports the code. */
  onScan: (payload: string) => unknown;
  onFailure: () => void;
}

export function Viewfinder({ onScan, onFailure }: ViewfinderProps): ReactNode {
  const t = useStrings(strings);
  const { camera, foreground } = useDevice();
  const isInFront = useSignal(foreground);
  const [status, setStatus] = useState<'aim' | 'foreignCode' | 'reading'>('aim');
  const [hasTorch, setHasTorch] = useState(false);
  const [torch, setTorch] = useState(false);
  const hasScanned = useRef(false);

  function onCode(payload: string): void {
    if (hasScanned.current) return;
    if (!readQrPayload(payload)) return setStatus('foreignCode');
    hasScanned.current = true;
    setStatus('reading');
    onScan(payload);
  }

  const isScanning = isInFront && status !== 'reading';
  return (
    <>
      <View style={styles.window}>
        {isScanning && (
          <camera.Scanner
            torch={torch}
            onCode={onCode}
            onReady={(ready) => setHasTorch(ready.hasTorch)}
            onFailure={onFailure}
          />
        )}
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.centred]}>
          <View style={[styles.target, styles.centred]}>
            {status === 'reading' && <ActivityIndicator size="large" color={LIGHT_COLORS.card} />}
          </View>
        </View>
      </View>
      <Text
        aria-live="polite"
        align="center"
        color={status === 'foreignCode' ? 'attention' : 'muted'}
      >
        {t[status]}
      </Text>
      {hasTorch && isScanning && (
        <Button
          label={torch ? t.torchOff : t.torchOn}
          icon={torch ? FlashlightOff : Flashlight}
          look="soft"
          onPress={() => setTorch(!torch)}
        />
      )}
    </>
  );
}

// What is drawn over a camera's picture is the same in light and dark.
const styles = StyleSheet.create({
  window: {
    flexGrow: 1,
    minHeight: 260,
    maxHeight: 560,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: LIGHT_COLORS.text,
  },
  centred: { alignItems: 'center', justifyContent: 'center' },
  target: {
    width: 224,
    height: 224,
    borderRadius: RADIUS.card,
    borderWidth: 3,
    borderColor: LIGHT_COLORS.card,
    boxShadow: `0 0 0 600px ${LIGHT_COLORS.scrim}`,
  },
});
