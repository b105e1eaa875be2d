import { SECOND } from '@attendance/domain/calendar';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useStrings } from '#i18n';
import { Column, RADIUS, Text } from '#ui';
import { qrSvg } from './qr-svg';
import { strings } from './strings';

const CAPTION_ROOM = 64;

interface QrStageProps {
  payload: string;
  /** Null for a code that stays. */
  changesInMs: number | null;
}

/** The code, as large as the room that its siblings leave. */
export function QrStage({ payload, changesInMs }: QrStageProps): ReactNode {
  const t = useStrings(strings);
  const [side, setSide] = useState(0);
  const drawing = useMemo(
    () => <SvgXml xml={qrSvg(payload)} width={side} height={side} />,
    [payload, side],
  );

  return (
    <Column
      grow
      onLayout={({ nativeEvent: { layout } }) =>
        setSide(Math.max(0, Math.min(layout.width, layout.height - CAPTION_ROOM)))
      }
    >
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        <View accessible role="img" aria-label={t.qrCode} style={styles.paper}>
          {drawing}
        </View>
        <Column gap={0}>
          <Text variant="heading" align="center" maxFontSizeMultiplier={1.1}>
            {t.scanToPunch}
          </Text>
          {changesInMs !== null && (
            <Text color="muted" align="center" maxFontSizeMultiplier={1.1}>
              {t.changesIn(Math.max(1, Math.ceil(changesInMs / SECOND)))}
            </Text>
          )}
        </Column>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ paper: { borderRadius: RADIUS.card, overflow: 'hidden' } });
