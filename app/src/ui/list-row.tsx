import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { useTextScale, type ColorName } from './theme';
import { Touchable } from './touchable';

const LEAST_WORDS_WIDTH = 100;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  /** In place of an icon, such as an avatar. */
  leading?: ReactNode;
  /** Holds nothing tappable when the row itself is. */
  trailing?: ReactNode;
  color?: ColorName;
  onPress?: () => unknown;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  color,
  onPress,
}: ListRowProps): ReactNode {
  const scale = useTextScale();
  const words = (
    <>
      <Text variant="strong" color={color}>
        {title}
      </Text>
      {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
    </>
  );
  const row = (
    <Row style={styles.row}>
      {icon ? <Icon glyph={icon} color={color ?? 'primary'} /> : leading}
      {trailing && scale > 1 ? (
        // What trails goes underneath, rather than squeeze large words into a column of letters.
        <Row grow wrap gap={6}>
          <Column gap={0} style={[styles.words, { flexBasis: LEAST_WORDS_WIDTH * scale }]}>
            {words}
          </Column>
          {trailing}
        </Row>
      ) : (
        <>
          <Column gap={0} grow>
            {words}
          </Column>
          {trailing}
        </>
      )}
      {onPress && <Icon glyph={ChevronRight} color="muted" size={18} />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: 12 },
  words: { flexGrow: 1, flexShrink: 1 },
});
