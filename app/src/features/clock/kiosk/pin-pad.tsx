import { PIN_LENGTH } from '@attendance/contract';
import Delete from 'lucide-react-native/icons/delete';
import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '#i18n';
import { Icon, RADIUS, Row, Text, Touchable, useColors } from '#ui';
import { strings } from './strings';

const ERASE = 'Backspace';
const KEYS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  [null, '0', ERASE],
];

const takeFocus = (pad: View | null): void => pad?.focus();

interface PinPadProps {
  pin: string;
  onChange: Dispatch<SetStateAction<string>>;
}

/** Not a password field, whose text a shared browser would offer to remember. */
export function PinPad({ pin, onChange }: PinPadProps): ReactNode {
  const t = useStrings(strings);
  const colors = useColors();

  function press(key: string): void {
    if (key === ERASE) onChange((typed) => typed.slice(0, -1));
    else if (/^\d$/.test(key)) onChange((typed) => (typed + key).slice(0, PIN_LENGTH));
  }
  const keyboard: object = { onKeyDown: ({ key = '' }: { key?: string }) => press(key) };

  return (
    <View style={styles.pad} {...keyboard}>
      <View
        ref={takeFocus}
        tabIndex={-1}
        accessible
        role="img"
        aria-label={t.digitsTyped(pin.length, PIN_LENGTH)}
        style={styles.dots}
      >
        {Array.from({ length: PIN_LENGTH }, (_, place) => (
          <View
            key={place}
            style={[
              styles.dot,
              { borderColor: colors.primary },
              place < pin.length && { backgroundColor: colors.primary },
            ]}
          />
        ))}
      </View>
      {KEYS.map((keys) => (
        <Row key={keys.join()} gap={8} align="stretch" style={styles.keys}>
          {keys.map((key) =>
            key ? (
              <Touchable
                key={key}
                aria-label={key === ERASE ? t.erase : key}
                onPress={() => press(key)}
                style={[styles.key, { backgroundColor: colors.background }]}
              >
                {key === ERASE ? (
                  <Icon glyph={Delete} size={26} />
                ) : (
                  <Text variant="title">{key}</Text>
                )}
              </Touchable>
            ) : (
              <View key="blank" style={styles.key} />
            ),
          )}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1, justifyContent: 'center', gap: 8 },
  dots: {
    flexDirection: 'row',
    alignSelf: 'center',
    gap: 16,
    padding: 6,
    borderRadius: RADIUS.round,
  },
  dot: { width: 18, height: 18, borderWidth: 2, borderRadius: RADIUS.round },
  keys: { flexGrow: 1, minHeight: 44, maxHeight: 96 },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
