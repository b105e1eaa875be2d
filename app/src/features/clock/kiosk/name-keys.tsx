import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStrings } from '#i18n';
import { RADIUS, Row, Text, Touchable, useColors } from '#ui';
import type { NameQuestion } from './narrow-names';
import { strings } from './strings';

interface NameKeysProps extends NameQuestion {
  onPress: (key: string) => void;
}

export function NameKeys({ part, keys, onPress }: NameKeysProps): ReactNode {
  const t = useStrings(strings);
  const colors = useColors();
  return (
    <ScrollView key={part} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.pad}>
      <Text>{t.press[part]}</Text>
      <Row wrap gap={8}>
        {keys.map((key) => (
          <Touchable
            key={key}
            onPress={() => onPress(key)}
            style={[styles.key, { backgroundColor: colors.background }]}
          >
            <Text variant="figure">{key}</Text>
          </Touchable>
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pad: { gap: 12 },
  key: {
    minWidth: 56,
    minHeight: 56,
    maxWidth: '100%',
    paddingHorizontal: 14,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
