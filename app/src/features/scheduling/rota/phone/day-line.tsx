import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '#i18n';
import { Column, Row, Text, TOUCH_SIZE, Touchable } from '#ui';
import { strings } from '../strings';
import { describeFace, ShiftChip } from '../week/shift-chip';
import type { ChipFace } from '../week/use-rota-words';

interface DayLineProps {
  title: string;
  subtitle?: string;
  onTitle?: () => void;
  /** Whose day it is and which, for a screen reader. */
  name: string;
  face: ChipFace | undefined;
  onPress: () => void;
}

export function DayLine({
  title,
  subtitle,
  onTitle,
  name,
  face,
  onPress,
}: DayLineProps): ReactNode {
  const t = useStrings(strings);
  const titles = (
    <>
      <Text variant="strong">{title}</Text>
      {subtitle && <Text variant="caption">{subtitle}</Text>}
    </>
  );
  return (
    <Row gap={8} align="stretch" style={styles.line}>
      {onTitle ? (
        <Touchable onPress={onTitle} style={styles.half}>
          {titles}
        </Touchable>
      ) : (
        <Column gap={0} style={styles.half}>
          {titles}
        </Column>
      )}
      <Touchable
        aria-label={`${name}: ${face ? describeFace(face, t.draft) : t.off}`}
        onPress={onPress}
        style={styles.half}
      >
        {face ? (
          <ShiftChip face={face} isLarge style={styles.chip} />
        ) : (
          <Text color="muted" style={styles.off}>
            {t.off}
          </Text>
        )}
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: 5, marginRight: -8 },
  half: { flex: 1, minHeight: TOUCH_SIZE, justifyContent: 'center' },
  chip: { flexGrow: 1, paddingLeft: 10 },
  off: { paddingLeft: 11 },
});
